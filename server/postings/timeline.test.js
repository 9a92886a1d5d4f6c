import assert from "node:assert/strict";
import { test } from "node:test";
import { describeOnEachDatabase } from "../testing/databases.js";
import { setEmployment, setPosting } from "../testing/people.js";
import { startServer } from "../testing/server.js";
import { findPostedAt, readTimeline, readTimelines } from "./timeline.js";

const MARCH = { from: "2027-03-01", to: "2027-03-31" };
const march = (day) => `2027-03-${String(day).padStart(2, "0")}`;

describeOnEachDatabase("a timeline", (backend) => {
  test("holds each field from its date until its own next change", async (t) => {
    const { db, addTeam } = await startServer(t, backend);
    const { operator, supervisor } = await addTeam();
    await setPosting(db, operator, march(20), { shift: "22:00-06:00", weeklyOff: [] });
    await setPosting(db, operator, march(10), { shift: "08:00-17:00", site: "Dock" });
    await setPosting(db, operator, march(15), { weeklyOff: ["Sat", "Sun"] });

    for (const timeline of [
      await readTimeline(db.read, operator.id, MARCH),
      (await readTimelines(db.read, [operator.id, supervisor.id], MARCH)).get(operator.id),
    ]) {
      const postings = [9, 10, 19, 20].map((day) => timeline.postingOn(march(day)));
      assert.deepEqual(
        postings.map(({ site, shift, weeklyOff }) => [site.name, shift, weeklyOff]),
        [
          ["Plant", null, null],
          ["Dock", "08:00-17:00", null],
          ["Dock", "08:00-17:00", ["Sat", "Sun"]],
          ["Dock", "22:00-06:00", []],
        ],
      );
      assert.throws(() => timeline.postingOn("2027-04-01"), /not read for 2027-04-01/);
    }
    const late = { from: march(10), to: march(31) };
    assert.deepEqual(await findPostedAt(db.read, operator.siteId, late), [supervisor.id]);
  });

  test("counts only the dates of a spell that were spent as an operator", async (t) => {
    const { db, addPerson } = await startServer(t, backend);
    const person = await addPerson();
    await setEmployment(db, person, { joined: march(3), lastDay: march(5) }, { joined: march(9) });
    await setPosting(db, person, march(11), { isOperator: 0 });
    const timeline = await readTimeline(db.read, person.id, MARCH);
    const days = Array.from({ length: 31 }, (_, index) => index + 1);
    assert.deepEqual(
      days.filter((day) => timeline.employedOn(march(day))),
      [3, 4, 5, 9, 10],
    );
  });
});
