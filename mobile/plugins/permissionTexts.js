const { createRequire } = require("node:module");
const { english, LANGUAGES } = require("@oag/rules");

const requireFromRules = createRequire(require.resolve("@oag/rules"));

function textsIn(code) {
  const translated = code === "en" ? {} : requireFromRules(`./text/${code}.js`).sentences;
  const sentences = { ...english.sentences, ...translated };
  return {
    ios: {
      NSCameraUsageDescription: sentences["permission.camera"],
      NSLocationWhenInUseUsageDescription: sentences["permission.location"],
    },
  };
}

/** What iOS says in its permission prompts, by language. Android words its own. */
exports.permissionTexts = Object.fromEntries(
  Object.keys(LANGUAGES).map((code) => [code, textsIn(code)]),
);
