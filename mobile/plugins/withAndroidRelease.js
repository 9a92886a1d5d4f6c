const { withAppBuildGradle } = require("expo/config-plugins");

const APPLY = 'apply from: "../../plugins/release.gradle"';
const DEBUG_KEY_IN_RELEASE =
  /(\brelease \{\n)(?:\s*\/\/.*\n)*\s*signingConfig signingConfigs\.debug\n/;

/** Makes an Android release use its owner's signing key, or fail. */
module.exports = function withAndroidRelease(config) {
  return withAppBuildGradle(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(APPLY)) {
      mod.modResults.contents = `${contents.replace(DEBUG_KEY_IN_RELEASE, "$1")}\n${APPLY}\n`;
    }
    return mod;
  });
};
