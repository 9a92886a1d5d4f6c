import assert from "node:assert/strict";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { accepted, DRAFT, refused } from "../testing/client.js";
import { sqliteBackend, temporaryDir } from "../testing/databases.js";
import { openSocket, postHead } from "../testing/races.js";
import { startServer } from "../testing/server.js";

const MIB = 1024 * 1024;
const SCRIPT = "/_expo/static/js/web/index-0123abcd.js";

async function exchange(server, text) {
  const { socket, closed } = await openSocket(server.url);
  socket.write(text);
  return closed;
}

test("a body may be 1 MiB, and a larger one is refused before it arrives", async (t) => {
  const server = await startServer(t, sqliteBackend);
  const { token } = (await server.addTeam()).operator;
  await accepted(
    server.call("POST", "/complaints", { token, raw: JSON.stringify(DRAFT).padEnd(MIB) }),
  );

  const announced = postHead("/auth/login", { "Content-Length": MIB + 1 });
  const chunked = postHead("/auth/login", { "Transfer-Encoding": "chunked" });
  const endless = `${chunked}${(100 * MIB).toString(16)}\r\n${" ".repeat(MIB + 1)}`;
  const hugeHeader = postHead("/auth/login", { Cookie: "x".repeat(20_000) });
  for (const request of [announced, endless, hugeHeader]) {
    assert.match(await exchange(server, request), /^HTTP\/1.1 413 .*"code":"TOO_LARGE"/s);
  }
});

test("a silent or endless upload is cut off", async (t) => {
  const timeouts = { silenceMs: 200, requestMs: 400 };
  const server = await startServer(t, sqliteBackend, { timeouts });
  const head = postHead("/auth/login", { "Content-Length": MIB });
  for (const start of ["", head.slice(0, 30), `${head}{`]) {
    assert.equal(await exchange(server, start), "");
  }

  const { socket, closed } = await openSocket(server.url);
  socket.write(head);
  const drip = setInterval(() => socket.write(" "), 20);
  assert.equal(await closed.finally(() => clearInterval(drip)), "");
});

test("what is not HTTP, JSON or UTF-8 is refused without fields", async (t) => {
  const server = await startServer(t, sqliteBackend);
  assert.match(await exchange(server, "hello\r\n\r\n"), /^HTTP\/1.1 400 .*"INVALID_INPUT"/s);
  const latin1 = Buffer.from('{"employeeCode":"é","password":"x"}', "latin1");
  for (const raw of ["{", latin1]) {
    const { fields } = await refused(server.call("POST", "/auth/login", { raw }), "INVALID_INPUT");
    assert.equal(fields, undefined);
  }
});

test("a __proto__ key is ignored like any unknown field", async (t) => {
  const server = await startServer(t, sqliteBackend);
  const { token } = (await server.addTeam()).operator;
  const file = (raw) => server.call("POST", "/complaints", { token, raw });
  await refused(file(`{"__proto__":${JSON.stringify(DRAFT)}}`), "INVALID_INPUT");
  await accepted(file(JSON.stringify(DRAFT).replace("{", '{"__proto__":{"a":1},')));
});

test("API answers carry security headers and allow no other origin", async (t) => {
  const server = await startServer(t, sqliteBackend);
  const headers = { origin: "https://other.example", "access-control-request-method": "POST" };
  for (const [method, route] of [
    ["GET", "/health"],
    ["GET", "/me"],
    ["OPTIONS", "/auth/login"],
  ]) {
    const answer = await server.call(method, route, { headers });
    assert.equal(answer.headers.get("access-control-allow-origin"), null);
    assert.equal(answer.headers.get("x-content-type-options"), "nosniff");
    assert.match(answer.headers.get("content-security-policy"), /default-src 'none'/);
  }
});

test("the browser app is public, compressed, cached by hash and under a strict policy", async (t) => {
  const webAppDir = path.join(temporaryDir(t), ".hidden", "dist");
  mkdirSync(path.dirname(path.join(webAppDir, SCRIPT)), { recursive: true });
  writeFileSync(path.join(webAppDir, "index.html"), "<!doctype html><title>App</title>");
  writeFileSync(path.join(webAppDir, SCRIPT), "start();".repeat(1000));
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

  const script = await server.call("GET", SCRIPT, { headers: { "accept-encoding": "gzip" } });
  assert.equal(script.body, "start();".repeat(1000));
  assert.equal(script.headers.get("content-encoding"), "gzip");
  assert.match(script.headers.get("cache-control"), /max-age=31536000, immutable/);

  for (const missing of ["/.sources", "/..%2foutside", "/_expo/", "/_expo/gone.js"]) {
    const { status, headers } = await server.call("GET", missing);
    assert.deepEqual([status, headers.get("cache-control")], [404, "no-store"], missing);
  }
  await refused(server.call("GET", "/me"), "SESSION_EXPIRED");
});
