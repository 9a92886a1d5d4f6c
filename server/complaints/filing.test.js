import assert from "node:assert/strict";
import { test } from "node:test";
import { COMPLAINT_TYPES } from "#rules";
import { accepted, DRAFT, refused, tally, times } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { setPerson } from "../testing/people.js";
import { raceAgainst } from "../testing/races.js";
import { freezeClock, rowsOf, startServer } from "../testing/server.js";
import { handOverComplaints } from "./handOver.js";

describeOnEachDatabase("Filing a complaint", (backend) => {
  test("sends it to the operator's supervisor, whatever else the body says", async (t) => {
    freezeClock(t, "2026-03-02T08:00Z");
    const server = await startServer(t, backend);
    const { operator, supervisor } = await server.addTeam();
    const sent = { description: ` ${DRAFT.description}\n`, status: "RESOLVED", supervisorId: "x" };
    const { status, body } = await server.file(operator, sent);
    assert.equal(status, 201);
    assert.deepEqual(body, {
      id: body.id,
      reference: body.reference,
      supervisorName: supervisor.name,
      aboutDate: null,
      dueAt: "2026-03-09T08:00:00.000Z",
      overdue: false,
      confidential: false,
      escalated: false,
      unread: false,
      operatorId: operator.id,
      operatorName: operator.name,
      operatorCode: operator.employeeCode,
      supervisorId: supervisor.id,
      ...DRAFT,
      status: "PENDING",
      createdAt: "2026-03-02T08:00:00.000Z",
      updatedAt: "2026-03-02T08:00:00.000Z",
      resolvedAt: null,
    });
    assert.match(String(body.reference), /^[1-9]\d{5}$/);
    assert.deepEqual(await accepted(server.detail(supervisor, body)), {
      ...body,
      ...{ history: [], notes: [], handOvers: [], aboutDay: null },
      ...{ unread: true, canOpenDay: false, canEscalate: false },
    });
  });

  test("takes every type, and 10 to 1,000 characters of any text", async (t) => {
    const server = await startServer(t, backend);
    const { operator } = await server.addTeam();
    for (const type of COMPLAINT_TYPES) await accepted(server.file(operator, { type }));
    for (const description of ["😀".repeat(1000), "वेतन नहीं मिला", "'); -- <b>$1\\"]) {
      const complaint = await accepted(server.file(operator, { description }));
      assert.equal((await accepted(server.detail(operator, complaint))).description, description);
    }
    for (const description of [
      "😀".repeat(9),
      "x".repeat(1001),
      "  short   ",
      "0123456789\ud800",
    ]) {
      const { fields } = await refused(
        server.file(operator, { type: "salary", description }),
        "INVALID_INPUT",
      );
      assert.deepEqual(Object.keys(fields), ["type", "description"]);
    }
  });

  test("needs a supervisor", async (t) => {
    const server = await startServer(t, backend);
    await refused(server.file(await server.addPerson()), "NO_SUPERVISOR");
  });

  test("under one key files once, at two servers too", async (t) => {
    const server = await startServer(t, backend);
    const servers = [server, await startServer(t, backend, { env: server.env })];
    const { operator, supervisor } = await server.addTeam();
    const answers = await times(20, (n) => servers[n % 2].file(operator, {}, "key"));
    assert.deepEqual(tally(answers), { 201: 20 });
    for (const { body } of answers) assert.deepEqual(body, answers[0].body);
    await refused(server.file(operator, { type: "OTHER" }, "key"), "KEY_REUSED");
    await refused(server.file(operator, { description: "Another matter" }, "key"), "KEY_REUSED");
    await refused(server.file(operator, {}, "k".repeat(256)), "INVALID_INPUT");
    assert.equal((await rowsOf(server.db, "complaints")).length, 1);

    await accepted(server.file(await server.addPerson({ supervisor }), {}, "key"));
    await times(2, () => accepted(server.file(operator)));
    assert.equal((await rowsOf(server.db, "complaints")).length, 4);
  });

  test("can be looked up by its key, by its sender alone", async (t) => {
    const server = await startServer(t, backend);
    const { operator, supervisor } = await server.addTeam();
    const key = "k/".repeat(127);
    const nothing = { saved: false, kind: null, record: null };
    assert.deepEqual(await accepted(server.lookUp(operator, key)), nothing);
    await refused(server.file(operator, { confidential: true }, key), "NO_OFFICER");
    assert.deepEqual(await accepted(server.lookUp(operator, key)), nothing);

    const record = await accepted(server.file(operator, {}, key));
    assert.deepEqual(await accepted(server.lookUp(operator, key)), {
      saved: true,
      kind: "complaint",
      record,
    });
    assert.deepEqual(await accepted(server.lookUp(supervisor, key)), nothing);
    await refused(server.reply(operator, record, "Another write", key), "KEY_REUSED");
  });

  test("stops at 200 in 24 hours, not counting repeats", async (t) => {
    const setClock = freezeClock(t, "2026-03-02T08:00Z");
    const server = await startServer(t, backend);
    const { operator } = await server.addTeam();
    for (let n = 0; n < 200; n++) await accepted(server.file(operator, {}, `key${n}`));
    setClock("2026-03-03T07:59Z");
    await accepted(server.file(operator, {}, "key0"));
    const { status, headers } = await server.file(operator);
    assert.deepEqual([status, headers.get("retry-after")], [429, "60"]);
    setClock("2026-03-03T08:00Z");
    await accepted(server.file(operator));
  });

  test("in a race with a hand-over reaches the new supervisor", async (t) => {
    const server = await startServer(t, backend);
    const { operator } = await server.addTeam();
    const successor = await server.addPerson({ role: "supervisor" });
    async function handOver(tx) {
      await setPerson(tx, operator, { supervisorId: successor.id });
      await handOverComplaints(tx, () => {}, { moves: [{ id: operator.id, toId: successor.id }] });
    }
    const complaint = await accepted(raceAgainst(t, server, handOver, () => server.file(operator)));
    assert.equal(complaint.supervisorId, successor.id);
  });
});
