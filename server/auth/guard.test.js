import assert from "node:assert/strict";
import { test } from "node:test";
import { accepted, refused } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { freezeClock, startServer } from "../testing/server.js";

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

  test("keeps one team's records from every other person, on every route", async (t) => {
    freezeClock(t, "2026-03-02T08:00Z");
    const routes = [];
    const server = await startServer(t, backend, {
      webAppDir: "",
      extend: (app) => app.addHook("onRoute", (route) => routes.push(route)),
    });
    const { operator, supervisor } = await server.addTeam();
    const { date, checkIn } = await accepted(server.checkIn(operator, {}, "key"));
    const complaint = await accepted(server.file(operator));
    const leave = { date: "2026-03-10", kind: "LEAVE", reason: "Wedding" };
    const correction = await accepted(server.correct(operator, leave));
    const ownerSees = () =>
      Promise.all([
        accepted(server.detail(supervisor, complaint)),
        accepted(server.corrections(operator)),
      ]);
    const before = await ownerSees();

    const aimed = (url) =>
      url
        .replace("/complaints/:id", `/complaints/${complaint.id}`)
        .replace("/corrections/:id", `/corrections/${correction.id}`)
        .replace(":photoRef", checkIn.photoRef)
        .replace(":date", date)
        .replace(":key", "key");
    const statusFor = (url, role) => {
      if (url.startsWith("/complaints")) return "IN_PROGRESS";
      return role === "operator" ? "WITHDRAWN" : "APPROVED";
    };
    const strangers = [
      ...Object.values(await server.addTeam()),
      await server.addPerson({ supervisor }),
    ];
    const walked = routes.filter(
      ({ method, url }) => method !== "HEAD" && !url.startsWith("/auth"),
    );
    for (const { method, url, schema } of walked) {
      for (const { token, role } of strangers) {
        const fields = {
          ...leave,
          userId: operator.id,
          text: "x",
          updatedAt: complaint.updatedAt,
          status: statusFor(url, role),
        };
        const { status, body } = await server.call(method, `${aimed(url)}?userId=${operator.id}`, {
          token,
          body: method === "POST" ? fields : undefined,
        });
        const where = `${role} at ${method} ${url}: ${status}`;
        assert.ok(status < 500 && !JSON.stringify(body).includes(operator.id), where);
        const namesRecord =
          /:(id|date|photoRef)|\/month/.test(url) || (url === "/corrections" && schema.body);
        if (namesRecord) assert.ok(["NOT_FOUND", "WRONG_ROLE"].includes(body.code), where);
      }
    }
    assert.deepEqual(await ownerSees(), before);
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
