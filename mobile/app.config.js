const { version } = require("../package.json");
const brand = require("./plugins/brand");
const { firebaseFiles } = require("./plugins/firebase");
const { permissionTexts } = require("./plugins/permissionTexts");

const appId = process.env.OAG_APP_ID || "com.example.operatorattendance";
const buildNumber = process.env.OAG_BUILD_NUMBER || "1";

if (!/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i.test(appId)) {
  throw new Error(`OAG_APP_ID must look like com.yourcompany.attendance, not "${appId}".`);
}
if (!/^[1-9]\d{0,8}$/.test(buildNumber)) {
  throw new Error(`OAG_BUILD_NUMBER must be a whole number from 1 up, not "${buildNumber}".`);
}

const androidPermissions = (...names) => names.map((name) => `android.permission.${name}`);

module.exports = {
  name: "Operator Attendance",
  slug: "operator-attendance",
  version,
  platforms: ["android", "ios", "web"],
  orientation: "portrait",
  icon: "./assets/icon.png",
  primaryColor: brand.navy,
  locales: permissionTexts,
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    googleServicesFile: firebaseFiles.android,
    backgroundColor: brand.screen,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: brand.navy,
    },
    allowBackup: false,
    permissions: androidPermissions("CAMERA", "ACCESS_COARSE_LOCATION", "ACCESS_FINE_LOCATION"),
    // The template and libraries ask for these. WRITE_EXTERNAL_STORAGE has to stay:
    // the camera needs it on Android 7 to 9.
    blockedPermissions: androidPermissions(
      "ACCESS_WIFI_STATE",
      "READ_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
    ),
  },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    googleServicesFile: firebaseFiles.ios,
    userInterfaceStyle: "light",
    config: { usesNonExemptEncryption: false },
    // Without this, iOS formats dates for one of the app's languages instead of the phone's.
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  web: {
    bundler: "metro",
    output: "single",
    lang: "en",
    themeColor: brand.navy,
    favicon: "./assets/favicon.png",
  },
  plugins: [
    [
      "expo-location",
      {
        locationWhenInUsePermission: permissionTexts.en.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: permissionTexts.en.ios.NSCameraUsageDescription,
        microphonePermission: false,
        photosPermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-build-properties",
      {
        // Xcode 27 needs scenes; Firebase needs dynamic frameworks.
        ios: { enableSceneSupport: true, ...(firebaseFiles.ios && { useFrameworks: "dynamic" }) },
      },
    ],
    ["./plugins/withSplash", { image: "./assets/splash.png", colour: brand.navy }],
    "./plugins/withAndroidConfigChanges",
    "./plugins/withAndroidLightTheme",
    "./plugins/withAndroidRelease",
    "./plugins/withCrashReports",
  ],
  extra: {
    crashReports: { android: Boolean(firebaseFiles.android), ios: Boolean(firebaseFiles.ios) },
  },
};
