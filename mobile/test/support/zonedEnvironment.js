const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

// Inside a test, process.env is a copy, so the zone can only be set from here.
module.exports = class ZonedEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    super(config, context);
  }
};
