import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from './expoEnvironment.js';
import { runExpo } from './runExpo.js';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|backend)\/|node_modules\/react-native-web\//;
const FORBIDDEN_PERMISSION_PATTERN =
  /Camera|Microphone|LocationAlways|RECORD_AUDIO|CAMERA|BACKGROUND_LOCATION|SYSTEM_ALERT|EXTERNAL_STORAGE/;
const REQUIRED_PERMISSIONS = [
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSCalendarsFullAccessUsageDescription',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.WRITE_CALENDAR',
];
const EXPO_OPTIONS = {
  directory: REPOSITORY_DIRECTORY,
  environment: { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
};

function checkBundle(outputDirectory, platform) {
  const { bundle, assets } = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'))).fileMetadata[
    platform
  ];
  const bundleDirectory = path.join(outputDirectory, path.dirname(bundle));
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName)));
  assert.ok(sources.includes('/App.js'), `The ${platform} source map does not list /App.js`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
    `Forbidden ${platform} sources`,
  );

  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...filePaths].reduce(
    (sum, filePath) => sum + statSync(path.join(outputDirectory, filePath)).size,
    0,
  );
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB of bytecode and assets`);
}

function checkPermissions() {
  const { ios, android } = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], EXPO_OPTIONS))._internal
    .modResults;
  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);
  const permissions = [...Object.keys(ios.infoPlist), ...androidPermissions];

  assert.deepEqual(
    permissions.filter((name) => FORBIDDEN_PERMISSION_PATTERN.test(name)),
    [],
    'Forbidden permissions',
  );
  assert.deepEqual(
    REQUIRED_PERMISSIONS.filter((name) => !permissions.includes(name)),
    [],
    'Missing permissions',
  );
  console.log('Permissions match the expected set.');
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tablemoot-export-'));
try {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory], EXPO_OPTIONS);
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
checkPermissions();
console.log(runExpo(['install', '--check'], EXPO_OPTIONS).trim());
