import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';

let config, infoPlist, android;

beforeAll(() => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', APP_ID: 'org.mine.log', BUILD_NUMBER: '7' };
  const command = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
  config = JSON.parse(execFileSync(process.execPath, command, { env, encoding: 'utf8' }));
  ({ android } = config._internal.modResults);
  ({ infoPlist } = config._internal.modResults.ios);
}, 120_000);

test('both systems take their identifiers from the settings', () => {
  expect(config.ios).toMatchObject({ bundleIdentifier: 'org.mine.log', buildNumber: '7', supportsTablet: true });
  expect(config.android).toMatchObject({ package: 'org.mine.log', versionCode: 7 });
});

test('every picture that the config names exists', () => {
  const pictures = new Set(JSON.stringify(config).match(/\.\/assets\/[\w.-]+/g));
  expect(pictures.size).toBe(4);
  expect([...pictures].filter((picture) => !existsSync(picture))).toEqual([]);
});

test('iOS asks only for what the app uses, in our own words', () => {
  const asked = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(asked.sort()).toEqual(
    ['Camera', 'LocalNetwork', 'Microphone', 'PhotoLibrary'].map((name) => `NS${name}UsageDescription`),
  );
  for (const key of asked) expect(infoPlist[key]).toMatch(/\blogs?\b/i);
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('iOS may run the outbox in the background, and follows dark mode', () => {
  expect(infoPlist.UIBackgroundModes).toContain('processing');
  expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
  expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
});

test('Android adds only the permissions that the app uses', () => {
  const kept = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => [$['android:name'].replace('android.permission.', ''), $['android:maxSdkVersion']]);
  // The camera's comes from expo-image-picker's own manifest.
  expect(Object.fromEntries(kept)).toStrictEqual({
    INTERNET: undefined,
    RECORD_AUDIO: undefined,
    MODIFY_AUDIO_SETTINGS: undefined,
    WRITE_EXTERNAL_STORAGE: '28',
  });
});

test('Android gives the store room for years of logs', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '1024',
  });
});

test('Android copies no store to another phone', () => {
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'tools:replace': 'android:allowBackup',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});
