import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { STATUSES } from "#rules";
import { accepted, refused, tally, times } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { raceAgainst } from "../testing/races.js";
import { freezeClock, startServer } from "../testing/server.js";
import { toDetail } from "./answers.js";
import { handOverComplaints } from "./handOver.js";
import { findComplaint } from "./records.js";

const RESOLVE = { status: "RESOLVED", remark: "Paid" };

describeOnEachDatabase("A status change", (backend) => {
  async function start(t) {
    const setClock = freezeClock(t, "2026-03-02T08:00Z");
    const server = await startServer(t, backend);
    const { operator, supervisor } = await server.addTeam();
    const complaint = await accepted(server.file(operator));
    const update = (body, target = complaint) => server.setStatus(supervisor, target, body);
    return { server, setClock, operator, supervisor, complaint, update };
  }

  test("is allowed for exactly 16 of the 25 pairs", async (t) => {
    const { server, operator, supervisor, update } = await start(t);
    let allowed = 0;
    for (const from of STATUSES) {
      for (const to of STATUSES) {
        const complaint = await accepted(server.file(operator));
        if (from !== "PENDING") await accepted(update({ status: from, remark: "x" }, complaint));
        const before = await accepted(server.detail(supervisor, complaint));
        const request = update({ status: to, remark: "x" }, complaint);
        if (from === to || from === "RESOLVED") {
          assert.deepEqual((await refused(request, "STATUS_CONFLICT")).complaint, before);
          assert.deepEqual(await accepted(server.detail(supervisor, complaint)), before);
        } else {
          const after = await accepted(request);
          const change = after.history.at(-1);
          assert.deepEqual([after.status, change.from, change.to], [to, from, to]);
          assert.equal(after.resolvedAt, to === "RESOLVED" ? change.at : null);
          assert.ok(after.updatedAt > before.updatedAt);
          allowed++;
        }
      }
    }
    assert.equal(allowed, 16);
  });

  test("shows the operator who changed what, oldest first", async (t) => {
    const { server, setClock, operator, supervisor, complaint, update } = await start(t);
    setClock("2026-03-02T09:00Z");
    await accepted(update({ status: "ACKNOWLEDGED", remark: "  " }));
    setClock("2026-03-02T10:00Z");
    const resolved = await accepted(update({ status: "RESOLVED", remark: " Paid " }));
    const by = { complaintId: complaint.id, byUserId: supervisor.id, byName: supervisor.name };
    const expected = [
      { ...by, from: "PENDING", to: "ACKNOWLEDGED", remark: null, at: "2026-03-02T09:00:00.000Z" },
      {
        ...by,
        from: "ACKNOWLEDGED",
        to: "RESOLVED",
        remark: "Paid",
        at: "2026-03-02T10:00:00.000Z",
      },
    ];
    assert.deepEqual(
      resolved.history,
      expected.map((change, n) => ({ ...change, id: resolved.history[n].id })),
    );
    assert.deepEqual(await accepted(server.detail(operator, complaint)), resolved);
  });

  test("to Resolved needs a remark of at most 500 characters", async (t) => {
    const { update } = await start(t);
    for (const remark of [undefined, null, " \n", "x".repeat(501), 7]) {
      const { fields } = await refused(update({ status: "RESOLVED", remark }), "INVALID_INPUT");
      assert.deepEqual(Object.keys(fields), ["remark"]);
    }
    await accepted(update({ status: "RESOLVED", remark: "😀".repeat(500) }));
  });

  test("from a stale screen is refused with what changed", async (t) => {
    const { update } = await start(t);
    const current = await accepted(update({ status: "IN_PROGRESS", expectedStatus: "PENDING" }));
    const conflict = await refused(
      update({ ...RESOLVE, expectedStatus: "PENDING" }),
      "STATUS_CONFLICT",
    );
    assert.deepEqual(conflict.complaint, current);
  });

  test("is refused if anything happened since, even a move there and back", async (t) => {
    const { server, operator, update } = await start(t);
    const shown = await accepted(update({ status: "IN_PROGRESS" }));
    await accepted(update({ status: "WAITING_MGMT" }));
    const back = await accepted(update({ status: "IN_PROGRESS", remark: "Keep open" }));
    const from = ({ status, updatedAt }) => ({
      ...RESOLVE,
      expectedStatus: status,
      expectedUpdatedAt: updatedAt,
    });
    await refused(update(from(shown)), "STATUS_CONFLICT");
    const replied = await accepted(server.reply(operator, back, "One more thing"));
    await refused(update(from(back)), "STATUS_CONFLICT");
    await accepted(update(from(replied)));
  });

  test("under one key is made once", async (t) => {
    const { server, supervisor, complaint } = await start(t);
    const answers = await times(5, () =>
      accepted(server.setStatus(supervisor, complaint, RESOLVE, "key")),
    );
    for (const { history } of answers) assert.equal(history.length, 1);
    assert.deepEqual((await accepted(server.lookUp(supervisor, "key"))).record, answers[0]);
  });

  test("that commits during a read is left out of that read's timeline", async (t) => {
    const { server, operator, supervisor, complaint, update } = await start(t);
    const first = await accepted(update({ status: "IN_PROGRESS" }));
    const row = await findComplaint(server.db.read, complaint.id);
    await accepted(server.reply(operator, complaint, "Any news?"));
    await accepted(update(RESOLVE));
    assert.deepEqual(await toDetail(server.db.read, supervisor, row), first);
  });

  test("is hidden from everyone else, like the complaint itself", async (t) => {
    const { server, complaint, update } = await start(t);
    const others = await server.addTeam();
    const missing = await refused(update(RESOLVE, { id: "0".repeat(32) }), "NOT_FOUND");
    assert.deepEqual(
      await refused(server.setStatus(others.supervisor, complaint, RESOLVE), "NOT_FOUND"),
      missing,
    );
    for (const person of Object.values(others)) {
      assert.deepEqual(await refused(server.detail(person, complaint), "NOT_FOUND"), missing);
      assert.deepEqual((await accepted(server.list(person))).items, []);
    }
  });

  test("racing others at two servers leaves an unbroken history", async (t) => {
    const { server, supervisor, complaint } = await start(t);
    const servers = [server, await startServer(t, backend, { env: server.env })];
    const race = (bodyOf) =>
      times(30, (n) => servers[n % 2].setStatus(supervisor, complaint, bodyOf(n)));
    const guarded = await race((n) => ({
      status: STATUSES[1 + (n % 3)],
      expectedStatus: "PENDING",
    }));
    assert.deepEqual(tally(guarded), { 200: 1, 409: 29 });
    const free = await race((n) => (n > 25 ? RESOLVE : { status: STATUSES[n % 4] }));

    const { history, status } = await accepted(server.detail(supervisor, complaint));
    assert.equal(history.length, 1 + tally(free)[200]);
    assert.deepEqual(
      [...history.map(({ from }) => from), status],
      ["PENDING", ...history.map(({ to }) => to)],
    );
    assert.equal(
      history.findIndex(({ to }) => to === "RESOLVED"),
      history.length - 1,
    );
  });

  test("commits with its history or not at all", async (t) => {
    const { server, supervisor, update } = await start(t);
    await server.db.reshape((tx) => sql`DROP TABLE "statusChanges"`.execute(tx));
    await refused(update(RESOLVE), "INTERNAL");
    assert.equal((await accepted(server.list(supervisor))).items[0].status, "PENDING");
  });

  test("loses a race with a hand-over, which leaves resolved complaints behind", async (t) => {
    const { server, operator, supervisor, complaint, update } = await start(t);
    const resolved = await accepted(update(RESOLVE, await accepted(server.file(operator))));
    const successor = await server.addPerson({ role: "supervisor" });
    const successions = [{ fromId: supervisor.id, toId: successor.id }];
    const handOver = (tx) => handOverComplaints(tx, () => {}, { successions });

    await refused(
      raceAgainst(t, server, handOver, () => update(RESOLVE)),
      "NOT_FOUND",
    );
    assert.ok(
      (await accepted(server.detail(successor, complaint))).updatedAt > complaint.updatedAt,
    );
    assert.deepEqual(await accepted(server.detail(supervisor, resolved)), resolved);
  });
});
