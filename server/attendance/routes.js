import { z } from "zod";
import {
  ADDRESS_MAX,
  DAY_STATE,
  ERROR,
  fieldProblems,
  message,
  PHOTO_BASE64_MAX,
  PHOTO_SIDE_MAX,
  PUNCH,
  punchProblems,
  ROLE,
  say,
} from "#rules";
import { invalidInput } from "../errors.js";
import { blankAsNull, checkedBy, day, refusals, timestamp } from "../schemas.js";
import { readPhoto } from "./photo.js";
import { readToday, recordPunch } from "./punches.js";

const place = {
  lat: z.number().describe("Degrees north; lat and lng may not both be 0"),
  lng: z.number().describe("Degrees east"),
  accuracyM: z.number().describe("Metres; 0 means unknown"),
};

const punch = z
  .object({
    at: timestamp,
    ...place,
    address: z.string().nullable(),
    mocked: z.boolean(),
    photoRef: z.string(),
  })
  .meta({ id: "Punch" });

const attendanceDay = z
  .object({
    id: z.string(),
    userId: z.string(),
    date: day,
    state: z.enum(Object.values(DAY_STATE)),
    checkIn: punch.nullable(),
    checkOut: punch.nullable(),
    closedAt: timestamp.nullable(),
    closesAt: timestamp.describe("The scheduled closing"),
    nextDayAt: timestamp.describe("When the next workday begins"),
    missedCheckOut: day.nullable().describe("The previous workday, if it had no check-out"),
  })
  .meta({ id: "AttendanceDay" });

const evidence = checkedBy(punchProblems, {
  ...place,
  address: blankAsNull(ADDRESS_MAX),
  photo: z.string().meta({
    maxLength: PHOTO_BASE64_MAX,
    description: `A JPEG of at most ${PHOTO_SIDE_MAX} pixels a side, as bare base64`,
  }),
  mocked: z.boolean().optional().describe("The device reported a simulated location"),
});

/** Decodes the photo even if other fields are bad, so that one answer names them all. */
async function readEvidence({ body, validationError }) {
  const problems = validationError?.details.fieldTexts ?? {};
  const { jpeg, problem } = problems.photo
    ? { problem: problems.photo }
    : await readPhoto(body.photo);
  const fields = fieldProblems({ ...problems, photo: problem });
  if (fields) throw invalidInput(fields);
  return { ...body, jpeg };
}

export async function attendanceRoutes(app, { db }) {
  const config = { access: ROLE.OPERATOR };

  app.get("/attendance/today", {
    config,
    schema: { summary: "Read the current workday", response: { 200: attendanceDay } },
    handler: (request) => readToday(db, request.caller),
  });

  for (const [kind, { path }] of Object.entries(PUNCH)) {
    app.post(path, {
      config,
      attachValidation: true,
      schema: {
        summary: `${say(message(`punch.${kind}`))}, with a location and a photo`,
        body: evidence,
        response: {
          200: attendanceDay,
          ...refusals([ERROR.INVALID_INPUT]),
          ...refusals([ERROR.WRONG_STATE], { day: attendanceDay }),
        },
      },
      handler: async (request) =>
        recordPunch(db, request.caller, kind, await readEvidence(request)),
    });
  }
}
