const fs = require("node:fs");
const path = require("node:path");
const {
  AndroidConfig,
  withAndroidColors,
  withAndroidStyles,
  withDangerousMod,
} = require("expo/config-plugins");

const ANDROID_THEME = { name: "Theme.App.SplashScreen" };
const ANDROID_COLOUR = "splashscreen_background";
const ANDROID_IMAGE = "splashscreen_logo";

const ANDROID_STYLES = [
  { name: "android:windowBackground", value: "@drawable/splashscreen" },
  // Android 12 and later draw a splash of their own from these two.
  {
    name: "android:windowSplashScreenBackground",
    value: `@color/${ANDROID_COLOUR}`,
    targetApi: "31",
  },
  {
    name: "android:windowSplashScreenAnimatedIcon",
    value: `@drawable/${ANDROID_IMAGE}`,
    targetApi: "31",
  },
];

const ANDROID_DRAWABLE = `<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/${ANDROID_COLOUR}"/>
  <item><bitmap android:gravity="center" android:src="@drawable/${ANDROID_IMAGE}"/></item>
</layer-list>
`;

function writeAndroidFiles({ platformProjectRoot }, image) {
  const resources = path.join(platformProjectRoot, "app/src/main/res");
  // The template has its own logo at every density. Android scales ours from one.
  for (const folder of fs.readdirSync(resources).filter((name) => name.startsWith("drawable"))) {
    fs.rmSync(path.join(resources, folder, `${ANDROID_IMAGE}.png`), { force: true });
  }
  fs.cpSync(image, path.join(resources, "drawable-xxhdpi", `${ANDROID_IMAGE}.png`));
  fs.writeFileSync(path.join(resources, "drawable/splashscreen.xml"), ANDROID_DRAWABLE);
}

function writeIosFiles({ platformProjectRoot, projectName }, image, colour) {
  const project = path.join(platformProjectRoot, projectName);
  // The template's storyboard centres the image named SplashScreen.
  const imageSet = path.join(project, "Images.xcassets/SplashScreen.imageset");
  fs.cpSync(image, path.join(imageSet, "splash.png"));
  fs.writeFileSync(
    path.join(imageSet, "Contents.json"),
    JSON.stringify({
      images: [{ idiom: "universal", filename: "splash.png", scale: "3x" }],
      info: { version: 1, author: "xcode" },
    }),
  );

  const [red, green, blue] = colour.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
  const background = `<color key="backgroundColor" red="${red}" green="${green}" blue="${blue}" alpha="1" colorSpace="custom" customColorSpace="sRGB"/>`;
  const storyboard = path.join(project, "SplashScreen.storyboard");
  const contents = fs
    .readFileSync(storyboard, "utf8")
    .replace(/<color key="backgroundColor"[^>]*\/>/, background)
    .replace(
      /<image name="SplashScreen\w*"[^>]*\/>/,
      '<image name="SplashScreen" width="288" height="288"/>',
    );
  fs.writeFileSync(storyboard, contents);
}

function withFiles(config, platform, write) {
  return withDangerousMod(config, [
    platform,
    (mod) => {
      write(mod.modRequest);
      return mod;
    },
  ]);
}

/** Shows `image` (864 px square, drawn at 288 points) on `colour` while the app starts. */
module.exports = function withSplash(config, { image, colour }) {
  const source = (request) => path.join(request.projectRoot, image);
  config = withFiles(config, "android", (request) => writeAndroidFiles(request, source(request)));
  config = withFiles(config, "ios", (request) => writeIosFiles(request, source(request), colour));
  config = withAndroidColors(config, (mod) => {
    AndroidConfig.Colors.assignColorValue(mod.modResults, { name: ANDROID_COLOUR, value: colour });
    return mod;
  });
  return withAndroidStyles(config, (mod) => {
    for (const style of ANDROID_STYLES) {
      AndroidConfig.Styles.assignStylesValue(mod.modResults, {
        add: true,
        parent: ANDROID_THEME,
        ...style,
      });
    }
    return mod;
  });
};
