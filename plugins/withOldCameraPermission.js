const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9 = '28';

/** expo-image-picker opens the camera only with this permission up to Android 9. Later versions are not asked. */
module.exports = function withOldCameraPermission(config) {
  return withAndroidManifest(config, (android) => {
    const { manifest } = android.modResults;
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter((entry) => entry.$['android:name'] !== PERMISSION),
      { $: { 'android:name': PERMISSION, 'android:maxSdkVersion': ANDROID_9, 'tools:node': 'replace' } },
    ];
    return android;
  });
};
