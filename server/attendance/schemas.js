import { z } from "zod";
import {
  ADDRESS_MAX,
  DAY_STATE,
  dayProblem,
  fieldProblems,
  FLAG,
  MARKS,
  message,
  monthProblem,
  PHOTO_BASE64_MAX,
  PHOTO_SIDE_MAX,
  PLACE,
  punchProblems,
  choiceProblem,
} from "#rules";
import { correction } from "../corrections/schemas.js";
import { SMALL_SIDE } from "../photos/jpeg.js";
import { blankAsNull, checkedBy, day, ifGiven, queryCheckedBy, timestamp } from "../schemas.js";

const localTime = z.string().describe("yyyy-mm-ddTHH:MM on the site's clock");
const shift = z.string().nullable().describe("Such as 22:00-06:00, on the site's clock");
const state = z.enum(Object.values(DAY_STATE));
const mark = z.enum(MARKS).nullable();
const minutes = z.number().nullable();
const today = day.describe("The person's current day");

const fix = {
  lat: z.number().describe("Degrees north; lat and lng may not both be 0"),
  lng: z.number().describe("Degrees east"),
  accuracyM: z.number().describe("Metres; 0 means unknown"),
};

export const evidence = checkedBy(punchProblems, {
  date: day.optional().describe("The day that is meant; refused if it is not the current one"),
  ...fix,
  address: blankAsNull(ADDRESS_MAX),
  photo: z.string().meta({
    maxLength: PHOTO_BASE64_MAX,
    description: `A JPEG of at most ${PHOTO_SIDE_MAX} pixels a side, as bare base64`,
  }),
  mocked: z.boolean().optional().describe("The device reported a simulated location"),
});

const punch = z
  .object({
    at: timestamp,
    localAt: localTime,
    ...fix,
    address: z.string().nullable(),
    mocked: z.boolean(),
    photoRef: z.string(),
    distanceM: z.number().nullable().describe("From the middle of the site's boundary, if any"),
    place: z.enum(Object.values(PLACE)).nullable(),
  })
  .meta({ id: "Punch" });

export const attendanceDay = z
  .object({
    id: z.string(),
    userId: z.string(),
    date: day,
    state,
    checkIn: punch.nullable(),
    checkOut: punch.nullable(),
    closedAt: timestamp.nullable(),
    closesAt: timestamp.describe("The scheduled closing"),
    localClosesAt: localTime,
    nextDayAt: timestamp.describe("When the clock alone next changes the current day"),
    missedCheckOut: day.nullable().describe("The latest day left without a check-out"),
    missedCheckIn: z.object({ at: timestamp, localAt: localTime }).nullable(),
    timeZone: z.string(),
    shift,
    boundary: z
      .object({ site: z.string(), lat: z.number(), lng: z.number(), radiusM: z.number() })
      .nullable(),
    now: timestamp,
    localNow: localTime,
  })
  .meta({ id: "AttendanceDay" });

export const dayEntry = z
  .object({
    date: day,
    mark,
    site: z.string(),
    department: z.string(),
    shift,
    timeZone: z.string(),
    periods: z.array(z.object({ from: localTime, to: localTime.nullable() })),
    minutesWorked: minutes.describe("Null while a check-in alone counts"),
    lateMinutes: minutes.describe("Null on a working day without a shift"),
    overtimeMinutes: minutes.describe("Null on a working day without a shift"),
    flags: z.array(z.enum(Object.values(FLAG))),
    corrected: z.boolean(),
    pendingCorrection: z.boolean(),
    holiday: z.string().nullable(),
    photoRef: z.string().nullable().describe("The check-in's"),
  })
  .meta({ id: "DayEntry" });

const fieldsOf = (type, names) => Object.fromEntries(names.map((name) => [name, type]));

const user = z
  .object(fieldsOf(z.string(), ["id", "employeeCode", "name", "department", "site"]))
  .meta({ id: "Person" });

const TOTALS = [
  ...["present", "absent", "noRecord", "leave", "off", "holiday", "unsettled", "lateDays"],
  ...["minutesWorked", "overtimeMinutes"],
];

export const month = z.object({
  user,
  month: z.string(),
  today,
  locked: z.boolean(),
  days: z.array(dayEntry),
  totals: z.object(fieldsOf(z.number(), TOTALS)),
});

const terms = z.object({
  shift,
  grace: z.number(),
  restDay: z.boolean(),
  offsets: z
    .object({ before: z.number(), after: z.number(), changesAt: z.number().nullable() })
    .describe("Minutes east of UTC around the date, and the millisecond of a change between them"),
  emptyMark: mark.describe("The mark with no work and no leave"),
});

export const dayDetail = dayEntry.extend({
  user,
  today,
  state,
  terms: terms.describe("What is needed to work out how other times would count"),
  checkIn: punch.nullable(),
  checkOut: punch.nullable(),
  earlierPhoto: z.object({ photoRef: z.string(), date: day }).nullable(),
  corrections: z.array(correction),
  locked: z.boolean(),
});

export const team = z.object({
  today: day.describe("At the supervisor's site"),
  items: z.array(
    z.object({ user, day: dayEntry, shiftBegun: z.boolean().describe("True without a shift") }),
  ),
});

const userId = z.string().optional().describe("One of the supervisor's operators");
const textProblem = (value) => (typeof value === "string" ? null : message("field.notText"));
const userIdProblem = (query) => ({ userId: ifGiven(query.userId, textProblem) });

export const personQuery = queryCheckedBy((query) => fieldProblems(userIdProblem(query)), {
  userId,
});

export const monthQuery = queryCheckedBy(
  (query) => fieldProblems({ ...userIdProblem(query), month: ifGiven(query.month, monthProblem) }),
  { userId, month: z.string().optional().describe("yyyy-mm. Default: the current day's") },
);

export const dateParams = checkedBy(({ date }) => fieldProblems({ date: dayProblem(date) }), {
  date: day,
});

export const teamQuery = queryCheckedBy(
  ({ date }) => fieldProblems({ date: ifGiven(date, dayProblem) }),
  { date: day.optional().describe("Default: each person's own current day") },
);

export const photoQuery = queryCheckedBy(
  ({ size }) => fieldProblems({ size: ifGiven(size, (value) => choiceProblem(value, ["small"])) }),
  { size: z.literal("small").optional().describe(`At most ${SMALL_SIDE} pixels a side`) },
);
