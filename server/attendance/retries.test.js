import assert from "node:assert/strict";
import { test } from "node:test";
import { accepted, refused, tally, times } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { makePhoto } from "../testing/photo.js";
import { rowsOf } from "../testing/server.js";
import { assertHas, january, startWorkplace } from "./testing/workplace.js";

describeOnEachDatabase("A punch that is late or sent again", (backend) => {
  const start = (t, time, closingTime = "09:00") =>
    startWorkplace(t, backend, time, { site: { closingTime } });
  const date = january(13);

  test("after the closing is told that it was recorded, and takes no second day", async (t) => {
    const { server, operator, at, checkIn } = await start(t, "14 08:59");
    const first = await checkIn("14 08:59", operator, { date });
    at("14 09:01");
    const answer = await refused(server.checkIn(operator, { date }), "WRONG_STATE");
    assert.match(answer.message, /^Already recorded/);
    assertHas(answer.askedDay, { date, state: "CLOSED", checkIn: first.checkIn });
    assertHas(answer.day, { date: january(14), state: "NOT_STARTED" });
    assert.equal((await rowsOf(server.db, "photos")).length, 1);
  });

  test("is told that its day closed first, whether or not it names the date", async (t) => {
    const { server, operator, at, checkIn } = await start(t, "13 22:00");
    await checkIn("13 22:00");
    at("14 09:00");
    for (const changes of [{ date }, {}]) {
      const answer = await refused(server.checkOut(operator, changes), "WRONG_STATE");
      assert.match(answer.message, /closed before this check-out/);
      assert.equal(answer.askedDay?.date, changes.date);
    }
    at("15 09:00");
    const { message } = await refused(server.checkOut(operator), "WRONG_STATE");
    assert.equal(message, "You have not checked in yet");
  });

  test("is told the same while its closed day is still the current one", async (t) => {
    const { server, operator, at, checkIn } = await start(t, "13 17:59", "18:00");
    await checkIn("13 17:59");
    at("13 18:01");
    const messageOf = async (request) => (await refused(request, "WRONG_STATE")).message;
    assert.match(await messageOf(server.checkIn(operator, { date })), /^Already recorded/);
    assert.match(await messageOf(server.checkOut(operator, { date })), /closed before this/);
    assert.equal(await messageOf(server.checkOut(operator)), "Attendance closed for today");
  });

  test("for any other date is told that nothing was recorded", async (t) => {
    const { server, operator } = await start(t, "14 10:00");
    for (const [asked, state, message] of [
      [date, "CLOSED", /has closed, and this was not recorded/],
      ["1000-01-01", "CLOSED", /has closed/],
      [january(15), "NOT_STARTED", /workday has changed/],
      ["8999-12-31", "NOT_STARTED", /workday has changed/],
    ]) {
      const answer = await refused(server.checkIn(operator, { date: asked }), "WRONG_STATE");
      assert.match(answer.message, message);
      assertHas(answer.askedDay, { date: asked, state, checkIn: null });
    }
    assert.deepEqual(await rowsOf(server.db, "punches"), []);
  });

  test("under its key is saved once, and found later", async (t) => {
    const { server, operator, addOperator, at } = await start(t, "13 10:00");
    assertHas(await accepted(server.lookUp(operator, "k")), { saved: false });
    const answers = await times(8, () => server.checkIn(operator, { date }, "k"));
    assert.deepEqual(tally(answers), { 200: 8 });
    const { checkIn } = answers[0].body;

    at("25 10:00");
    const repeat = await accepted(server.checkIn(operator, { date }, "k"));
    assertHas(repeat, { date, state: "CLOSED", checkIn });
    const found = { saved: true, kind: "punch", record: repeat };
    assert.deepEqual(await accepted(server.lookUp(operator, "k")), found);

    const photo = (await makePhoto({ width: 8, height: 8 })).toString("base64");
    await refused(server.checkIn(operator, { date, photo }, "k"), "KEY_REUSED");
    await refused(server.checkOut(operator, { date }, "k"), "KEY_REUSED");
    assert.equal((await rowsOf(server.db, "photos")).length, 1);
    assertHas(await accepted(server.lookUp(await addOperator(), "k")), { saved: false });
  });

  test("with a bad key and a bad body is refused plainly", async (t) => {
    const { server, operator } = await start(t, "13 10:00");
    const key = "k".repeat(256);
    await refused(server.checkIn(operator, {}, key), "INVALID_INPUT");
    await refused(server.checkIn(operator, { photo: 7 }, key), "INVALID_INPUT");
  });

  test("puts an approved correction of that day back to pending", async (t) => {
    const place = await start(t, "13 12:00", "23:59");
    const { server, supervisor, operator } = place;
    const periods = [{ from: `${date}T08:00`, to: `${date}T11:00` }];
    const entry = { userId: operator.id, date, kind: "WORKED", periods, reason: "No signal" };
    await accepted(server.correct(supervisor, entry));
    await place.expectDay(13, { mark: "PRESENT", pendingCorrection: false });
    await place.checkIn("13 12:00");
    await place.expectDay(13, { mark: "AT_WORK", pendingCorrection: true });
  });
});
