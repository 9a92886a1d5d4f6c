import assert from "node:assert/strict";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { refused } from "../testing/client.js";
import { sqliteBackend, temporaryDir } from "../testing/databases.js";
import { startServer } from "../testing/server.js";

const SCRIPT = "/_expo/static/js/web/index-0123abcd.js";
const CODE = "start();".repeat(1000);

test("the browser app is public, compressed, cached by hash and under a strict policy", async (t) => {
  const webAppDir = path.join(temporaryDir(t), ".hidden", "dist");
  mkdirSync(path.dirname(path.join(webAppDir, SCRIPT)), { recursive: true });
  writeFileSync(path.join(webAppDir, "index.html"), "<!doctype html><title>App</title>");
  writeFileSync(path.join(webAppDir, SCRIPT), CODE);
  writeFileSync(path.join(webAppDir, `${SCRIPT}.br`), brotliCompressSync(CODE));
  writeFileSync(path.join(webAppDir, `${SCRIPT}.gz`), gzipSync(CODE));
  writeFileSync(path.join(webAppDir, ".sources"), "private");
  writeFileSync(path.join(webAppDir, "..", "outside"), "private");
  const server = await startServer(t, sqliteBackend, { webAppDir });

  const page = await server.call("GET", "/");
  assert.match(page.body, /<title>App/);
  assert.equal(page.headers.get("cache-control"), "no-cache");
  assert.match(page.headers.get("permissions-policy"), /camera=\(self\), geolocation=\(self\)/);
  const policy = page.headers.get("content-security-policy");
  assert.match(policy, /default-src 'none';script-src 'self';/);
  assert.doesNotMatch(policy, /upgrade-insecure-requests|unsafe-eval/);

  for (const encoding of ["br", "gzip", "identity"]) {
    const { body, headers } = await server.call("GET", SCRIPT, {
      headers: { "accept-encoding": encoding },
    });
    assert.equal(body, CODE);
    assert.equal(headers.get("content-encoding") ?? "identity", encoding);
    assert.match(headers.get("content-type"), /javascript/);
    assert.match(headers.get("vary"), /accept-encoding/);
    assert.match(headers.get("cache-control"), /max-age=31536000, immutable/);
  }

  for (const missing of ["/.sources", "/..%2foutside", "/_expo/", "/_expo/gone.js"]) {
    const { status, headers } = await server.call("GET", missing);
    assert.deepEqual([status, headers.get("cache-control")], [404, "no-store"], missing);
  }
  await refused(server.call("GET", "/me"), "SESSION_EXPIRED");
});
