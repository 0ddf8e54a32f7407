import { execSync } from 'node:child_process';
import { expect, test } from 'vitest';

test('the phone builds ask only for what the app uses, and say why', () => {
  const options = { cwd: 'mobile', env: { ...process.env, EXPO_OFFLINE: '1' } };
  const { android, ios } = JSON.parse(execSync('npx expo config --type introspect --json', options).toString())
    ._internal.modResults;

  const asked = android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => [$['android:name'].split('.').pop(), $['android:maxSdkVersion']])).toEqual([
    ['INTERNET', undefined],
    ['READ_EXTERNAL_STORAGE', '32'],
    ['WRITE_EXTERNAL_STORAGE', '32'],
  ]);
  expect(Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'))).toEqual([
    ['NSPhotoLibraryUsageDescription', expect.stringContaining('drawing or a part')],
    ['NSCameraUsageDescription', expect.stringContaining('drawing or a part')],
  ]);
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '2048',
  });
});
