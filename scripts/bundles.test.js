import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { before, describe, test } from "node:test";
import { listFiles } from "./lib/files.js";
import { MOBILE } from "./lib/paths.js";
import { WEB_SETTINGS } from "./lib/webBuild.js";
import { expo, scratchApp, scratchFolder } from "./testing/scratch.js";

const PHONES = ["android", "ios"];
const MAX_BYTES = 3_200_000;
const NEVER_SHIPPED = /\/mobile\/test\/|\.(standIn|test)\.js$|\/node_modules\/(zod|jest[^/]*)\//;

// Hermes has no compiler for Linux on Arm. There the limit applies to the bundle's JavaScript.
const HAS_HERMES = process.platform !== "linux" || process.arch === "x64";

const FOR_PHONES = [
  ...PHONES.flatMap((platform) => ["--platform", platform]),
  ...(HAS_HERMES ? [] : ["--no-bytecode"]),
];

const sizeOf = (file) => fs.statSync(file).size;
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

async function exportApp(mobile, args, settings) {
  const output = scratchFolder();
  await expo(mobile, ["export", "--output-dir", output, ...args], settings);
  return output;
}

const bundlesOf = (output, platform) => listFiles(path.join(output, "_expo/static/js", platform));

describe("sizes, with Firebase", () => {
  let output;
  before(async () => {
    const mobile = scratchApp({ "google-services.json": "{}", "GoogleService-Info.plist": "" });
    output = await exportApp(mobile, FOR_PHONES);
  });

  for (const platform of PHONES) {
    const code = HAS_HERMES ? "bytecode" : "JavaScript";
    test(`${platform} ${code} and assets are at most 3.2 MB`, (t) => {
      const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(output, "metadata.json")));
      const { bundle, assets } = fileMetadata[platform];
      const sizes = [bundle, ...assets.map((asset) => asset.path)].map((file) =>
        sizeOf(path.join(output, file)),
      );
      t.diagnostic(`${sizes[0]} bytes of ${code}, ${sum(sizes)} in all`);
      assert.ok(sum(sizes) <= MAX_BYTES, `${sum(sizes)} bytes`);
    });
  }
});

describe("contents, with a Firebase file for Android only", () => {
  const outputs = {};
  // Each export repeats the folder layout and options of an earlier one, to reuse Metro's cache.
  before(async () => {
    const mobile = scratchApp({ "google-services.json": "{}" });
    outputs.android = outputs.ios = await exportApp(mobile, [...FOR_PHONES, "--source-maps"]);
    outputs.web = await exportApp(MOBILE, ["--platform", "web", "--source-maps"], WEB_SETTINGS);
  });

  for (const platform of [...PHONES, "web"]) {
    test(`${platform} ships no stand-in, test or server library`, () => {
      const modules = bundlesOf(outputs[platform], platform)
        .filter((file) => file.endsWith(".map"))
        .flatMap((file) => JSON.parse(fs.readFileSync(file)).sources);
      const includes = (part) => modules.some((name) => name.includes(part));

      assert.ok(includes("/mobile/src/"), "the source map names the app's modules");
      assert.deepEqual(
        modules.filter((name) => NEVER_SHIPPED.test(name)),
        [],
      );
      assert.equal(includes("@react-native-firebase/crashlytics"), platform === "android");
    });
  }
});
