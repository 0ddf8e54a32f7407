import { execSync } from 'node:child_process';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import { expect, test } from 'vitest';
import { colors, fonts } from '../mobile/src/lib/theme';

const inApp = (command: string, env: Record<string, string>) =>
  execSync(command, { cwd: 'mobile', env: { ...process.env, ...env }, stdio: 'pipe' }).toString();

test('the phone builds ask only for what the app uses, and say why', () => {
  const config = inApp('npx expo config --type introspect --json', { EXPO_OFFLINE: '1' });
  const { android, ios } = JSON.parse(config)._internal.modResults;

  const asked = android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => [$['android:name'].split('.').pop(), $['android:maxSdkVersion']])).toEqual([
    ['INTERNET', undefined],
    ['WRITE_EXTERNAL_STORAGE', '28'],
  ]);
  expect(Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'))).toEqual([
    ['NSLocalNetworkUsageDescription', expect.stringContaining('server')],
    ['NSPhotoLibraryUsageDescription', expect.stringContaining('drawing or a part')],
    ['NSCameraUsageDescription', expect.stringContaining('drawing or a part')],
  ]);
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '2048',
  });
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  expect(android.strings.resources.string).toContainEqual({
    $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
    _: 'false',
  });
});

test('NativeWind’s phone preset leaves the fonts and borders as the theme has them', () => {
  const { rules } = cssToReactNativeRuntime(inApp('npx tailwindcss --input global.css', { NATIVEWIND_OS: 'android' }));
  const stylesOf = (name: string) => rules?.[name].n?.map((rule) => rule.d).flat(2);

  for (const [name, fontFamily] of Object.entries(fonts)) expect(stylesOf(`font-${name}`)).toEqual([{ fontFamily }]);
  expect(stylesOf('border-hairline')).toEqual([{ borderColor: colors.hairline }]);
});
