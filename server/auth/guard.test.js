import assert from "node:assert/strict";
import { test } from "node:test";
import { accepted, refused } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { startServer } from "../testing/server.js";

const ROLES = ["operator", "supervisor"];

const ALLOWED = {
  "GET /health": ["nobody", ...ROLES],
  "POST /auth/login": ["nobody", ...ROLES],
  "POST /auth/logout": ROLES,
  "POST /auth/password": ROLES,
  "GET /me": ROLES,
  "GET /submissions/:key": ROLES,
  "GET /attendance/today": ["operator"],
  "POST /attendance/check-in": ["operator"],
  "POST /attendance/check-out": ["operator"],
  "GET /attendance/month": ROLES,
  "GET /attendance/days/:date": ROLES,
  "GET /team": ["supervisor"],
  "GET /team/unsettled": ["supervisor"],
  "GET /photos/:photoRef": ROLES,
  "POST /corrections": ROLES,
  "GET /corrections": ROLES,
  "POST /corrections/:id/status": ROLES,
  "GET /inbox": ROLES,
  "POST /complaints/:id/notes": ROLES,
  "POST /complaints/:id/read": ROLES,
  "POST /complaints/:id/escalate": ["operator"],
  "POST /complaints": ["operator"],
  "GET /complaints": ROLES,
  "GET /complaints/:id": ROLES,
  "POST /complaints/:id/status": ["supervisor"],
};

describeOnEachDatabase("The guard", (backend) => {
  test("admits exactly the listed callers to every route, before reading the body", async (t) => {
    const routes = [];
    const server = await startServer(t, backend, {
      webAppDir: "",
      extend: (app) => app.addHook("onRoute", (route) => routes.push(route)),
    });
    const admitted = {};
    for (const { method, url } of routes.filter((route) => route.method !== "HEAD")) {
      admitted[`${method} ${url}`] = [];
      for (const role of ["nobody", ...ROLES]) {
        const { token } = role === "nobody" ? {} : await server.addPerson({ role });
        const raw = method === "POST" ? "{malformed" : undefined;
        const { status, body, headers } = await server.call(method, url, { token, raw });
        assert.equal(headers.get("cache-control"), "no-store");
        if (status !== 401 && status !== 403) admitted[`${method} ${url}`].push(role);
        else assert.equal(body.code, token ? "WRONG_ROLE" : "SESSION_EXPIRED");
      }
    }
    assert.deepEqual(admitted, ALLOWED);
  });

  test("covers a route that says nothing about access", async (t) => {
    const server = await startServer(t, backend, {
      extend: (app) => app.get("/new", async () => "secret"),
    });
    await refused(server.call("GET", "/new"), "SESSION_EXPIRED");
    assert.equal((await server.call("HEAD", "/me")).status, 401);
  });

  test("takes only a whole bearer token", async (t) => {
    const server = await startServer(t, backend);
    const { token } = await server.addPerson();
    const meWith = (authorization) => server.call("GET", "/me", { headers: { authorization } });
    await accepted(meWith(`bearer ${token}`));
    for (const header of [
      token,
      "Bearer",
      `Basic ${token}`,
      `Bearer ${token}x`,
      `Bearer ${token} x`,
    ]) {
      await refused(meWith(header), "SESSION_EXPIRED");
    }
  });
});
