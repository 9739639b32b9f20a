import { execFileSync } from 'node:child_process';

function introspect(settings = {}) {
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...settings };
  const text = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    { env },
  ).toString();
  const { extra, _internal } = JSON.parse(text);
  const { ios, android } = _internal.modResults;
  return { text, extra, ios, android, manifest: android.manifest.manifest };
}

const { text, extra, ios, android, manifest } = introspect();

test('Android asks only for what the app uses, and never for background location', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').pop());
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('iOS asks only for location while in use, in plain words, and records in the background', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocationWhenInUseUsageDescription',
  ]);
  expect(ios.infoPlist.NSLocationWhenInUseUsageDescription).toMatch(/your speed.*screen locked/);
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  expect(ios.entitlements).toEqual({});
});

test('both platforms offer the app for GPX and FIT files', () => {
  expect(ios.infoPlist.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes)).toEqual([
    'com.topografix.gpx',
    'com.garmin.fit',
  ]);
  const data = manifest.application[0].activity[0]['intent-filter'].flatMap((filter) => filter.data ?? []);
  expect(data.flatMap(({ $ }) => $['android:mimeType'] ?? [])).toEqual([
    'application/gpx+xml',
    'application/vnd.ant.fit',
    'application/octet-stream',
  ]);
});

test('the store’s cap is raised, and the cloud gets no copy', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('a default build holds no map key or secret; a key from the environment reaches only its platform', () => {
  expect(text).not.toMatch(/geo\.API_KEY|GMSApiKey|client_?secret/i);
  expect(extra.hasMapKey).toEqual({ android: false, ios: false });
  const keyed = introspect({ GOOGLE_MAPS_ANDROID_KEY: 'a-test-key' });
  expect(keyed.extra.hasMapKey).toEqual({ android: true, ios: false });
  expect(JSON.stringify(keyed.manifest)).toContain('a-test-key');
});
