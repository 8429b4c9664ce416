const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * The app is in English only. By default, Android mirrors it on a device with a right-to-left
 * language but does not mirror transforms, which moves the board's players off the screen.
 */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
};
