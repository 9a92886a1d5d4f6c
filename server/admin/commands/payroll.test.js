import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { accepted, refused } from "../../testing/client.js";
import { leave, REVOKE } from "../../testing/corrections.js";
import { describeOnEachDatabase, sqliteBackend } from "../../testing/databases.js";
import { setHoliday } from "../../testing/people.js";
import { freezeClock, rowsOf, startServer } from "../../testing/server.js";
import { commandLine, readCsv } from "../testing/oag.js";

const DATE = "2024-02-05";
const WORKED = {
  date: DATE,
  kind: "WORKED",
  periods: [{ from: `${DATE}T09:00`, to: "2024-02-06T01:00" }],
  reason: "Phone\noff\u001B[2J",
};

/** E1 checked in late on a Monday of February 2024, and never checked out. */
async function startUnsettled(t, backend) {
  const setClock = freezeClock(t, `${DATE}T09:00Z`);
  const api = await startServer(t, backend);
  const supervisor = await api.addPerson({ employeeCode: "S1", role: "supervisor" });
  const posting = { shift: "08:00-17:00", weeklyOff: ["Sun"], joined: "2024-02-02" };
  const operator = await api.addPerson({ employeeCode: "E1", name: "One", supervisor, ...posting });
  await accepted(api.checkIn(operator));
  setClock("2024-03-03T09:00Z");
  return { api, supervisor, operator, oag: commandLine(t, api.env) };
}

test("the administrator decides in a supervisor's place, and is named for it", async (t) => {
  const { api, operator, oag } = await startUnsettled(t, sqliteBackend);
  const times = await accepted(api.correct(operator, WORKED));
  const days = await accepted(api.correct(operator, leave("2024-02-07", "2024-02-08")));
  const [table, json] = await Promise.all([
    oag.succeeds("correction list"),
    oag.succeeds("correction list --json"),
    oag.fails(`correction decide ${days.id} declined`, /--remark: Remark is required/),
    oag.fails(`correction decide ${days.id} revoked --remark No`, /approved or declined/),
    oag.fails("correction decide 7 approved", /no correction "7"/),
    oag.fails("month lock 2024-02 --allow-unsettled", new RegExp(`Pending.*\n.*E1.*${times.id}`)),
    oag.fails("month unlock February", /not a month/),
  ]);
  assert.deepEqual(JSON.parse(json.out), [times, days]);
  assert.deepEqual(table.out.replace(/ {2,}/g, "|").split("\n").slice(1), [
    `${times.id}|E1|One|S1|2024-02-05|worked 09:00 to 2024-02-06 01:00|Phone off [2J`,
    `${days.id}|E1|One|S1|2024-02-07|leave to 2024-02-08|Wedding`,
    "",
  ]);

  await oag.succeeds(`correction decide ${times.id} approved`);
  await oag.succeeds(`correction decide ${days.id} declined --remark Busy`);
  const [daily] = await Promise.all([
    oag.succeeds("export timesheet --month 2024-02 --daily"),
    oag.fails(`correction decide ${times.id} approved`, /already approved/),
  ]);
  const { correctedBy, minutesWorked } = readCsv(daily.out)[4];
  assert.deepEqual([correctedBy, minutesWorked], ["Administrator", "960"]);
  const { items } = await accepted(api.corrections(operator));
  assert.deepEqual(
    items.map(({ history: [, step] }) => [step.status, step.byUserId, step.byName, step.remark]),
    [
      ["DECLINED", null, null, "Busy"],
      ["APPROVED", null, null, null],
    ],
  );
  const logged = await rowsOf(api.db, "changeLog");
  assert.deepEqual(
    logged.map(({ command, subject, to }) => `${command} ${subject} ${to}`),
    ["correction decide E1 APPROVED", "correction decide E1 DECLINED"],
  );
});

describeOnEachDatabase("oag month lock", (backend) => {
  test("a locked month exports the same figures whatever is tried afterwards", async (t) => {
    const { api, supervisor, operator, oag } = await startUnsettled(t, backend);
    await setHoliday(api.db, "2024-02-14");
    await api.addPerson({ employeeCode: "E2", joined: "2024-02-20" });
    await api.addPerson({ employeeCode: "E3", lastDay: "2024-02-10", active: 0 });
    const enter = (body) => api.correct(supervisor, { ...body, userId: operator.id });
    const days = await accepted(enter(leave("2024-02-28", "2024-03-01")));
    await oag.fails("month lock 2024-02", /Unsettled days.*\n {2}2024-02-05 {2}E1/);
    assert.equal(
      (await oag.succeeds("month lock 2024-02 --allow-unsettled")).out,
      "Locked 2024-02.\n",
    );
    const exported = async () =>
      (await oag.succeeds("export timesheet --month 2024-02 --daily")).out;
    const before = await exported();

    await refused(api.correct(operator, WORKED), "MONTH_LOCKED");
    await refused(enter(WORKED), "MONTH_LOCKED");
    await refused(api.decide(supervisor, days, REVOKE), "MONTH_LOCKED");
    await refused(api.checkOut(operator, { date: DATE }), "WRONG_STATE");
    writeFileSync(path.join(oag.cwd, "shifts.csv"), "employeeCode,shift\nE1,09:00-13:00\n");
    const newcomer = "user add --code E4 --name Four --role operator --department A --site Plant";
    const recounts = [
      "user update E1 --weekly-off Mon --grace 60 --from 2024-02-29",
      "user update E1 --site Dock --from 2024-01-01",
      "user update E2 --joined 2024-02-01",
      "user import shifts.csv --from 2024-02-01",
      "user disable E2 --last-day 2024-02-28",
      `${newcomer} --joined 2024-02-29`,
      "holiday add 2024-02-05 Festival",
      "holiday remove 2024-02-14",
    ];
    await Promise.all(recounts.map((line) => oag.fails(line, /locked/)));
    const laterChanges = [
      "user update E1 --site Dock --department Crane --shift none --weekly-off Mon --from 2024-03-01",
      "user update E2 --role none",
      "user enable E3",
      newcomer,
      "site set Plant --time-zone Asia/Tokyo --closes-at 07:00 --at 1,1",
      "photos remove --before 2024-03-01",
    ];
    for (const line of laterChanges) await oag.succeeds(line);
    assert.equal(await exported(), before);

    assert.equal((await oag.succeeds("month unlock 2024-02")).out, "Unlocked 2024-02.\n");
    await accepted(enter(WORKED));
    assert.notEqual(await exported(), before);
  });
});
