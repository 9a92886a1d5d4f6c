import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { scratchFolder, writeFiles } from "../testing/scratch.js";
import { buildWebIfStale } from "./webBuild.js";

// Stands in for Expo's command: its page is App.js and the settings it saw. App.js can break it.
const FAKE_EXPO = `
  const fs = require("fs");
  const output = process.argv.at(-1);
  const app = fs.readFileSync("App.js", "utf8");
  fs.mkdirSync(output);
  if (app === "interrupted") process.exit(0);
  const { EXPO_PUBLIC_API_URL, EXPO_NO_DOTENV } = process.env;
  fs.writeFileSync(output + "/index.html", JSON.stringify({ app, EXPO_PUBLIC_API_URL, EXPO_NO_DOTENV }));
  if (app === "broken") process.exit(1);
`;

// The browser tests cover the offline shell, which is slow to make.
const build = (root) => buildWebIfStale(root, () => {});

async function builtProject(t) {
  t.mock.method(process.stderr, "write", () => true);
  const root = scratchFolder({ "node_modules/expo/bin/cli.js": FAKE_EXPO, "mobile/App.js": "one" });
  assert.equal(await build(root), true);
  return root;
}

const pageOf = (root) => JSON.parse(fs.readFileSync(path.join(root, "mobile/dist/index.html")));

test("a change to any source rebuilds, once", async (t) => {
  const root = await builtProject(t);
  for (const file of ["rules/a.js", "package-lock.json", "mobile/src/a/b.js", "mobile/App.js"]) {
    assert.equal(await build(writeFiles(root, { [file]: "two" })), true, file);
    assert.equal(await build(root), false, file);
  }
  assert.equal(pageOf(root).app, "two");
  fs.rmSync(path.join(root, "rules/a.js"));
  assert.equal(await build(root), true);
});

test("tests, the server and a rewritten but equal file do not rebuild", async (t) => {
  const root = await builtProject(t);
  writeFiles(root, { "mobile/src/a.test.js": "", "server/a.js": "", "mobile/App.js": "one" });
  assert.equal(await build(root), false);
});

for (const fault of ["broken", "interrupted"]) {
  test(`a build that is ${fault} leaves the last good one and no litter`, async (t) => {
    const root = writeFiles(await builtProject(t), { "mobile/App.js": fault });
    await assert.rejects(build(root), /mobile\/dist is unchanged/);
    assert.equal(pageOf(root).app, "one");
    assert.deepEqual(fs.readdirSync(path.join(root, "mobile/.expo")), []);
  });
}

test("an address meant for phones does not reach the browser app", async (t) => {
  process.env.EXPO_PUBLIC_API_URL = "https://phones.example.com";
  t.after(() => delete process.env.EXPO_PUBLIC_API_URL);
  assert.deepEqual(pageOf(await builtProject(t)), { app: "one", EXPO_NO_DOTENV: "1" });
});
