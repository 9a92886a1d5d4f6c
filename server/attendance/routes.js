import { z } from "zod";
import { ERROR, fieldProblems, message, PUNCH, ROLE, say } from "#rules";
import { invalidInput } from "../errors.js";
import { checkPhoto } from "../photos/jpeg.js";
import { servePhoto } from "../photos/serving.js";
import { refusals } from "../schemas.js";
import { keyHeaders, keyOf } from "../submissions/routes.js";
import { requireSubject } from "./access.js";
import { readDay, readMonth } from "./month.js";
import { recordPunch } from "./punches.js";
import * as schemas from "./schemas.js";
import { readTeam, readTeamUnsettled } from "./team.js";
import { readAttendanceDay } from "./today.js";

const PUNCH_MAX_BYTES = 1024 * 1024;
const JPEG = "image/jpeg";

/** Decodes the photo even if other fields are bad, so that one answer names them all. */
async function readEvidence({ body, validationError }) {
  const problems = validationError?.details.fieldTexts ?? {};
  const { jpeg, problem } = problems.photo
    ? { problem: problems.photo }
    : await checkPhoto(body.photo);
  const fields = fieldProblems({ ...problems, photo: problem });
  if (fields) throw invalidInput(fields);
  return { ...body, jpeg };
}

function operatorRoutes(app, db) {
  const config = { access: ROLE.OPERATOR };
  const { attendanceDay } = schemas;

  app.get("/attendance/today", {
    config,
    schema: { summary: "Read the current day", response: { 200: attendanceDay } },
    handler: ({ caller }) => readAttendanceDay(db.read, caller.id),
  });

  for (const [kind, { path }] of Object.entries(PUNCH)) {
    app.post(path, {
      config,
      bodyLimit: PUNCH_MAX_BYTES,
      attachValidation: true,
      schema: {
        summary: `${say(message(`punch.${kind}`))}, with a location and a photo`,
        headers: keyHeaders,
        body: schemas.evidence,
        response: {
          200: attendanceDay,
          ...refusals([ERROR.INVALID_INPUT]),
          ...refusals([ERROR.WRONG_STATE, ERROR.KEY_REUSED, ERROR.MONTH_LOCKED], {
            day: attendanceDay.optional().describe("With WRONG_STATE, the current day"),
            askedDay: attendanceDay.optional().describe("The day of `date`, if that is another"),
          }),
        },
      },
      handler: async (request) =>
        recordPunch(db, request.caller, { kind, key: keyOf(request) }, await readEvidence(request)),
    });
  }
}

function personRoutes(app, db) {
  const refused = refusals([ERROR.INVALID_INPUT, ERROR.NOT_FOUND]);

  app.get("/attendance/month", {
    schema: {
      summary: "Read a person's month",
      querystring: schemas.monthQuery,
      response: { 200: schemas.month, ...refused },
    },
    handler: ({ caller, query }) => readMonth(db.read, caller, query),
  });

  app.get("/attendance/days/:date", {
    schema: {
      summary: "Read a person's day, with its punches and corrections",
      params: schemas.dateParams,
      querystring: schemas.personQuery,
      response: { 200: schemas.dayDetail, ...refused },
    },
    handler: ({ caller, query, params }) => readDay(db.read, caller, { ...query, ...params }),
  });

  app.get("/photos/:photoRef", {
    schema: {
      summary: "Read a punch's photo",
      params: z.object({ photoRef: z.string() }),
      querystring: schemas.photoQuery,
      response: {
        200: {
          description: "The photo",
          content: { [JPEG]: { schema: z.string().meta({ format: "binary" }) } },
        },
        ...refused,
        ...refusals([ERROR.PHOTO_REMOVED]),
      },
    },
    async handler({ caller, params, query, log }, reply) {
      const wanted = { id: params.photoRef, small: Boolean(query.size) };
      const admit = (ownerId) => requireSubject(db.read, caller, ownerId);
      const jpeg = await servePhoto(db, wanted, { admit, log });
      return reply.type(JPEG).send(jpeg);
    },
  });
}

function supervisorRoutes(app, db) {
  const config = { access: ROLE.SUPERVISOR };

  app.get("/team", {
    config,
    schema: {
      summary: "Read one day of each of the supervisor's operators",
      querystring: schemas.teamQuery,
      response: { 200: schemas.team, ...refusals([ERROR.INVALID_INPUT]) },
    },
    handler: ({ caller, query }) => readTeam(db.read, caller, query.date),
  });

  app.get("/team/unsettled", {
    config,
    schema: {
      summary: "List the team's recent days that closed without a check-out",
      response: { 200: schemas.team },
    },
    handler: ({ caller }) => readTeamUnsettled(db.read, caller),
  });
}

export async function attendanceRoutes(app, { db }) {
  for (const addRoutes of [operatorRoutes, personRoutes, supervisorRoutes]) addRoutes(app, db);
}
