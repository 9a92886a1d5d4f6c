const { getDefaultConfig } = require("expo/metro-config");
const { checkReleaseAddress } = require("./plugins/releaseAddress");

checkReleaseAddress(process);

const config = getDefaultConfig(__dirname);

// Metro inlines the address but leaves it out of its cache key, so it would keep an old one.
config.cacheVersion = `${config.cacheVersion}:${process.env.EXPO_PUBLIC_API_URL ?? ""}`;

module.exports = config;
