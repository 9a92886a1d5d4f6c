import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { loadSettings } from "./settings.js";
import { temporaryDir } from "./testing/databases.js";

test("the defaults are loopback, SQLite in ./data and no proxy", (t) => {
  const cwd = temporaryDir(t);
  assert.deepEqual(loadSettings({ env: { PORT: "", TRUST_PROXY: "off" }, cwd }), {
    port: 3000,
    host: "127.0.0.1",
    dataDir: path.join(cwd, "data"),
    databaseUrl: null,
    trustedProxies: [],
    logLevel: "info",
  });
});

test("the environment wins over .env, even one saved by Notepad", (t) => {
  const cwd = temporaryDir(t);
  const lines = ["\ufeffDATA_DIR=store", "# A note", "PORT=1", 'TRUST_PROXY="::1, 10.0.0.0/8"'];
  writeFileSync(path.join(cwd, ".env"), lines.join("\r\n"));
  const { port, dataDir, trustedProxies } = loadSettings({ env: { PORT: "2" }, cwd });
  assert.deepEqual(
    [port, dataDir, trustedProxies],
    [2, path.join(cwd, "store"), ["::1", "10.0.0.0/8"]],
  );
});

test("a bad setting is named, and its value is not repeated", (t) => {
  const cwd = temporaryDir(t);
  for (const [name, value] of [
    ["PORT", "65536"],
    ["PORT", "80a"],
    ["LOG_LEVEL", "loud"],
    ["TRUST_PROXY", "true"],
    ["TRUST_PROXY", "0.0.0.0/0"],
    ["DATABASE_URL", "mysql://user:secret@db/oag"],
  ]) {
    assert.throws(
      () => loadSettings({ env: { [name]: value }, cwd }),
      ({ message }) => message.startsWith(`${name} must be`) && !message.includes(value),
    );
  }
});
