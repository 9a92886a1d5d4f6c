// A month at a small site, as a list of `{at, run}`. Each `run` makes the calls that the app would.
import {
  DAY_MS,
  daysIn,
  HOUR_MS,
  MINUTE_MS,
  shiftDay,
  shiftPeriod,
  shiftSpan,
  weekdayOf,
} from "#rules";
import { instantAt, offsetsAround } from "../../server/time.js";
import { drawPortrait } from "./portrait.js";

export const DAYS = 35;
export const GATE = { lat: 12.9716, lng: 77.5946 };
export const WEEKLY_OFF = "Sun";
export const SUPERVISOR = "SUP001";
export const OFFICER = "SUP002";

const SHIFTS = ["09:00-18:00", "06:00-14:00", "14:00-22:00", "22:00-06:00"];

export const OPERATORS = Array.from({ length: 12 }, (_, index) => ({
  employeeCode: `OP${String(index + 1).padStart(3, "0")}`,
  name: `Operator ${String(index + 1).padStart(2, "0")}`,
  shift: SHIFTS[index % SHIFTS.length],
  number: index + 1,
}));

/** What goes wrong, for whom, and how many working days ago. Anything else is an ordinary day. */
const MISHAPS = [
  { number: 1, ago: 3, what: "unsettled" },
  { number: 1, ago: 6, what: "corrected" },
  { number: 1, ago: 9, what: "absent" },
  { number: 2, ago: 2, what: "requested" },
  { number: 3, ago: 4, what: "unsettled" },
  { number: 5, ago: 0, what: "absent" },
  { number: 6, ago: 0, what: "outside" },
  { number: 7, ago: 1, what: "outside" },
  { number: 9, ago: 0, what: "mocked" },
  { number: 10, ago: 3, what: "requested" },
];

function* workingDay(call, { operator, date, timeZone, photo, mishap, turn }) {
  if (mishap === "absent") return;
  const { employeeCode, shift } = operator;
  const { start, end } = shiftSpan(date, shift, offsetsAround(date, timeZone));
  const fix = {
    ...{ lat: GATE.lat + (mishap === "outside" ? 0.02 : 0.0002), lng: GATE.lng, accuracyM: 12 },
    ...{ address: mishap === "outside" ? "Market Road" : "Gate 1, Demo Site", photo },
    mocked: mishap === "mocked",
  };
  const punch = (path, at) => ({ at, run: () => call(employeeCode, `/attendance/${path}`, fix) });
  yield punch("check-in", start + (turn % 7 === 0 ? 25 : (turn % 9) - 7) * MINUTE_MS);
  if (!["unsettled", "requested", "corrected"].includes(mishap)) {
    yield punch("check-out", end + (turn % 5 === 0 ? 70 : turn % 8) * MINUTE_MS);
  } else if (mishap !== "unsettled") {
    const request = {
      date,
      kind: "WORKED",
      periods: [shiftPeriod(date, shift)],
      reason: "Phone off",
    };
    const approval = { status: "APPROVED", remark: "Seen at the gate" };
    yield {
      at: end + 11 * HOUR_MS,
      async run() {
        const { id } = await call(employeeCode, "/corrections", request);
        if (mishap === "corrected") await call(SUPERVISOR, `/corrections/${id}/status`, approval);
      },
    };
  }
}

/** `steps` are `[who, path, body]`, a few hours apart. */
function* complaint(call, filedAt, author, draft, ...steps) {
  let id;
  yield { at: filedAt, run: async () => ({ id } = await call(author, "/complaints", draft)) };
  for (const [index, [who, path, body]] of steps.entries()) {
    const at = filedAt + (index + 1) * 3 * HOUR_MS;
    yield { at, run: () => call(who, `/complaints/${id}/${path}`, body) };
  }
}

function* complaints(call, morning, aboutDate) {
  const ago = (days) => morning - days * DAY_MS;
  yield* complaint(
    call,
    ago(20),
    "OP001",
    { type: "SALARY", description: "Last month's pay slip is two days short." },
    [SUPERVISOR, "status", { status: "WAITING_MGMT", remark: "Sent to payroll" }],
    [SUPERVISOR, "status", { status: "RESOLVED", remark: "Added to this month's pay" }],
  );
  yield* complaint(call, ago(12), "OP001", {
    type: "CONVEYANCE",
    description: "The evening bus leaves before the shift has ended.",
  });
  yield* complaint(
    call,
    ago(2),
    "OP001",
    { type: "OVER_TIME", description: "I stayed on to finish loading that day.", aboutDate },
    [SUPERVISOR, "notes", { text: "Until what time did you stay?" }],
  );
  yield* complaint(
    call,
    ago(3),
    "OP003",
    { type: "ACCOMMODATION", description: "There has been no water in block B since Monday." },
    [SUPERVISOR, "status", { status: "IN_PROGRESS", remark: "The plumber is booked" }],
    ["OP003", "notes", { text: "Block C has none either now." }],
  );
  yield* complaint(call, ago(1), "OP006", {
    type: "OTHER",
    description: "Night duty is not shared fairly in our team.",
    confidential: true,
  });
}

/** `call(employeeCode, path, body)` posts as that person. The first operator's today is left free. */
export async function tellStory(call, { today, holiday, timeZone }) {
  const dates = daysIn({ from: shiftDay(today, -DAYS), to: today })
    .filter((date) => weekdayOf(date) !== WEEKLY_OFF && date !== holiday)
    .reverse();
  const events = [];
  for (const operator of OPERATORS) {
    const { number } = operator;
    const photo = await drawPortrait(number);
    for (const [ago, date] of dates.entries()) {
      if (number === 1 && date === today) continue;
      const mishap = MISHAPS.find((each) => each.number === number && each.ago === ago)?.what;
      const turn = ago + number * 3;
      events.push(...workingDay(call, { operator, date, timeZone, photo, mishap, turn }));
    }
  }
  const morning = instantAt(today, "10:00", timeZone);
  const leave = { date: shiftDay(today, 10), lastDate: shiftDay(today, 12), kind: "LEAVE" };
  events.push(...complaints(call, morning, dates[5]), {
    at: morning - DAY_MS,
    run: () => call("OP004", "/corrections", { ...leave, reason: "Family wedding" }),
  });
  return events.sort((first, second) => first.at - second.at);
}
