const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** A library of the video compressor declares `allowBackup="true"`. Unless ours is said to win, the build stops. */
module.exports = function withOwnBackupSetting(config) {
  return withAndroidManifest(config, (android) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults).$['tools:replace'] = 'android:allowBackup';
    return android;
  });
};
