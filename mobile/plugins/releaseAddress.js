// The Expo commands that put a bundle inside an app. Gradle and Xcode both call the first.
const EMBEDDING_COMMANDS = ["export:embed", "run:android", "run:ios"];

function isHttpsAddress(text) {
  return /^https:\/\/[^\s?#@]+$/.test(text) && URL.canParse(text);
}

/** Stops a release that could not reach its server, or would send passwords in the clear. */
function checkReleaseAddress({ argv, env }) {
  const isRelease = env.NODE_ENV === "production" && EMBEDDING_COMMANDS.includes(argv[2]);
  const address = env.EXPO_PUBLIC_API_URL ?? "";
  if (isRelease && !isHttpsAddress(address)) {
    throw new Error(
      "A release needs EXPO_PUBLIC_API_URL to be the server's https:// address, " +
        `but it is ${address ? `"${address}"` : "not set"}. ` +
        "Set it in mobile/.env.production; see docs/phone-builds.md.",
    );
  }
}

module.exports = { checkReleaseAddress };
