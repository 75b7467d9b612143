// Metro bundles whatever matches, so a release carries the starter packs that have been built.
export default require.context('../assets/map', true, /\.(pmtiles|zip|bin|json)$/);
