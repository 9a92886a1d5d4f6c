import assert from "node:assert/strict";
import { test } from "node:test";
import { accepted, refused, times } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { setSite } from "../testing/people.js";
import { freezeClock, startServer } from "../testing/server.js";

const RESOLVE = { status: "RESOLVED", remark: "Paid" };

describeOnEachDatabase("A complaint's conversation", (backend) => {
  async function start(t, draft) {
    const setClock = freezeClock(t, "2026-03-02T08:00Z");
    const server = await startServer(t, backend);
    const { operator, supervisor } = await server.addTeam();
    const complaint = await accepted(server.file(operator, draft));
    return { server, setClock, operator, supervisor, complaint };
  }

  test("takes notes from both sides, without a change of status, until it is resolved", async (t) => {
    const { server, operator, supervisor, complaint } = await start(t);
    assert.equal((await server.reply(supervisor, complaint, " Which date? ")).status, 201);
    await times(2, () => accepted(server.reply(operator, complaint, "The 1st", "key")));
    const { notes, status } = await accepted(server.detail(operator, complaint));
    assert.deepEqual(
      [status, ...notes.map(({ byName, text }) => [byName, text])],
      ["PENDING", [supervisor.name, "Which date?"], [operator.name, "The 1st"]],
    );
    for (const text of ["", "\u200b", "x".repeat(501)]) {
      await refused(server.reply(operator, complaint, text), "INVALID_INPUT");
    }
    await accepted(server.setStatus(supervisor, complaint, RESOLVE));
    const conflict = await refused(server.reply(operator, complaint, "Late"), "STATUS_CONFLICT");
    assert.equal(conflict.complaint.status, "RESOLVED");
  });

  test("stops a person at 200 notes in 24 hours", async (t) => {
    const { server, operator, supervisor, complaint } = await start(t);
    for (let n = 0; n < 200; n++) await accepted(server.reply(operator, complaint, "x"));
    await refused(server.reply(operator, complaint, "x"), "TOO_MANY_ATTEMPTS");
    await accepted(server.reply(supervisor, complaint, "x"));
  });

  test("is unread from another's act until a copy that shows it is read", async (t) => {
    const { server, operator, supervisor, complaint } = await start(t);
    const unread = () =>
      Promise.all(
        [operator, supervisor].map(async (person) => {
          const { unreadComplaints } = await accepted(server.inbox(person));
          const { unread } = await accepted(server.detail(person, complaint));
          assert.equal(unreadComplaints, Number(unread));
          return unread;
        }),
      );
    assert.deepEqual(await unread(), [false, true]);
    await accepted(server.markRead(supervisor, complaint));
    const asked = await accepted(server.reply(supervisor, complaint, "Which date?"));
    assert.deepEqual(await unread(), [true, false]);

    const moved = await accepted(server.setStatus(supervisor, complaint, RESOLVE));
    await accepted(server.markRead(operator, asked));
    assert.deepEqual(await unread(), [true, false]);
    await times(2, () => accepted(server.markRead(operator, moved)));
    assert.deepEqual(await unread(), [false, false]);
    assert.equal((await accepted(server.detail(operator, complaint))).updatedAt, moved.updatedAt);
  });

  test("shows the day in dispute as it counts now, without its photo", async (t) => {
    const date = "2026-03-02";
    const { server, setClock, operator, supervisor, complaint } = await start(t, {
      aboutDate: date,
    });
    await accepted(server.checkIn(operator));
    setClock("2026-03-02T16:00Z");
    await accepted(server.checkOut(operator));
    const read = (person, which = complaint) => accepted(server.detail(person, which));
    const { aboutDay, canOpenDay } = await read(supervisor);
    assert.deepEqual(
      [aboutDay.minutesWorked, "photoRef" in aboutDay, canOpenDay],
      [480, false, true],
    );

    const periods = [{ from: `${date}T06:00`, to: `${date}T16:00` }];
    const entry = { userId: operator.id, date, kind: "WORKED", periods, reason: "Came early" };
    await accepted(server.correct(supervisor, entry));
    assert.equal((await read(operator)).aboutDay.minutesWorked, 600);

    const officer = await server.addPerson({ role: "supervisor" });
    await setSite(server.db, { officer });
    const secret = await accepted(server.file(operator, { confidential: true, aboutDate: date }));
    const seen = await read(officer, secret);
    assert.deepEqual([seen.aboutDay.minutesWorked, seen.canOpenDay], [600, false]);
    for (const aboutDate of ["1000-01-01", "8999-12-31"]) {
      const far = await accepted(server.file(operator, { aboutDate }));
      assert.equal((await read(operator, far)).aboutDay.mark, null);
    }
  });
});
