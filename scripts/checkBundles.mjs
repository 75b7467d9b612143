// Usage: node scripts/checkBundles.mjs [phone | watch]
// Exports the release bundles and checks their sources, native modules and Android manifests.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  DEVELOPMENT_SOURCES,
  findAutolinkingFaults,
  findManifestFaults,
  findSourceFaults,
  PHONE_ONLY_SOURCES,
} from './bundles/rules.mjs';

const REQUIRED_SOURCES = ['/walks/recording/services/recorder.js', '/drivers/watchLink.js'];
const SHARED_MANIFEST_ENTRIES = [
  'service com.wearconnectivity.WearConnectivityTask',
  'uses-permission android.permission.ACCESS_FINE_LOCATION',
  'uses-permission android.permission.FOREGROUND_SERVICE_DATA_SYNC',
  'uses-permission android.permission.FOREGROUND_SERVICE_LOCATION',
  'uses-permission android.permission.RECEIVE_BOOT_COMPLETED',
  'uses-permission android.permission.VIBRATE',
  'uses-permission android.permission.WAKE_LOCK',
];

const APPS_BY_NAME = {
  phone: {
    root: '.',
    platforms: ['android', 'ios'],
    forbiddenSources: DEVELOPMENT_SOURCES,
    manifestEntries: SHARED_MANIFEST_ENTRIES,
  },
  watch: {
    root: 'watch',
    platforms: ['android'],
    forbiddenSources: [...DEVELOPMENT_SOURCES, ...PHONE_ONLY_SOURCES],
    manifestEntries: [
      ...SHARED_MANIFEST_ENTRIES,
      'uses-feature android.hardware.type.watch',
      'meta-data com.google.android.wearable.standalone=true',
    ],
  },
};

// Hermes ships no Linux compiler for Arm.
const BYTECODE_OPTIONS =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

const runTool = (root, toolArguments) =>
  execFileSync('npx', toolArguments, {
    cwd: root,
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: Infinity,
  });

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

function readManifest(root) {
  const config = JSON.parse(runTool(root, ['expo', 'config', '--type', 'introspect', '--json']));
  return config._internal.modResults.android.manifest.manifest;
}

function listLinkedPackages(root) {
  const runAutolinking = (command) =>
    JSON.parse(runTool(root, ['expo-modules-autolinking', command, '-p', 'android', '--json']));
  return [
    ...runAutolinking('resolve').modules.map(({ packageName }) => packageName),
    ...Object.keys(runAutolinking('react-native-config').dependencies),
  ];
}

const isNative = (packageName) => existsSync(path.join('node_modules', packageName, 'android'));

function checkBundle(name, platform) {
  const { root, forbiddenSources, manifestEntries } = APPS_BY_NAME[name];
  const { fileMetadata } = readJson(path.join(root, 'dist/metadata.json'));
  const bundlePath = path.join(root, 'dist', fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);

  const faults = findSourceFaults(sources, { forbiddenSources, requiredSources: REQUIRED_SOURCES });
  if (platform === 'android') {
    faults.push(
      ...findManifestFaults(readManifest(root), manifestEntries),
      ...findAutolinkingFaults(listLinkedPackages(root), { sources, forbiddenSources, isNative }),
    );
  }
  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${name} ${platform}: ${sources.length} modules, ${sizeMb} MB`);
  return faults.map((fault) => `${name} ${platform} ${fault}`);
}

function checkApp(name) {
  if (!Object.hasOwn(APPS_BY_NAME, name)) {
    return [`Unknown app=${name}. Expected one of: ${Object.keys(APPS_BY_NAME).join(', ')}.`];
  }
  const { root, platforms } = APPS_BY_NAME[name];
  const platformOptions = platforms.flatMap((platform) => ['--platform', platform]);
  runTool(root, ['expo', 'export', '--source-maps', ...platformOptions, ...BYTECODE_OPTIONS]);
  return platforms.flatMap((platform) => checkBundle(name, platform));
}

const appNames = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(APPS_BY_NAME);
const allFaults = appNames.flatMap(checkApp);
allFaults.forEach((fault) => console.error(fault));
process.exitCode = allFaults.length > 0 ? 1 : 0;
