const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

/** Keeps Android's own pickers and text light when the phone is in dark mode, as the screens are. */
module.exports = function withAndroidLightTheme(config) {
  return withAndroidStyles(config, (mod) => {
    const parent = AndroidConfig.Styles.getAppThemeGroup();
    AndroidConfig.Styles.getStyleParent(mod.modResults, parent).$.parent =
      "Theme.AppCompat.Light.NoActionBar";
    // Some makers' phones invert a light app unless it refuses.
    AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent,
      name: "android:forceDarkAllowed",
      value: "false",
      targetApi: "29",
    });
    return mod;
  });
};
