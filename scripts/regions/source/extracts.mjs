const GEOFABRIK_PATHS = {
  england: 'europe/united-kingdom/england',
  scotland: 'europe/united-kingdom/scotland',
  wales: 'europe/united-kingdom/wales',
  ireland: 'europe/ireland-and-northern-ireland',
  'isle-of-man': 'europe/isle-of-man',
  'great-britain': 'europe/great-britain',
};
const CROSS_BORDER_REGION_IDS = [
  'cheviots',
  'shropshire',
  'berwyns',
  'mid-wales',
  'brecon-beacons',
];

export const crossesBorder = (region) => CROSS_BORDER_REGION_IDS.includes(region.id);

/** The names of the OpenStreetMap extracts that can hold a region, best first. */
export function listExtractNames(region) {
  const countryName = region.country.toLowerCase().replaceAll(' ', '-');
  return crossesBorder(region)
    ? [region.id, 'great-britain', countryName]
    : [region.id, countryName];
}

export function getGeofabrikExtract(region) {
  const name = listExtractNames(region).find((candidate) => candidate in GEOFABRIK_PATHS);
  return { name, urlPath: `${GEOFABRIK_PATHS[name]}-latest.osm.pbf` };
}
