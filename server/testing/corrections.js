import { accepted } from "./client.js";
import { freezeClock, startServer } from "./server.js";

/** A time in January 2027, written as "13T08:00". */
export const january = (time) => `2027-01-${time}`;

/** The body of a WORKED correction of a day in January 2027. `times` are pairs of from and to. */
export const worked = (day, ...times) => ({
  date: january(day),
  kind: "WORKED",
  periods: times.flatMap((from, at) =>
    at % 2 === 0 ? [{ from: january(from), to: january(times[at + 1]) }] : [],
  ),
  reason: "Forgot",
});

export const notWorked = (day) => ({ date: january(day), kind: "NOT_WORKED", reason: "Mistake" });

export const leave = (date, lastDate) => ({ date, lastDate, kind: "LEAVE", reason: "Wedding" });

export const APPROVE = { status: "APPROVED" };
export const DECLINE = { status: "DECLINED", remark: "Not on the gate log" };
export const WITHDRAW = { status: "WITHDRAWN" };
export const REVOKE = { status: "REVOKED", remark: "Wrong day" };

/**
 * A server in UTC on 13 January 2027 at 07:00, with supervisor S1 and operator E1, who works
 * 08:00-17:00 and has Sundays off. `at("13T08:00")` moves the clock within that January.
 */
export async function startPlant(t, backend, posting) {
  const setClock = freezeClock(t, "2027-01-13T07:00:00Z");
  const at = (time) => setClock(`${january(time)}Z`);
  const api = await startServer(t, backend);
  const supervisor = await api.addPerson({ employeeCode: "S1", role: "supervisor" });
  const addOperator = (details) =>
    api.addPerson({ supervisor, shift: "08:00-17:00", weeklyOff: ["Sun"], ...details });
  const operator = await addOperator({ employeeCode: "E1", ...posting });
  return {
    api,
    setClock,
    at,
    supervisor,
    operator,
    addOperator,
    ask: (body, person = operator) => accepted(api.correct(person, body)),
    enter: (body, { id } = operator) => accepted(api.correct(supervisor, { ...body, userId: id })),
    dayOf: (day) => accepted(api.day(operator, january(day))),
    async punch(from, to, person = operator) {
      at(from);
      await accepted(api.checkIn(person));
      if (!to) return;
      at(to);
      await accepted(api.checkOut(person));
    },
  };
}
