// The real client, against a loopback server that misbehaves to order.
import { once } from "node:events";
import { readdirSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";
import { inspect } from "node:util";

import { say } from "@oag/rules";

import { reportCrash } from "../device/crashReports";
import { serverAddress } from "../device/serverAddress";
import { setBearer } from "./bearer";
import http from "./http";

jest.mock("../device/crashReports", () => ({ reportCrash: jest.fn() }));

const calls = Object.assign(
  {},
  ...readdirSync(path.join(__dirname, "calls")).map((file) => require(`./calls/${file}`)),
);

const onEnded = jest.fn();
let answer, received;

const server = createServer((request, response) => {
  received.push(request);
  answer(response);
});

const json = (status, body) => (response) =>
  response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(body));
const page = (status) => (response) =>
  response.writeHead(status, { "content-type": "text/html" }).end("<h1>Wi-Fi sign-in</h1>");

beforeAll(() => once(server.listen(0, "127.0.0.1"), "listening"));
afterAll(() => {
  server.closeAllConnections();
  server.close();
});
beforeEach(() => {
  received = [];
  serverAddress.mockReturnValue(`http://127.0.0.1:${server.address().port}/`);
  setBearer("secret-token", onEnded);
});

test("sends the token, and sets a timeout", async () => {
  answer = json(200, { employeeCode: "E1" });
  expect(await calls.getMe()).toEqual({ employeeCode: "E1" });
  expect(received[0]).toMatchObject({
    url: "/me",
    headers: { authorization: "Bearer secret-token" },
  });
  expect(http.defaults.timeout).toBe(15_000);
});

test.each(Object.entries(calls))(
  "%s takes no page or stray JSON for success",
  async (name, call) => {
    const first = name === "postPunch" ? "checkIn" : {};
    for (answer of [page(200), json(200, { ok: true })]) {
      await expect(call(first, {}, "key")).rejects.toMatchObject({
        code: "UNEXPECTED_ANSWER",
        mayBeSaved: true,
      });
    }
  },
);

test.each([
  ["the server's 401", json(401, { code: "SESSION_EXPIRED" }), "Session expired"],
  ["a bare 401", (response) => response.writeHead(401).end(), "Session expired"],
  [
    "a disabled account",
    json(403, { code: "ACCOUNT_DISABLED", message: "Account disabled" }),
    "Account disabled",
  ],
])("%s ends the session", async (_name, behaviour, message) => {
  answer = behaviour;
  await expect(calls.getMe()).rejects.toThrow(message);
  expect(onEnded).toHaveBeenCalledTimes(1);
  expect(reportCrash).not.toHaveBeenCalled();
});

test.each([
  ["a portal's 401 page", page(401), "UNEXPECTED_ANSWER", 1],
  ["a portal's 403 page", page(403), "UNEXPECTED_ANSWER", 1],
  ["a proxy's 502 page", page(502), "UNAVAILABLE", 1],
  ["a 500", json(500, { code: "INTERNAL", message: "Broken" }), "INTERNAL", 1],
  ["a refusal", json(403, { code: "WRONG_ROLE", message: "No" }), "WRONG_ROLE", 0],
  ["a cut connection", (response) => response.destroy(), "NO_CONNECTION", 0],
])("%s ends no session and leaks nothing", async (_name, behaviour, code, reports) => {
  answer = behaviour;
  const error = await calls.postPassword({ newPassword: "secret 1" }).catch((failure) => failure);
  expect(error.code).toBe(code);
  expect(onEnded).not.toHaveBeenCalled();
  expect(reportCrash).toHaveBeenCalledTimes(reports);
  expect(inspect([error, reportCrash.mock.calls], { depth: null })).not.toContain("secret");
});

test("a proxy's 401 at Login is not an expired session", async () => {
  setBearer(null);
  answer = (response) => response.writeHead(401).end();
  await expect(calls.postSignIn({})).rejects.toMatchObject({ code: "UNEXPECTED_ANSWER" });
});

test("an error is said from the catalogue, or in the server's English if it is not there", async () => {
  const known = { key: "password.required" };
  answer = json(400, {
    ...{ code: "NEW_CODE", message: "Something new", text: { key: "new.sentence" } },
    fields: { password: "Password is required", code: "A {new} rule" },
    fieldTexts: { password: known, code: { key: "new.rule" } },
  });
  const { text, fields } = await calls.postSignIn({}).catch((failure) => failure);
  expect(fields.password).toEqual(known);
  expect([say(text), say(fields.code)]).toEqual(["Something new", "A {new} rule"]);
});

test("a timeout reads as No connection, and may have been saved", async () => {
  answer = () => {};
  await expect(http.post("/slow", {}, { timeout: 1 })).rejects.toMatchObject({
    message: "No connection",
    mayBeSaved: true,
  });
});

test.each([200, 401])("a %i for an earlier session is never delivered", async (status) => {
  answer = json(status, { employeeCode: "E1" });
  const settled = jest.fn();
  const arrived = new Promise((resolve) => {
    const options = { isExpected: () => true, transformResponse: (data) => resolve(data) };
    http.get("/me", options).then(settled, settled);
  });
  setBearer("next-token", onEnded);
  await arrived;
  await new Promise((resolve) => setTimeout(resolve));
  expect(settled).not.toHaveBeenCalled();
  expect(onEnded).not.toHaveBeenCalled();
});

test("with no safe address, nothing is sent", async () => {
  serverAddress.mockReturnValue(null);
  await expect(calls.postSignIn({})).rejects.toThrow(/without an HTTPS server address/);
  expect(received).toEqual([]);
});
