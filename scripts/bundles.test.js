import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { before, describe, test } from "node:test";
import { gzipSync } from "node:zlib";
import { listFiles } from "./lib/files.js";
import { MOBILE } from "./lib/paths.js";
import { expo, scratchApp, scratchFolder } from "./testing/scratch.js";

const PHONES = ["android", "ios"];
const MAX_BYTECODE = 2_800_000;
const MAX_ASSETS = 500_000;
const MAX_GZIPPED_SCRIPT = 400_000;
const NEVER_SHIPPED = /\/mobile\/test\/|\.(standIn|test)\.js$|\/node_modules\/(zod|jest[^/]*)\//;

// Hermes has no compiler for Linux on Arm. There the limit applies to the bundle's JavaScript.
const HAS_HERMES = process.platform !== "linux" || process.arch === "x64";

const FOR_PHONES = [
  ...PHONES.flatMap((platform) => ["--platform", platform]),
  ...(HAS_HERMES ? [] : ["--no-bytecode"]),
];

const sizeOf = (file) => fs.statSync(file).size;
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

async function exportApp(mobile, args) {
  const output = scratchFolder();
  await expo(mobile, ["export", "--output-dir", output, ...args]);
  return output;
}

const bundlesOf = (output, platform) => listFiles(path.join(output, "_expo/static/js", platform));

function assertAtMost(t, bytes, limit) {
  t.diagnostic(`${bytes} bytes`);
  assert.ok(bytes > 0 && bytes <= limit, `${bytes} bytes, against a limit of ${limit}`);
}

describe("sizes", () => {
  let output;
  before(async () => (output = await exportApp(scratchApp(), FOR_PHONES)));

  for (const platform of PHONES) {
    test(`${platform} ${HAS_HERMES ? "bytecode" : "JavaScript"} is at most 2.8 MB`, (t) => {
      assertAtMost(t, sum(bundlesOf(output, platform).map(sizeOf)), MAX_BYTECODE);
    });
  }

  test("the phones' assets are at most 0.5 MB", (t) => {
    assertAtMost(t, sum(listFiles(path.join(output, "assets")).map(sizeOf)), MAX_ASSETS);
  });

  test("the browser's JavaScript is at most 400 KB gzipped", (t) => {
    const scripts = bundlesOf(path.join(MOBILE, "dist"), "web");
    const sizes = scripts.map((file) => gzipSync(fs.readFileSync(file)).length);
    assertAtMost(t, sum(sizes), MAX_GZIPPED_SCRIPT);
  });
});

describe("contents, with a Firebase file for Android only", () => {
  const outputs = {};
  // Each export repeats the folder layout and options of an earlier one, to reuse Metro's cache.
  before(async () => {
    const mobile = scratchApp({ "google-services.json": "{}" });
    outputs.android = outputs.ios = await exportApp(mobile, [...FOR_PHONES, "--source-maps"]);
    outputs.web = await exportApp(MOBILE, ["--platform", "web", "--source-maps"]);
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
