import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { DAY_MS } from "#rules";
import { startSession } from "../auth/sessions.js";
import { administer } from "../changeLog/administer.js";
import { PlainError } from "../errors.js";
import { requireAccount, saveChanges } from "../people/changes.js";
import { setSite } from "../people/siteChanges.js";
import { accepted, refused } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { freezeClock, rowsOf, startServer } from "../testing/server.js";
import { assignComplaint } from "./handOver.js";

const CONFIDENTIAL = { confidential: true };
const SUPERVISORS = ["S1", "S2", "S3", "S4"];
const OPERATORS = ["E1", "E2"];

describeOnEachDatabase("Who gets a complaint", (backend) => {
  async function start(t) {
    const setClock = freezeClock(t, "2026-03-02T08:00Z");
    const server = await startServer(t, backend);
    const { db } = server;
    const people = {};
    for (const employeeCode of SUPERVISORS) {
      people[employeeCode] = await server.addPerson({ employeeCode, role: "supervisor" });
    }
    for (const employeeCode of OPERATORS) {
      people[employeeCode] = await server.addPerson({ employeeCode, supervisor: people.S1 });
    }
    async function signInAgain() {
      for (const person of Object.values(people)) {
        person.token = await db.write((tx) => startSession(tx, person.id));
      }
    }
    const codeOf = (id) => Object.keys(people).find((code) => people[code].id === id);
    const changeAll = (...requests) => saveChanges(db, "user update", requests);
    return {
      ...{ server, db, people, codeOf, changeAll, signInAgain, ...people },
      change: (employeeCode, changes) => changeAll({ employeeCode, ...changes, mustExist: true }),
      nameOfficer: (officer) => setSite(db, { name: "Plant", officer }),
      assign: ({ reference }, code) =>
        administer(db, "complaint assign", async (tx, log) =>
          assignComplaint(tx, log, reference, await requireAccount(tx, code)),
        ),
      holderOf: async ({ id }) =>
        codeOf((await rowsOf(db, "complaints")).find((row) => row.id === id).supervisorId),
      async passDays(days) {
        setClock(new Date(Date.now() + days * DAY_MS + 1).toISOString());
        await signInAgain();
      },
    };
  }

  test("is never the supervisor whom its operator had just left", async (t) => {
    const { server, E1, change, nameOfficer, holderOf, passDays } = await start(t);
    await change("E1", { supervisorCode: "S2" });
    await passDays(89);
    const aboutS1 = await accepted(server.file(E1));
    await passDays(1);
    const later = await accepted(server.file(E1));

    const { complaints } = await change("E1", { supervisorCode: "S1" });
    assert.deepEqual(complaints, { moved: 1, stayed: 1 });
    assert.deepEqual([await holderOf(aboutS1), await holderOf(later)], ["S2", "S1"]);

    const stepDown = () => change("S2", { active: false, successorCode: "S1" });
    await assert.rejects(stepDown, new RegExp(`#${aboutS1.reference}`));
    await nameOfficer("S4");
    await stepDown();
    assert.equal(await holderOf(aboutS1), "S4");
    const { handOvers, unread } = await accepted(server.detail(E1, aboutS1));
    assert.deepEqual(
      [unread, ...handOvers.map(({ fromName, toName }) => [fromName, toName])],
      [true, ["Test supervisor S2", "Test supervisor S4"]],
    );
  });

  test("in confidence is the officer, and the supervisor learns nothing of it", async (t) => {
    const { server, E1, S1, S4, change, nameOfficer, assign, holderOf, passDays } = await start(t);
    await refused(server.file(E1, CONFIDENTIAL), "NO_OFFICER");
    await nameOfficer("S1");
    await refused(server.file(E1, CONFIDENTIAL), "NO_OFFICER");
    await nameOfficer("S4");
    const secret = await accepted(server.file(E1, CONFIDENTIAL));
    assert.deepEqual([secret.supervisorId, secret.confidential], [S4.id, true]);

    await passDays(40);
    assert.deepEqual(Object.values(await accepted(server.inbox(S1))), [0, 0, 0]);
    for (const query of [
      {},
      { q: secret.reference },
      { status: "overdue" },
      { status: "unread" },
    ]) {
      const { items, olderUnresolved } = await accepted(server.list(S1, query));
      assert.deepEqual([items, olderUnresolved], [[], 0]);
    }
    await change("E1", { supervisorCode: "S2" });
    await change("S4", { successorCode: "S3" });
    for (const barred of ["S1", "S2", "none"]) await nameOfficer(barred);
    assert.equal(await holderOf(secret), "S4");
    await assert.rejects(assign(secret, "S1"), /has bypassed S1/);
    await assert.rejects(change("S4", { active: false, successorCode: "S3" }), /complaint assign/);

    await nameOfficer("S1");
    await refused(server.escalate(E1, secret), "NO_OFFICER");
    await nameOfficer("S3");
    assert.equal(await holderOf(secret), "S3");
  });

  test("on escalation is the officer, and never again one who held it", async (t) => {
    const { server, E1, S2, S4, change, nameOfficer, assign, passDays } = await start(t);
    await setSite(server.db, { name: "Plant", resolveDays: "2" });
    const complaint = await accepted(server.file(E1));
    await setSite(server.db, { name: "Plant", resolveDays: "30" });
    await change("E1", { supervisorCode: "S2" });
    await accepted(server.reply(S2, complaint, "Soon", "key"));
    await refused(server.escalate(E1, complaint), "NO_OFFICER");
    await nameOfficer("S4");
    await refused(server.escalate(E1, complaint), "NOT_OVERDUE");

    await passDays(2);
    const before = await accepted(server.detail(E1, complaint));
    await accepted(server.markRead(E1, before));
    const after = await accepted(server.escalate(E1, complaint));
    assert.deepEqual([before.overdue, before.canEscalate, after.canEscalate], [true, true, false]);
    assert.deepEqual(
      [after.supervisorId, after.escalated, after.dueAt, after.unread],
      [S4.id, true, complaint.dueAt, false],
    );
    assert.deepEqual(Object.values(await accepted(server.inbox(S4))), [1, 1, 0]);
    assert.deepEqual(Object.values(await accepted(server.inbox(S2))), [0, 0, 0]);
    assert.equal((await accepted(server.lookUp(S2, "key"))).record, null);
    await refused(server.escalate(E1, complaint), "STATUS_CONFLICT");
    for (const code of ["S1", "S2"]) await assert.rejects(assign(complaint, code), /bypassed/);
    assert.equal(await assign(complaint, "S3"), true);
  });

  test("is never someone barred from it, nor someone who cannot sign in", async (t) => {
    const world = await start(t);
    const { server, db, people, codeOf } = world;
    const [supervisor, operator] = [SUPERVISORS, OPERATORS].map((codes) =>
      fc.constantFrom(...codes),
    );
    const anyone = fc.oneof(supervisor, supervisor, operator);
    const act = (name, ...parts) => fc.tuple(fc.constant(name), ...parts);
    const often = (arbitrary) => ({ arbitrary, weight: 3 });
    const actions = fc.oneof(
      often(act("file", operator, fc.boolean())),
      act("escalate", fc.nat()),
      act("resolve", fc.nat()),
      act("assign", fc.nat(), anyone),
      act("import", supervisor, supervisor),
      act("change", operator, fc.record({ supervisorCode: supervisor })),
      act(
        "change",
        supervisor,
        fc.record(
          { active: fc.constant(false), successorCode: anyone },
          { requiredKeys: ["active"] },
        ),
      ),
      often(act("change", supervisor, fc.constant({ active: true }))),
      act(
        "change",
        fc.constant("E2"),
        fc.record({ role: fc.constantFrom("operator", "operator", "supervisor") }),
      ),
      act("nameOfficer", fc.oneof(supervisor, anyone, fc.constant("none"))),
      act("nameOfficer", supervisor),
      act("passDays", fc.constantFrom(1, 8, 40)),
    );

    let open = [];
    const pick = (n) => open[n % open.length];
    const onOne =
      (work) =>
      (n, ...rest) =>
        open.length > 0 && work(pick(n), ...rest);
    const perform = {
      ...world,
      file: (code, confidential) => server.file(people[code], { confidential }),
      escalate: onOne((row) => server.escalate(people[codeOf(row.operatorId)], row)),
      resolve: onOne((row) =>
        server.setStatus(people[codeOf(row.supervisorId)], row, {
          status: "RESOLVED",
          remark: "x",
        }),
      ),
      assign: onOne(world.assign),
      import: (...codes) =>
        world.changeAll(
          ...OPERATORS.map((employeeCode, n) => ({
            employeeCode,
            supervisorCode: codes[n],
            line: n + 2,
          })),
        ),
    };

    // The test's own account of who left whom, who held what, and who was bypassed.
    const departures = [];
    const known = new Map();
    const seen = { moves: 0, bypassingMoves: 0, refusals: 0 };
    let users = await rowsOf(db, "users");
    for (const [name, ...parts] of fc.sample(actions, { seed: 15, numRuns: 400 })) {
      try {
        assert.ok(!((await perform[name](...parts))?.status >= 500));
      } catch (error) {
        if (!(error instanceof PlainError)) throw error;
        if (/complaint assign/.test(error.message)) seen.refusals++;
      }
      if (name === "change") await world.signInAgain();
      const before = users;
      users = await rowsOf(db, "users");
      const userOf = (id) => users.find((user) => user.id === id);
      for (const { id, supervisorId } of before) {
        if (supervisorId !== userOf(id).supervisorId)
          departures.push({ id, supervisorId, at: Date.now() });
      }
      const [{ officerId }] = await rowsOf(db, "sites");
      const rows = await rowsOf(db, "complaints");
      open = rows
        .filter((row) => row.resolvedAt === null)
        .sort((a, b) => a.createdAt - b.createdAt);

      for (const row of open) {
        const holder = row.supervisorId;
        const present = userOf(row.operatorId).supervisorId;
        if (!known.has(row.id)) {
          const leftLately = departures.filter(
            ({ id, at }) => id === row.operatorId && at >= row.createdAt - 90 * DAY_MS,
          );
          known.set(row.id, {
            holders: [holder],
            bypassed: row.confidential ? [present] : [],
            left: leftLately.map(({ supervisorId }) => supervisorId),
          });
        }
        const { holders, bypassed, left } = known.get(row.id);
        if (holder !== holders.at(-1)) {
          seen.moves++;
          if (name === "escalate") bypassed.push(present, ...holders.filter((id) => id !== holder));
          else if (name !== "assign") {
            assert.ok(!left.includes(holder), "went to someone just left");
            if (bypassed.length > 0) {
              seen.bypassingMoves++;
              assert.deepEqual([holder, holder === present], [officerId, false]);
            }
          }
          holders.push(holder);
        }
        assert.ok(![row.operatorId, ...bypassed].includes(holder), "reached someone barred");
        assert.deepEqual([userOf(holder).active, userOf(holder).role], [1, "supervisor"]);
      }
      for (const { supervisorId, unresolved, unread } of await rowsOf(db, "backlogs")) {
        const held = (some) => some.filter((row) => row.supervisorId === supervisorId);
        const news = held(rows).filter((row) => row.supervisorNewsAt !== null);
        assert.deepEqual([unresolved, unread], [held(open).length, news.length]);
      }
      t.mock.timers.tick(1000);
    }
    assert.ok(
      Object.values(seen).every((count) => count >= 3),
      JSON.stringify(seen),
    );
  });
});
