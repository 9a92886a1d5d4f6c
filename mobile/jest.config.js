const fake = (name) => `<rootDir>/test/fakes/${name}.js`;

// One zone on each side of UTC, since date mistakes show on only one side.
const project = (platform, timeZone) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testEnvironment: "<rootDir>/test/support/zonedEnvironment.js",
  testEnvironmentOptions: { timeZone },
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
  moduleNameMapper: {
    // The build for phones gets no real answers under Jest.
    "^axios$": require.resolve("axios"),
    "^@react-native-async-storage/async-storage$": fake("asyncStorage"),
    "^@react-native-community/netinfo$": fake("netInfo"),
    "^@react-native-firebase/crashlytics$": fake("crashlytics"),
    "^expo-file-system$": fake("fileSystem"),
    "^expo-image-manipulator$": fake("imageManipulator"),
    "^expo-image-picker$": fake("imagePicker"),
    "^expo-linking$": fake("linking"),
    "^expo-location$": fake("location"),
    "^expo-secure-store$": fake("secureStore"),
    "^react-native-date-picker$": fake("datePicker"),
  },
  transformIgnorePatterns: [
    "/node_modules/(?!react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list)",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [project("ios", "America/New_York"), project("android", "Asia/Kolkata")],
};
