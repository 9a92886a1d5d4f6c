const { withPlugins } = require("expo/config-plugins");
const { FIREBASE_PACKAGES, firebaseFiles } = require("./firebase");

/**
 * Firebase's plugins change both platforms and fail on one that lacks its file,
 * so their changes are kept only where there is one.
 */
module.exports = function withCrashReports(config) {
  const withoutFile = Object.keys(firebaseFiles).filter((platform) => !firebaseFiles[platform]);
  const untouched = withoutFile.map((platform) => [platform, { ...config.mods?.[platform] }]);
  const changed = withPlugins(config, FIREBASE_PACKAGES);
  return { ...changed, mods: { ...changed.mods, ...Object.fromEntries(untouched) } };
};
