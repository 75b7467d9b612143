// Keeps the session token, local records such as the guide's chat, and the maps out of iCloud backups.
// expo-file-system cannot set this attribute.
const { withAppDelegate } = require('expo/config-plugins');

// Paths of the files driver.
const EXCLUDED_DIRECTORIES = ['auth', 'local', 'overview', 'regions', 'starterPacks'];

// Runs at each launch, because a directory that the app replaces loses the attribute.
const EXCLUSION_STATEMENTS = `
    let documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    for name in ${JSON.stringify(EXCLUDED_DIRECTORIES)} {
      var directoryUrl = documentsUrl.appendingPathComponent(name, isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: directoryUrl, withIntermediateDirectories: true)
      try? directoryUrl.setResourceValues(resourceValues)
    }
`;
const LAUNCH_METHOD_PATTERN = /didFinishLaunchingWithOptions launchOptions:[^{]*\{/;

module.exports = function withBackupExclusions(config) {
  return withAppDelegate(config, (mod) => {
    const { contents, path } = mod.modResults;
    if (!LAUNCH_METHOD_PATTERN.test(contents)) {
      throw new Error(`Expected a Swift didFinishLaunchingWithOptions method in path=${path}.`);
    }
    if (!contents.includes('isExcludedFromBackup')) {
      mod.modResults.contents = contents.replace(
        LAUNCH_METHOD_PATTERN,
        (header) => `${header}${EXCLUSION_STATEMENTS}`,
      );
    }
    return mod;
  });
};
