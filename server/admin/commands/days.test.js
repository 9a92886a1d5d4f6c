import assert from "node:assert/strict";
import { test } from "node:test";
import { accepted, refused } from "../../testing/client.js";
import { sqliteBackend } from "../../testing/databases.js";
import { NOON_ZONE } from "../../testing/noonZone.js";
import { setSite } from "../../testing/people.js";
import { rowsOf, startServer } from "../../testing/server.js";
import { commandLine } from "../testing/oag.js";

async function start(t) {
  const server = await startServer(t, sqliteBackend);
  await setSite(server.db, { timeZone: NOON_ZONE });
  const [operator] = [await server.addPerson(), await server.addPerson()];
  const { date } = await accepted(server.checkIn(operator));
  return { server, operator, date, oag: commandLine(t, server.env) };
}

test("day close says what it is about to close, and both commands are logged", async (t) => {
  const { server, operator, date, oag } = await start(t);
  const plan = `${date} at Plant, for 2 people (1 still checked in).\n`;
  const outputOf = async (command) => (await oag.succeeds(`day ${command} --site plant`)).out;
  assert.equal(await outputOf("close --dry-run"), `Would close ${plan}`);
  assert.equal(await outputOf("reopen"), `${date} at Plant was already open.\n`);

  const { out, err } = await oag.succeeds("day close --site plant");
  assert.deepEqual([err, out], [`Closing ${plan}`, `${date} at Plant is now closed.\n`]);
  await refused(server.checkOut(operator), "WRONG_STATE");
  assert.equal(await outputOf("close"), `${date} at Plant was already closed.\n`);
  assert.equal(await outputOf("reopen"), `${date} at Plant is now open.\n`);
  await accepted(server.checkOut(operator));
  assert.deepEqual(
    (await rowsOf(server.db, "changeLog")).map(({ command, field, to }) => [command, field, to]),
    [
      ["day close", `day ${date}`, "closed"],
      ["day reopen", `day ${date}`, "open"],
    ],
  );
});

test("day reopen does not call a day open that refuses someone's punches", async (t) => {
  const { server, operator, oag } = await start(t);
  // As if the site's closing time had been moved later after this day had passed it.
  await server.db.write((tx) =>
    tx.updateTable("attendanceDays").set({ closesAt: Date.now() }).execute(),
  );
  const cause = /past its closing time for 1 person, and cannot be reopened/;
  await oag.fails("day reopen --site Plant", cause);
  await oag.succeeds("day close --site Plant");
  assert.match((await oag.succeeds("day reopen --site Plant")).err, cause);
  await refused(server.checkOut(operator), "WRONG_STATE");
});
