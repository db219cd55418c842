import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const run = (...args: string[]) =>
  execFileSync(process.execPath, args, {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
const config = JSON.parse(
  run('node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'),
);
const { android, ios } = config._internal.modResults;

test('Android gets exact alarms, and no network, microphone or cloud backup', () => {
  const { 'uses-permission': permissions, application } = android.manifest.manifest;
  const granted = permissions
    .filter(({ $ }: any) => $['tools:node'] !== 'remove')
    .map(({ $ }: any) => $['android:name']);
  const removed = permissions
    .filter(({ $ }: any) => $['tools:node'] === 'remove')
    .map(({ $ }: any) => $['android:name']);
  expect(granted).toContain('android.permission.SCHEDULE_EXACT_ALARM');
  expect(granted.join()).not.toMatch(/INTERNET|RECORD_AUDIO|SYSTEM_ALERT_WINDOW/);
  expect(removed).toEqual(
    expect.arrayContaining(['android.permission.INTERNET', 'android.permission.RECORD_AUDIO']),
  );
  expect(application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('iOS follows dark mode, has no push or microphone, and asks in both languages', () => {
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
  expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  expect(ios.infoPlist).toMatchObject({
    UIUserInterfaceStyle: 'Automatic',
    CFBundleLocalizations: ['de', 'en'],
  });
  expect(config.locales.de.ios.NSCameraUsageDescription).toContain('Kamera');
  expect(config.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('echarts gets a tslib that works on a phone, and About names every library', () => {
  const json = (path: string) => JSON.parse(readFileSync(path, 'utf8'));
  expect(
    json(require.resolve('tslib/package.json', { paths: ['node_modules/echarts'] })).version,
  ).not.toBe('2.3.0');
  const [about, { version, dependencies }] = [json('assets/about.json'), json('package.json')];
  expect([about.version, about.libraries.map(({ name }: any) => name)]).toEqual([
    version,
    Object.keys(dependencies),
  ]);
});
