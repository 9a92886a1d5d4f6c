import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import sharp from "sharp";
import { PHOTO_BASE64_MAX } from "#rules";
import { endSessions } from "../auth/sessions.js";
import { accepted, refused, tally, times } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { findSite, setPerson } from "../testing/people.js";
import { makePhoto } from "../testing/photo.js";
import { raceAgainst } from "../testing/races.js";
import { freezeClock, rowsOf, startServer } from "../testing/server.js";
import { closeEarly, planClosing } from "./closing.js";

const jpeg = await makePhoto();
const base64 = (bytes) => bytes.toString("base64");
const paddedTo = (length) => base64(Buffer.concat([jpeg], (length / 4) * 3));

describeOnEachDatabase("Punches", (backend) => {
  async function start(t) {
    const setClock = freezeClock(t, "2026-03-02T08:02:00Z");
    const server = await startServer(t, backend);
    return { server, setClock, operator: await server.addPerson() };
  }

  test("take a day from Not Started to Completed, on the server's clock", async (t) => {
    const { server, setClock, operator } = await start(t);
    const blank = {
      id: `${operator.id}_2026-03-02`,
      userId: operator.id,
      date: "2026-03-02",
      state: "NOT_STARTED",
      checkIn: null,
      checkOut: null,
      closedAt: null,
      closesAt: "2026-03-02T23:59:00.000Z",
      localClosesAt: "2026-03-02T23:59",
      nextDayAt: "2026-03-03T00:00:00.000Z",
      missedCheckOut: null,
      missedCheckIn: null,
      timeZone: "UTC",
      shift: null,
      boundary: null,
      now: "2026-03-02T08:02:00.000Z",
      localNow: "2026-03-02T08:02",
    };
    assert.deepEqual(await accepted(server.today(operator)), blank);

    const sent = { address: " Gate 2 ", photo: base64(jpeg), at: "2026-03-02T06:00:00Z" };
    const started = await accepted(server.checkIn(operator, sent));
    const [photo] = await rowsOf(server.db, "photos");
    const checkIn = {
      at: "2026-03-02T08:02:00.000Z",
      localAt: "2026-03-02T08:02",
      lat: 12.9716,
      lng: 77.5946,
      accuracyM: 12,
      address: "Gate 2",
      mocked: false,
      photoRef: photo.id,
      distanceM: null,
      place: null,
    };
    assert.deepEqual(started, { ...blank, state: "IN_PROGRESS", checkIn });
    assert.deepEqual(photo.jpeg, jpeg);

    setClock("2026-03-02T17:00:00Z");
    const place = { lat: 0, lng: -180, accuracyM: 0, address: null, mocked: true };
    const done = await accepted(server.checkOut(operator, place));
    const [now, localNow] = ["2026-03-02T17:00:00.000Z", "2026-03-02T17:00"];
    const { photoRef } = done.checkOut;
    const checkOut = { ...checkIn, ...place, at: now, localAt: localNow, photoRef };
    assert.deepEqual(done, { ...blank, now, localNow, state: "COMPLETED", checkIn, checkOut });
    assert.deepEqual(await accepted(server.today(operator)), done);
  });

  test("out of turn are refused with the current day, and store no photo", async (t) => {
    const { server, operator } = await start(t);
    async function refusal(request) {
      const { message, day } = await refused(request, "WRONG_STATE");
      assert.deepEqual(day, await accepted(server.today(operator)));
      return message;
    }
    assert.equal(await refusal(server.checkOut(operator)), "You have not checked in yet");
    await accepted(server.checkIn(operator));
    assert.equal(await refusal(server.checkIn(operator)), "You have already checked in");
    await accepted(server.checkOut(operator));
    assert.equal(await refusal(server.checkIn(operator)), "You have already checked out");
    assert.equal(await refusal(server.checkOut(operator)), "You have already checked out");
    assert.equal((await rowsOf(server.db, "photos")).length, 2);
  });

  test("30 at once, at two servers, have one winner and one photo", async (t) => {
    const { server, operator } = await start(t);
    const servers = [server, await startServer(t, backend, { env: server.env })];
    for (const [index, kind] of ["checkIn", "checkOut"].entries()) {
      const answers = await times(30, (n) => servers[n % 2][kind](operator, { accuracyM: n }));
      assert.deepEqual(tally(answers), { 200: 1, 409: 29 });
      const winner = answers.find(({ status }) => status === 200);
      assert.deepEqual(await accepted(server.today(operator)), winner.body);
      assert.equal((await rowsOf(server.db, "photos")).length, index + 1);
    }
  });

  test("with bad evidence name every bad field", async (t) => {
    const { server, operator } = await start(t);
    const badFields = async (changes) =>
      Object.keys(
        (await refused(server.checkIn(operator, changes), "INVALID_INPUT")).fields,
      ).sort();
    for (const changes of [
      { lat: "12.9" },
      { lat: null },
      { date: "2026-02-30" },
      { lat: 90.1, lng: -180.1 },
      { lat: 0, lng: 0 },
      { accuracyM: -1 },
      { address: "x".repeat(501) },
      { address: "a\0b", mocked: "true" },
      { lng: undefined, photo: "AAAA" },
    ]) {
      assert.deepEqual(await badFields(changes), Object.keys(changes).sort());
    }
    for (const photo of [
      undefined,
      "",
      `data:image/jpeg;base64,${base64(jpeg)}`,
      `${base64(jpeg).slice(0, 400)}!!!!${base64(jpeg).slice(400)}`,
      base64(jpeg.subarray(0, jpeg.length / 2)),
      base64(jpeg.subarray(0, -100)),
      base64(await sharp(jpeg).png().resize(20).toBuffer()),
      base64(await makePhoto({ width: 2049, height: 8 })),
      base64(await makePhoto({ width: 8, height: 2049 })),
      paddedTo(PHOTO_BASE64_MAX + 4),
    ]) {
      assert.deepEqual(await badFields({ photo }), ["photo"]);
    }
    assert.deepEqual(await rowsOf(server.db, "photos"), []);
  });

  test("at the limits are accepted", async (t) => {
    const { server } = await start(t);
    for (const changes of [
      { photo: paddedTo(PHOTO_BASE64_MAX) },
      { photo: base64(await makePhoto({ width: 2048, height: 1 })) },
      { photo: base64(await sharp(jpeg).greyscale().jpeg({ progressive: true }).toBuffer()) },
      { address: "😀".repeat(500), lat: -90, accuracyM: 1e300 },
    ]) {
      await accepted(server.checkIn(await server.addPerson(), changes));
    }
  });

  test("that fail halfway leave no photo, and tell nothing of the cause", async (t) => {
    const { server, operator } = await start(t);
    await server.db.reshape((tx) =>
      sql`ALTER TABLE punches ADD required text CHECK (required IS NOT NULL)`.execute(tx),
    );
    const { message } = await refused(server.checkIn(operator), "INTERNAL");
    assert.doesNotMatch(message, /required/);
    assert.match(server.logs.join(""), /required/);
    assert.deepEqual(await rowsOf(server.db, "photos"), []);
  });

  test("lose a race with an early closing or a change of role", async (t) => {
    const { server, operator } = await start(t);
    const other = await server.addPerson();
    const promote = (tx) =>
      setPerson(tx, other, { role: "supervisor" }).then(() => endSessions(tx, other.id));
    await refused(
      raceAgainst(t, server, promote, () => server.checkIn(other)),
      "SESSION_EXPIRED",
    );
    const close = async (tx) => {
      const site = await findSite(tx);
      await closeEarly(tx, site, await planClosing(tx, site), () => {});
    };
    await refused(
      raceAgainst(t, server, close, () => server.checkIn(operator)),
      "WRONG_STATE",
    );
    assert.deepEqual(await rowsOf(server.db, "attendanceDays"), []);
  });
});
