import assert from "node:assert/strict";
import { accepted } from "../../testing/client.js";
import { findSite, setSite } from "../../testing/people.js";
import { freezeClock, startServer } from "../../testing/server.js";
import { instantAt } from "../../time.js";
import { closeEarly, planClosing, reopenSite } from "../closing.js";

/** Asserts that `actual` has these values, whatever else it has. */
export const assertHas = (actual, expected) => assert.deepEqual(actual, { ...actual, ...expected });

/** A day of January 2027, whose 1st is a Friday. */
export const january = (day) => `2027-01-${String(day).padStart(2, "0")}`;

const unlogged = () => {};

/**
 * A server with one site, a supervisor and an `operator`. A time is such as "13 18:30" or
 * "13 17:15:40": a day of January 2027, or a whole date, on the clock that the site began with.
 */
export async function startWorkplace(t, backend, firstTime, { site, ...posting } = {}) {
  const hours = { timeZone: "Asia/Kolkata", ...site };
  function iso(time) {
    const [day, clock] = time.split(" ");
    const minute = instantAt(
      day.length > 2 ? day : january(day),
      clock.slice(0, 5),
      hours.timeZone,
    );
    return new Date(minute + Number(clock.slice(6)) * 1000).toISOString();
  }
  const setClock = freezeClock(t, iso(firstTime));
  const server = await startServer(t, backend);
  await setSite(server.db, hours);
  const supervisor = await server.addPerson({ role: "supervisor" });
  const addOperator = (details) => server.addPerson({ supervisor, ...details });
  const operator = await addOperator(posting);

  const at = (time) => setClock(iso(time));
  const punchAt =
    (kind) =>
    (time, person = operator, changes = {}) => {
      at(time);
      return accepted(server[kind](person, changes));
    };
  const onSite = (action) => () => server.db.write(async (tx) => action(tx, await findSite(tx)));
  return {
    server,
    supervisor,
    operator,
    addOperator,
    iso,
    at,
    checkIn: punchAt("checkIn"),
    checkOut: punchAt("checkOut"),
    expectToday: async (expected, person = operator) =>
      assertHas(await accepted(server.today(person)), expected),
    expectDay: async (day, expected, person = operator) =>
      assertHas(await accepted(server.day(person, january(day))), expected),
    closeSite: onSite(async (tx, site) => {
      const plan = await planClosing(tx, site);
      await closeEarly(tx, site, plan, unlogged);
      return plan.dates;
    }),
    reopenSite: onSite(async (tx, site) => (await reopenSite(tx, site, unlogged)).dates),
  };
}
