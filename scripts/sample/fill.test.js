import assert from "node:assert/strict";
import process from "node:process";
import { test } from "node:test";
import { accepted } from "../../server/testing/client.js";
import { sqliteBackend } from "../../server/testing/databases.js";
import { freezeClock, startServer } from "../../server/testing/server.js";
import { scratchFolder } from "../testing/scratch.js";
import { fillWithSample } from "./fill.js";

for (const [zone, now] of [
  ["Asia/Kolkata", "2027-01-27T05:30Z"],
  ["America/New_York", "2027-03-28T04:10Z"],
]) {
  test(`the sample shows each screen in use at ${now} in ${zone}`, async (t) => {
    process.env.TZ = zone;
    freezeClock(t, now);
    const folder = scratchFolder();
    const password = await fillWithSample(folder);
    const server = await startServer(t, sqliteBackend, { env: { DATA_DIR: folder } });
    const [operator, supervisor, officer] = await Promise.all(
      ["OP001", "SUP001", "SUP002"].map((employeeCode) =>
        accepted(server.signIn({ employeeCode }, password)),
      ),
    );
    const { days } = await accepted(server.month(operator));
    for (const mark of ["PRESENT", "ABSENT", "UNSETTLED", "OFF", "HOLIDAY"]) {
      assert.ok(
        days.some((day) => day.mark === mark),
        mark,
      );
    }
    assert.equal((await accepted(server.team(supervisor))).items.length, 12);
    assert.deepEqual(await accepted(server.inbox(supervisor)), {
      unreadComplaints: 4,
      overdueComplaints: 1,
      pendingCorrections: 3,
    });
    assert.equal((await accepted(server.list(officer))).items[0].confidential, true);
    assert.equal((await accepted(server.today(operator))).state, "NOT_STARTED");
  });
}
