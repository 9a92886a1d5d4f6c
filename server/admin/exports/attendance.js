import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { minutesWorked, PUNCH } from "#rules";
import { stateOf } from "../../attendance/days.js";
import { prepareOne } from "../../db/executor.js";
import { localTime } from "./localTime.js";
import { pagesOf } from "./pages.js";

const KINDS = Object.keys(PUNCH);
const PUNCH_FIELDS = ["At", "Lat", "Lng", "AccuracyM", "Address", "Mocked", "Photo"];

export const ATTENDANCE_COLUMNS = [
  ...["employeeCode", "name", "department", "site", "date", "state", "minutesWorked"],
  ...KINDS.flatMap((kind) => PUNCH_FIELDS.map((field) => kind + field)),
];

const photoById = prepareOne((db, $) =>
  db.selectFrom("photos").select("jpeg").where("id", "=", $.id),
);

/** The code is only a hint, cut down to what every file system takes; the id makes it unique. */
function photoName(day, kind) {
  const hint = day.employeeCode.replace(/[^A-Za-z0-9-]/g, "-");
  return `${day.date}_${hint}_${kind}_${day[`${kind}PhotoId`]}.jpg`;
}

async function writePhotos(executor, day, folder) {
  for (const kind of KINDS.filter((kind) => day[`${kind}At`] !== null)) {
    const { jpeg } = await photoById(executor, { id: day[`${kind}PhotoId`] });
    writeFileSync(path.join(folder, photoName(day, kind)), jpeg, { mode: 0o600 });
  }
}

const punchCells = (day, kind, withPhoto) =>
  day[`${kind}At`] === null
    ? PUNCH_FIELDS.map(() => null)
    : [
        localTime(day[`${kind}At`], day.timeZone),
        day[`${kind}Lat`],
        day[`${kind}Lng`],
        day[`${kind}AccuracyM`],
        day[`${kind}Address`],
        day[`${kind}Mocked`] === 1,
        withPhoto ? photoName(day, kind) : null,
      ];

/** Pages of rows, by date. With `photoFolder`, a row's photos are written before it is yielded. */
export async function* attendanceRows(executor, { from, to, userId, photoFolder }) {
  if (photoFolder) mkdirSync(photoFolder, { recursive: true, mode: 0o700 });
  const query = executor
    .selectFrom("attendanceDays")
    .innerJoin("users", "users.id", "userId")
    .innerJoin("sites", "sites.id", "attendanceDays.siteId")
    .selectAll("attendanceDays")
    .select(["employeeCode", "users.name", "department", "sites.name as site"])
    .where("date", "<=", to)
    .$if(Boolean(userId), (everyone) => everyone.where("userId", "=", userId));

  for await (const days of pagesOf(query, { date: "date", userId: "userId" }, [from, ""])) {
    const now = Date.now();
    if (photoFolder) for (const day of days) await writePhotos(executor, day, photoFolder);
    yield days.map((day) => [
      day.employeeCode,
      day.name,
      day.department,
      day.site,
      day.date,
      stateOf(day, now),
      day.checkOutAt === null ? null : minutesWorked(day.checkInAt, day.checkOutAt),
      ...KINDS.flatMap((kind) => punchCells(day, kind, Boolean(photoFolder))),
    ]);
  }
}
