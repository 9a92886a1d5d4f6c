import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import releaseAddress from "../mobile/plugins/releaseAddress.js";
import { MOBILE } from "./lib/paths.js";
import { expo, scratchFolder } from "./testing/scratch.js";

function check(command, address, NODE_ENV = "production") {
  const env = { NODE_ENV, EXPO_PUBLIC_API_URL: address };
  releaseAddress.checkReleaseAddress({ argv: ["node", "expo", command], env });
}

test("a release takes an HTTPS address and nothing else", () => {
  const good = ["https://work.example.com", "https://work.example.com:8443/attendance/"];
  const bad = [
    undefined,
    "",
    "http://work.example.com",
    "work.example.com",
    "https://",
    "https://a b",
  ];
  for (const command of ["export:embed", "run:android", "run:ios"]) {
    for (const address of good) assert.doesNotThrow(() => check(command, address));
    for (const address of bad) assert.throws(() => check(command, address), /https:\/\/ address/);
  }
});

test("development builds and plain exports take any address", () => {
  assert.doesNotThrow(() => check("run:android", "http://127.0.0.1:3000", "development"));
  assert.doesNotThrow(() => check("export", undefined));
});

test("the bundling step that Gradle and Xcode run stops at a plain HTTP address", async () => {
  const output = path.join(scratchFolder(), "main.jsbundle");
  const args = ["export:embed", "--platform", "ios", "--dev", "false", "--bundle-output", output];
  await assert.rejects(
    expo(MOBILE, args, { NODE_ENV: undefined, EXPO_PUBLIC_API_URL: "http://work.example.com" }),
    /A release needs EXPO_PUBLIC_API_URL .* "http:\/\/work\.example\.com"/,
  );
});
