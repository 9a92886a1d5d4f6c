import assert from "node:assert/strict";
import { test } from "node:test";
import { scratchFolder } from "../testing/scratch.js";
import { missingPackages } from "./install.js";

const LOCKED = {
  "": { version: "1.0.0" },
  rules: { version: "1.0.0" },
  "node_modules/server": { version: "2.0.0" },
  "node_modules/linter": { version: "3.0.0", dev: true },
  "node_modules/other-platform": { version: "4.0.0", optional: true },
};

function missing(installed, dev) {
  const files = { "package-lock.json": JSON.stringify({ packages: LOCKED }) };
  if (installed) files["node_modules/.package-lock.json"] = JSON.stringify({ packages: installed });
  return missingPackages(scratchFolder(files), { dev });
}

test("a fresh clone lacks everything but packages for other platforms", () => {
  assert.deepEqual(missing(null, true), ["node_modules/server", "node_modules/linter"]);
});

test("an install without test tools serves, but does not test", () => {
  const installed = { "node_modules/server": { version: "2.0.0" } };
  assert.deepEqual(missing(installed, false), []);
  assert.deepEqual(missing(installed, true), ["node_modules/linter"]);
});

test("a package at another version counts as missing", () => {
  const installed = { "node_modules/server": { version: "1.9.0" } };
  assert.deepEqual(missing(installed, false), ["node_modules/server"]);
});
