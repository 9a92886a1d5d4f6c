// The files of `user export`. Each is `{name, holds, columns, pages}`, with pages of rows.
import { monthOf, rangeOfMonth, shiftDay } from "#rules";
import { findCurrentDay } from "../../attendance/currentDay.js";
import { correctionsIn, findStepsBy } from "../../corrections/records.js";
import { readUser } from "../../people/users.js";
import { readSpells, readStretches } from "../../postings/store.js";
import { ALWAYS } from "../../postings/stretches.js";
import { readSitesById } from "../../sites/sites.js";
import { ATTENDANCE_COLUMNS, attendanceRows } from "./attendance.js";
import { complaintsOf, writtenBy } from "./complaints.js";
import { localTime } from "./localTime.js";
import { LOG_COLUMNS, logRows } from "./log.js";
import { ADMINISTRATOR, countedPeople, DAILY_COLUMNS, dailyRows } from "./timesheet.js";

const ACCOUNT_FIELDS = [
  ...["employeeCode", "name", "role", "active", "department", "site", "shift", "weeklyOff"],
  ...["supervisorName", "officerName"],
];
const COMPLAINT_FIELDS = [
  ...["reference", "type", "description", "aboutDate", "status", "supervisorName"],
  ...["createdAt", "dueAt", "resolvedAt", "confidential", "escalated"],
];
const TIME_FIELD = /^at$|At$/;

/** A file of `records`, which have a field for each column. Timestamps get the zone's clock. */
function fileOf(timeZone, { name, holds, columns, records }) {
  const cellOf = (record, column) =>
    TIME_FIELD.test(column) && record[column]
      ? localTime(new Date(record[column]).getTime(), timeZone)
      : record[column];
  const rows = records.map((record) => columns.map((column) => cellOf(record, column)));
  return { name, holds, columns, pages: [rows] };
}

const withOpenEnds = ({ from, to }) => ({
  from: from === ALWAYS.from ? null : from,
  to: to === ALWAYS.to ? null : to,
});

async function accountTables(executor, account, spells) {
  const user = await readUser(executor, account);
  const stretches = (await readStretches(executor, [account.id], ALWAYS.from)).get(account.id);
  const sites = await readSitesById(executor);
  return [
    {
      name: "account.csv",
      holds: "The account as it is now",
      columns: ACCOUNT_FIELDS,
      records: [{ ...user, weeklyOff: user.weeklyOff?.join() }],
    },
    {
      name: "employment.csv",
      holds: "Each spell of employment",
      columns: ["from", "to"],
      records: spells.map(withOpenEnds),
    },
    {
      name: "postings.csv",
      holds: "The site, department and shift on each date",
      columns: ["from", "to", "isOperator", "site", "department", "shift", "grace", "weeklyOff"],
      records: stretches.map((stretch) => ({
        ...stretch,
        ...withOpenEnds(stretch),
        isOperator: stretch.isOperator === 1,
        site: sites.get(stretch.siteId).name,
        weeklyOff: stretch.weeklyOff === "" ? "none" : stretch.weeklyOff,
      })),
    },
  ];
}

async function correctionTables(executor, { id }) {
  const corrections = await correctionsIn(executor, id, ALWAYS);
  return [
    {
      name: "corrections.csv",
      holds: "Each correction and leave, with a row for each step in its history",
      columns: [
        "id",
        "date",
        "lastDate",
        "kind",
        "periods",
        "reason",
        "status",
        "by",
        "at",
        "remark",
      ],
      records: corrections.flatMap((correction) =>
        correction.history.map((step) => ({
          ...correction,
          ...step,
          periods: correction.periods.map(({ from, to }) => `${from} to ${to}`).join(", "),
          by: step.afterPunch ? "A later punch" : (step.byName ?? ADMINISTRATOR),
        })),
      ),
    },
    {
      name: "decisions.csv",
      holds: "What they entered and decided about other people's days, as a supervisor",
      columns: ["at", "status", "remark"],
      records: await findStepsBy(executor, id),
    },
  ];
}

const eventsOf = ({ reference, history, notes, handOvers }) =>
  [
    ...history.map(({ at, byName, to, remark }) => ({ at, by: byName, event: to, text: remark })),
    ...notes.map(({ at, byName, text }) => ({ at, by: byName, event: "NOTE", text })),
    ...handOvers.map(({ at, fromName, toName }) => ({
      at,
      event: "HAND_OVER",
      text: `From ${fromName} to ${toName}`,
    })),
  ]
    .map((event) => ({ reference, ...event }))
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at));

async function complaintTables(executor, { id }, choice) {
  const complaints = [];
  for await (const complaint of complaintsOf(executor, id, choice)) complaints.push(complaint);
  return [
    {
      name: "complaints.csv",
      holds: "The complaints that they filed",
      columns: COMPLAINT_FIELDS,
      records: complaints,
    },
    {
      name: "complaint-history.csv",
      holds: "The status changes, replies and hand-overs of those complaints",
      columns: ["reference", "at", "by", "event", "text"],
      records: complaints.flatMap(eventsOf),
    },
    {
      name: "remarks.csv",
      holds: "What they wrote on other people's complaints, as a supervisor",
      columns: ["reference", "at", "text"],
      records: await writtenBy(executor, id, choice),
    },
  ];
}

/** The daily timesheet of each spell up to `today`, read a month at a time. */
async function* countedRows(executor, account, spells, today) {
  for (const spell of spells) {
    const last = spell.to < today ? spell.to : today;
    for (let from = spell.from; from <= last;) {
      const { to } = rangeOfMonth(monthOf(from));
      const range = { from, to: to < last ? to : last };
      for await (const people of countedPeople(executor, { accounts: [account], range })) {
        yield dailyRows(executor, people);
      }
      from = shiftDay(to, 1);
    }
  }
}

export async function personalFiles(executor, account, { confidential, photoFolder }) {
  const userId = account.id;
  const { date: today, timeZone } = await findCurrentDay(executor, userId, Date.now());
  const spells = (await readSpells(executor, [userId])).get(userId);
  const tables = [
    ...(await accountTables(executor, account, spells)),
    ...(await correctionTables(executor, account)),
    ...(await complaintTables(executor, account, { confidential })),
  ];
  return [
    ...tables.map((table) => fileOf(timeZone, table)),
    {
      name: "attendance.csv",
      holds: "Each check-in and check-out, with its place and the name of its file in photos/",
      columns: ATTENDANCE_COLUMNS,
      pages: attendanceRows(executor, { ...ALWAYS, userId, photoFolder }),
    },
    {
      name: "timesheet.csv",
      holds: "How each day counts, after corrections",
      columns: DAILY_COLUMNS,
      pages: countedRows(executor, account, spells, today),
    },
    {
      name: "changes.csv",
      holds: "What administrators changed about them",
      columns: LOG_COLUMNS,
      pages: logRows(executor, { userId }),
    },
  ];
}
