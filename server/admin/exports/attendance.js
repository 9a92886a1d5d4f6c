import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { minutesBetween, PUNCH } from "#rules";
import { createRecordCounter } from "../../attendance/entries.js";
import { recordedDayPages, stateOf } from "../../attendance/records.js";
import { readAccounts } from "../../auth/accounts.js";
import { readJpeg } from "../../photos/store.js";
import { localTime } from "./localTime.js";

const KINDS = Object.keys(PUNCH);
const PUNCH_FIELDS = ["At", "Lat", "Lng", "AccuracyM", "Address", "Mocked", "Photo"];

export const ATTENDANCE_COLUMNS = [
  ...["employeeCode", "name", "department", "site", "date", "state", "minutesWorked"],
  ...KINDS.flatMap((kind) => PUNCH_FIELDS.map((field) => kind + field)),
  ...KINDS.map((kind) => `${kind}DistanceM`),
  ...["mark", "countedMinutes"],
];

/** Returns the file's name, or null if the photo has been removed. */
async function writePhoto(executor, { record, account }, kind, folder) {
  const { photoRef } = record[kind];
  const jpeg = await readJpeg(executor, photoRef);
  if (!jpeg) return null;
  // The code is only a hint, cut down to what every file system takes; the id makes it unique.
  const hint = account.employeeCode.replace(/[^A-Za-z0-9-]/g, "-");
  const name = `${record.date}_${hint}_${kind}_${photoRef}.jpg`;
  writeFileSync(path.join(folder, name), jpeg, { mode: 0o600 });
  return name;
}

function punchCells({ record, photoNames }, kind) {
  if (record[kind] === null) return PUNCH_FIELDS.map(() => null);
  const { at, lat, lng, accuracyM, address, mocked } = record[kind];
  return [localTime(at, record.timeZone), lat, lng, accuracyM, address, mocked, photoNames[kind]];
}

function toRow(day, now) {
  const { record, account, entry } = day;
  return [
    account.employeeCode,
    account.name,
    entry.department,
    entry.site,
    record.date,
    stateOf(record, now),
    record.checkOut && minutesBetween(record.checkIn.at, record.checkOut.at),
    ...KINDS.flatMap((kind) => punchCells(day, kind)),
    ...KINDS.map((kind) => record[kind]?.distanceM),
    entry.mark,
    entry.minutesWorked,
  ];
}

/** Returns a function that gives each record of a page its `account` and its counted `entry`. */
function createDescriber(executor) {
  const count = createRecordCounter(executor);
  const accounts = new Map();
  return async (records, now) => {
    const newIds = new Set(records.map(({ userId }) => userId).filter((id) => !accounts.has(id)));
    for (const account of await readAccounts(executor, [...newIds]))
      accounts.set(account.id, account);
    const days = [];
    for (const date of new Set(records.map((record) => record.date))) {
      const ofDate = records.filter((record) => record.date === date);
      const entries = await count(date, ofDate, now);
      for (const [index, record] of ofDate.entries()) {
        days.push({
          record,
          account: accounts.get(record.userId),
          entry: entries[index],
          photoNames: {},
        });
      }
    }
    return days;
  };
}

/** Pages of rows, by date. With `photoFolder`, a row's photos are written before it is yielded. */
export async function* attendanceRows(executor, { from, to, userId, siteName, photoFolder }) {
  if (photoFolder) mkdirSync(photoFolder, { recursive: true, mode: 0o700 });
  const describe = createDescriber(executor);
  for await (const records of recordedDayPages(executor, { from, to, userId })) {
    const now = Date.now();
    const days = (await describe(records, now)).filter(
      ({ entry }) => siteName === undefined || entry.site === siteName,
    );
    for (const day of photoFolder ? days : []) {
      for (const kind of KINDS.filter((kind) => day.record[kind])) {
        day.photoNames[kind] = await writePhoto(executor, day, kind, photoFolder);
      }
    }
    yield days.map((day) => toRow(day, now));
  }
}
