const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const CHANGES = ["fontScale", "density", "locale", "layoutDirection"];

/** Android would rebuild the Activity on these changes, after which the camera cannot open. */
module.exports = function withAndroidConfigChanges(config) {
  return withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const handled = activity["android:configChanges"].split("|");
    activity["android:configChanges"] = [...new Set([...handled, ...CHANGES])].join("|");
    return mod;
  });
};
