import assert from "node:assert/strict";
import { test } from "node:test";
import { DESCRIPTION_MAX } from "#rules";
import { accepted, DRAFT, refused } from "../testing/client.js";
import { sqliteBackend } from "../testing/databases.js";
import { punchBody } from "../testing/photo.js";
import { openSocket, postHead } from "../testing/races.js";
import { startServer } from "../testing/server.js";

const MIB = 1024 * 1024;
const SMALL_BODY = 32 * 1024;
const TOO_LARGE = /^HTTP\/1.1 413 .*"code":"TOO_LARGE"/s;

async function exchange(server, text) {
  const { socket, closed } = await openSocket(server.url);
  socket.write(text);
  return closed;
}

const escaped = (body) =>
  JSON.stringify(body).replace(/[^ -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16)}`);

test("a punch may be 1 MiB and another body 32 KiB; more is refused before it arrives", async (t) => {
  const server = await startServer(t, sqliteBackend);
  const { token } = (await server.addTeam()).operator;
  for (const [route, body, limit] of [
    ["/complaints", { ...DRAFT, description: "😀".repeat(DESCRIPTION_MAX) }, SMALL_BODY],
    ["/attendance/check-in", punchBody(), MIB],
    ["/attendance/check-out", punchBody(), MIB],
  ]) {
    const headers = { Authorization: `Bearer ${token}`, "Content-Length": limit + 1 };
    assert.match(await exchange(server, postHead(route, headers)), TOO_LARGE);
    await accepted(server.call("POST", route, { token, raw: escaped(body).padEnd(limit) }));
  }
  const raw = escaped({ employeeCode: "😀".repeat(64), password: "😀".repeat(1024) });
  await refused(server.call("POST", "/auth/login", { raw }), "INVALID_CREDENTIALS");

  const chunked = postHead("/auth/login", { "Transfer-Encoding": "chunked" });
  const endless = `${chunked}${(100 * MIB).toString(16)}\r\n${" ".repeat(SMALL_BODY + 1)}`;
  const hugeHeader = postHead("/auth/login", { Cookie: "x".repeat(20_000) });
  for (const request of [endless, hugeHeader]) {
    assert.match(await exchange(server, request), TOO_LARGE);
  }
});

test("when unfinished uploads fill their memory, the longest silent are cut off", async (t) => {
  const server = await startServer(t, sqliteBackend, { uploadsMaxBytes: 2.5 * SMALL_BODY });
  const { operator } = await server.addTeam();
  const body = JSON.stringify({ employeeCode: "E1", password: "x" }).padEnd(SMALL_BODY);
  const head = postHead("/auth/login", { "Content-Length": SMALL_BODY, Connection: "close" });
  const stalled = [];
  while (stalled.length < 5) {
    stalled.push(await openSocket(server.url));
    stalled.at(-1).socket.write(head + body.slice(0, -1));
    await accepted(server.file(operator));
  }
  for (const { closed } of stalled.slice(0, 3)) assert.equal(await closed, "");
  for (const { socket, closed } of stalled.slice(3)) {
    socket.write(" ");
    assert.match(await closed, /INVALID_CREDENTIALS/);
  }
  // Finished uploads hold nothing, however many there were.
  const request = { token: operator.token, raw: JSON.stringify(DRAFT).padEnd(SMALL_BODY) };
  const { socket, closed } = await openSocket(server.url);
  socket.write(head + body.slice(0, -1));
  for (let sent = 0; sent < 5; sent++) await accepted(server.call("POST", "/complaints", request));
  socket.write(" ");
  assert.match(await closed, /INVALID_CREDENTIALS/);
});

test("a silent or endless upload is cut off", async (t) => {
  const timeouts = { silenceMs: 200, requestMs: 400 };
  const server = await startServer(t, sqliteBackend, { timeouts });
  const head = postHead("/auth/login", { "Content-Length": SMALL_BODY });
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
