import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { removeOldPhotos } from "../../attendance/retention.js";
import { january, startWorkplace } from "../../attendance/testing/workplace.js";
import { accepted, refused, times } from "../../testing/client.js";
import { describeOnEachDatabase, sqliteBackend } from "../../testing/databases.js";
import { makePhoto } from "../../testing/photo.js";
import { rowsOf } from "../../testing/server.js";
import { commandLine } from "../testing/oag.js";

const BEFORE = `photos remove --before ${january(13)}`;

describeOnEachDatabase("photos remove", (backend) => {
  test("keeps the punches, and spares later days, other people and open questions", async (t) => {
    const place = await startWorkplace(t, backend, "9 08:00");
    const { server, supervisor, operator } = place;
    const oag = commandLine(t, server.env);
    const other = await place.addOperator();
    const othersPhoto = (await place.checkIn("9 08:00", other)).checkIn.photoRef;
    const days = {};
    for (const day of [9, 10, 11, 12, 13]) {
      await place.checkIn(`${day} 08:00`);
      days[day] = await place.checkOut(`${day} 17:00`);
    }
    const { checkIn, checkOut } = days[9];
    await accepted(server.photo(operator, checkIn.photoRef, { size: "small" }));
    const request = { date: january(10), kind: "NOT_WORKED", reason: "Not me" };
    await accepted(server.correct(operator, request));
    await accepted(server.file(operator, { aboutDate: january(11) }));
    const settled = await accepted(server.file(operator, { aboutDate: january(12) }));
    await accepted(server.setStatus(supervisor, settled, { status: "RESOLVED", remark: "Paid" }));

    assert.match((await oag.succeeds(`${BEFORE} --dry-run`)).out, /^Would remove 5 photos/);
    assert.equal((await rowsOf(server.db, "photos")).length, 11);
    const { out } = await oag.succeeds(`${BEFORE} --code ${operator.employeeCode}`);
    assert.match(out, /^Removed 4 photos.*\nSpared 4 photos/);

    for (const query of [{}, { size: "small" }]) {
      await refused(server.photo(supervisor, checkIn.photoRef, query), "PHOTO_REMOVED");
      await refused(server.photo(other, checkIn.photoRef, query), "NOT_FOUND");
    }
    assert.deepEqual(await rowsOf(server.db, "smallPhotos"), []);
    await place.expectDay(9, { mark: "PRESENT", checkIn, checkOut });
    const earlierPhoto = { photoRef: days[10].checkIn.photoRef, date: january(10) };
    await place.expectDay(13, { earlierPhoto });
    await accepted(server.photo(other, othersPhoto));

    assert.match((await oag.succeeds(BEFORE)).out, /^Removed 1 photo /);
    assert.deepEqual(
      (await rowsOf(server.db, "changeLog")).map(({ subject }) => subject),
      [operator.employeeCode, "everyone"],
    );
  });
});

test("photos remove refuses a bad date or person", async (t) => {
  const { server } = await startWorkplace(t, sqliteBackend, "9 08:00");
  const oag = commandLine(t, server.env);
  await oag.fails("photos remove --before 13/01/2027", /--before must be a date/);
  await oag.fails(`${BEFORE} --code nobody`, /Nobody has the employee ID/);
});

test("punches go on between batches, and new photos reuse the space", async (t) => {
  const place = await startWorkplace(t, sqliteBackend, "12 08:00");
  const { server } = place;
  const photo = (await makePhoto()).toString("base64");
  const people = await times(130, () => place.addOperator());
  const checkIn = (person) => accepted(server.checkIn(person, { photo }));
  const pageCount = async () =>
    (await sql`PRAGMA page_count`.execute(server.db.read)).rows[0].page_count;
  await Promise.all(people.map(checkIn));
  const filled = await pageCount();

  place.at("13 08:00");
  const removedSoFar = [];
  const job = { before: january(13), readSpared: () => () => false };
  for await (const { removed } of removeOldPhotos(server.db, job)) {
    removedSoFar.push(removed);
    await checkIn(people.pop());
  }
  assert.deepEqual(removedSoFar, [100, 130]);
  await Promise.all(people.map(checkIn));
  assert.ok((await pageCount()) < filled * 1.02);
});
