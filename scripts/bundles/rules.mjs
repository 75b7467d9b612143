// Each function returns a list of faults. A source is a source map's path, such as /dev/host.js.

export const DEVELOPMENT_SOURCES = [
  /^[./]*(dev|test|scripts|functions)\//,
  /^(?!.*node_modules\/).*\.test\.js$/,
  /node_modules\/(maplibre-gl|react-native-web)\//,
];
export const PHONE_ONLY_SOURCES = [
  /node_modules\/expo-background-task\//,
  /^[./]*shell\//,
  /node_modules\/(@?firebase|@maplibre)\//,
];

export function findSourceFaults(sources, { forbiddenSources, requiredSources }) {
  const isForbidden = (source) => forbiddenSources.some((pattern) => pattern.test(source));
  // Required sources also prove that paths still have the form that the patterns expect.
  const missingSources = requiredSources.filter((source) => !sources.includes(source));
  return [
    ...sources.filter(isForbidden).map((source) => `bundles forbidden source=${source}`),
    ...missingSources.map((source) => `does not bundle required source=${source}`),
  ];
}

/** An entry is `TAG NAME`, or `TAG NAME=VALUE` for an element with a value. */
export function findManifestFaults(manifest, requiredEntries) {
  const [application] = manifest.application;
  const entries = ['uses-feature', 'uses-permission', 'meta-data', 'service'].flatMap((tag) =>
    (manifest[tag] ?? application[tag] ?? [])
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) =>
        [`${tag} ${$['android:name']}`, $['android:value']].filter(Boolean).join('='),
      ),
  );
  return requiredEntries
    .filter((entry) => !entries.includes(entry))
    .map((entry) => `has no manifest entry "${entry}"`);
}

/** `isNative(packageName)` tells whether a package has Android code. */
export function findAutolinkingFaults(linkedPackages, { sources, forbiddenSources, isNative }) {
  const bundledPackages = new Set(
    sources.flatMap((source) => source.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? []),
  );
  return [
    ...[...bundledPackages]
      .filter((name) => isNative(name) && !linkedPackages.includes(name))
      .map((name) => `bundles package=${name} but does not link its native module`),
    ...linkedPackages
      .filter((name) => forbiddenSources.some((pattern) => pattern.test(`node_modules/${name}/`)))
      .map((name) => `links forbidden package=${name}`),
  ];
}
