const { FIREBASE_PACKAGES, firebaseFiles } = require("./plugins/firebase");

// Linked without its file, Firebase's native code would break the build.
const unlinked = Object.keys(firebaseFiles)
  .filter((platform) => !firebaseFiles[platform])
  .map((platform) => [platform, null]);

module.exports = {
  dependencies: Object.fromEntries(
    FIREBASE_PACKAGES.map((name) => [name, { platforms: Object.fromEntries(unlinked) }]),
  ),
};
