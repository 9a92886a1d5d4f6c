const { version } = require("../package.json");

const NAVY = "#173B8C";

module.exports = {
  name: "Operator Attendance",
  slug: "operator-attendance",
  version,
  platforms: ["android", "ios", "web"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  web: { bundler: "metro", output: "single", lang: "en", themeColor: NAVY },
  extra: { crashReports: { android: false, ios: false } },
};
