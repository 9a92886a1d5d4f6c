import assert from "node:assert/strict";
import fs from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { before, describe, test } from "node:test";
import { english, LANGUAGES } from "#rules";
import { listFiles } from "./lib/files.js";
import { MOBILE } from "./lib/paths.js";
import { execute, expo, scratchApp, scratchFolder } from "./testing/scratch.js";

const requireFromApp = createRequire(path.join(MOBILE, "package.json"));
const requireFromExpo = createRequire(requireFromApp.resolve("expo/package.json"));
const { AndroidConfig } = requireFromApp("expo/config-plugins");
const plist = requireFromExpo("@expo/plist").default;

const PLATFORMS = ["android", "ios"];
const APP_ID = "com.example.site7";
// Prebuild leaves its unpacked template in the temporary folder.
const SETTINGS = { OAG_APP_ID: APP_ID, OAG_BUILD_NUMBER: "42", TMPDIR: scratchFolder() };
const DUMMY_FIREBASE = {
  android: { "google-services.json": JSON.stringify({ project_info: { project_id: "dummy" } }) },
  ios: { "GoogleService-Info.plist": plist.build({ PROJECT_ID: "dummy", BUNDLE_ID: APP_ID }) },
};
const MANIFEST = "src/main/AndroidManifest.xml";
const RESOURCES = "android/app/src/main/res";
const IOS = "ios/OperatorAttendance";

async function prebuild(firebasePlatforms) {
  const mobile = scratchApp(Object.assign({}, ...firebasePlatforms.map((p) => DUMMY_FIREBASE[p])));
  const { stderr } = await expo(mobile, ["prebuild", "--no-install"], SETTINGS);
  return { mobile, stderr, read: (file) => fs.readFileSync(path.join(mobile, file), "utf8") };
}

async function autolinking(mobile, command, platform) {
  const script = requireFromApp.resolve("expo/bin/autolinking");
  const args = [script, command, "--platform", platform, "--json"];
  return JSON.parse((await execute(process.execPath, args, { cwd: mobile })).stdout);
}

/** What Gradle's merge leaves: the app's and its libraries' permissions, less those removed. */
async function androidPermissions(mobile) {
  const { dependencies } = await autolinking(mobile, "react-native-config", "android");
  const { modules } = await autolinking(mobile, "resolve", "android");
  const manifests = [
    path.join(mobile, "android/app"),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
  ].flatMap((folder) => listFiles(path.join(folder, MANIFEST)));
  assert.ok(manifests.length > 10, "the libraries' manifests were found");

  const parsed = await Promise.all(manifests.map(AndroidConfig.Manifest.readAndroidManifestAsync));
  const entries = parsed.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
  const nameOf = ({ $ }) => $["android:name"].replace("android.permission.", "");
  const removed = entries.filter(({ $ }) => $["tools:node"] === "remove").map(nameOf);
  return [...new Set(entries.map(nameOf))].filter((name) => !removed.includes(name)).sort();
}

for (const firebasePlatforms of [[], ["android"], ["ios"], PLATFORMS]) {
  describe(`prebuild with Firebase files for ${firebasePlatforms.join(" and ") || "neither"}`, () => {
    const has = Object.fromEntries(PLATFORMS.map((p) => [p, firebasePlatforms.includes(p)]));
    let app;
    before(async () => (app = await prebuild(firebasePlatforms)));

    test("sets Firebase up only where it has a file", () => {
      const gradle = app.read("android/app/build.gradle");
      assert.equal(gradle.includes("com.google.gms.google-services"), has.android);
      assert.equal(gradle.includes("com.google.firebase.crashlytics"), has.android);
      assert.equal(
        app.read(`${IOS}/AppDelegate.swift`).includes("FirebaseApp.configure()"),
        has.ios,
      );
      assert.equal(
        JSON.parse(app.read("ios/Podfile.properties.json"))["ios.useFrameworks"],
        has.ios ? "dynamic" : undefined,
      );
      assert.doesNotMatch(app.stderr, /»/, "no plugin gave a warning");
    });

    test("links Firebase exactly where it tells the app to use it", async () => {
      const { stdout } = await expo(app.mobile, ["config", "--type", "public", "--json"]);
      assert.deepEqual(JSON.parse(stdout).extra.crashReports, has);
      for (const platform of PLATFORMS) {
        const { dependencies } = await autolinking(app.mobile, "react-native-config", platform);
        const linked = Object.keys(dependencies).filter((name) => name.includes("firebase"));
        assert.equal(linked.length, has[platform] ? 2 : 0, platform);
      }
    });

    test("asks Android only for the permissions in use", async () => {
      assert.deepEqual(await androidPermissions(app.mobile), [
        "ACCESS_COARSE_LOCATION",
        "ACCESS_FINE_LOCATION",
        "ACCESS_NETWORK_STATE",
        "CAMERA",
        "INTERNET",
        "WRITE_EXTERNAL_STORAGE",
      ]);
    });

    test("asks iOS only for the camera and location, in plain words", () => {
      const info = plist.parse(app.read(`${IOS}/Info.plist`));
      const { NSLocalNetworkUsageDescription, ...asked } = Object.fromEntries(
        Object.entries(info).filter(([key]) => key.endsWith("UsageDescription")),
      );
      assert.deepEqual(Object.keys(asked).sort(), [
        "NSCameraUsageDescription",
        "NSLocationWhenInUseUsageDescription",
      ]);
      for (const text of Object.values(asked)) assert.match(text, /when you check in or out/);
      // A release drops this one, but only while it has the development launcher's own wording.
      assert.match(NSLocalNetworkUsageDescription, /Expo Dev Launcher/);
      assert.equal(info.UIBackgroundModes, undefined);
    });
  });
}

describe("the generated projects", () => {
  let app;
  before(async () => {
    app = await prebuild([]);
    // A second run over the first must change nothing twice.
    await expo(app.mobile, ["prebuild", "--no-install", "--no-clean"], SETTINGS);
  });

  test("Android is portrait and light, with no backup and no plain HTTP", () => {
    const manifest = app.read(`android/app/${MANIFEST}`);
    assert.match(manifest, /android:screenOrientation="portrait"/);
    assert.match(manifest, /android:allowBackup="false"/);
    assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
    assert.match(app.read(`${RESOURCES}/values/styles.xml`), /"AppTheme" parent="[\w.]*\.Light\./);
  });

  test("Android keeps its Activity when the font, display size or language changes", () => {
    const [, changes] = /android:configChanges="(.*?)"/.exec(app.read(`android/app/${MANIFEST}`));
    for (const change of ["fontScale", "density", "locale", "layoutDirection"]) {
      assert.equal(changes.split("|").filter((each) => each === change).length, 1, change);
    }
  });

  test("iOS asks for its permissions in each of the app's languages", async () => {
    for (const [code, { load }] of Object.entries(LANGUAGES)) {
      const sentences = { ...english.sentences, ...(await load()).sentences };
      const strings = app.read(`${IOS}/Supporting/${code}.lproj/InfoPlist.strings`);
      assert.ok(strings.includes(sentences["permission.camera"]), code);
      assert.ok(strings.includes(sentences["permission.location"]), code);
    }
  });

  test("iOS is portrait and light, with scenes and no plain HTTP to the internet", () => {
    const info = plist.parse(app.read(`${IOS}/Info.plist`));
    assert.equal(info.CFBundleDisplayName, "Operator Attendance");
    assert.equal(info.UIUserInterfaceStyle, "Light");
    assert.doesNotMatch(info.UISupportedInterfaceOrientations.join(), /Landscape/);
    assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
    assert.ok(info.UIApplicationSceneManifest);
  });

  test("both take the owner's app ID and build number", () => {
    assert.ok(app.read("android/app/build.gradle").includes(`applicationId '${APP_ID}'`));
    assert.match(app.read("android/app/build.gradle"), /versionCode 42\b/);
    assert.ok(app.read(`${IOS}.xcodeproj/project.pbxproj`).includes(APP_ID));
    assert.equal(plist.parse(app.read(`${IOS}/Info.plist`)).CFBundleVersion, "42");
  });

  test("both show the app's own splash on navy", () => {
    const ours = fs.readFileSync(path.join(MOBILE, "assets/splash.png"));
    const images = [RESOURCES, IOS]
      .flatMap((folder) => listFiles(path.join(app.mobile, folder)))
      .filter((file) => /splash\w*\.png$/.test(file));
    assert.deepEqual(
      images.map((file) => ours.equals(fs.readFileSync(file))),
      [true, true],
    );
    assert.match(app.read(`${RESOURCES}/values/colors.xml`), /splashscreen_background">#173B8C/);
    assert.match(app.read(`${RESOURCES}/values/styles.xml`), />@drawable\/splashscreen</);
    const storyboard = app.read(`${IOS}/SplashScreen.storyboard`);
    assert.match(
      storyboard,
      /key="backgroundColor" red="0\.090\d*" green="0\.231\d*" blue="0\.549/,
    );
    assert.match(storyboard, /<imageView [^>]*image="SplashScreen"/);
  });

  test("an Android release does not use the debug key", () => {
    const gradle = app.read("android/app/build.gradle");
    assert.doesNotMatch(gradle.slice(gradle.indexOf("release {")), /signingConfigs\.debug/);
    const applied = [...gradle.matchAll(/^apply from: "(.*release\.gradle)"$/gm)];
    assert.equal(applied.length, 1);
    assert.match(app.read(`android/app/${applied[0][1]}`), /OAG_KEYSTORE_FILE/);
  });

  test("prebuild leaves package.json alone", () => {
    assert.equal(app.read("package.json"), fs.readFileSync(`${MOBILE}/package.json`, "utf8"));
  });
});

test("a bad app ID or build number is refused by name", async () => {
  for (const [name, value] of [
    ["OAG_APP_ID", "my app"],
    ["OAG_BUILD_NUMBER", "1.2"],
  ]) {
    await assert.rejects(expo(MOBILE, ["config"], { [name]: value }), new RegExp(`${name} must`));
  }
});
