const { withAndroidManifest } = require('expo/config-plugins');

const WRITE_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9 = '28';

// expo-image-picker opens the camera without this permission from Android 10, but declares it up to Android 12.
module.exports = (config) =>
  withAndroidManifest(config, (android) => {
    const { manifest } = android.modResults;
    const others = manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== WRITE_STORAGE);
    const narrowed = {
      'android:name': WRITE_STORAGE,
      'android:maxSdkVersion': ANDROID_9,
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [...others, { $: narrowed }];
    return android;
  });
