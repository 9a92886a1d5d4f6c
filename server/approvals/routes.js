import { ERROR } from "#rules";
import { listCorrections } from "../corrections/listing.js";
import { correction } from "../corrections/schemas.js";
import { refusals } from "../schemas.js";
import { keyHeaders, keyOf } from "../submissions/routes.js";
import { decideCorrection } from "./decisions.js";
import { makeCorrection } from "./requests.js";
import * as schemas from "./schemas.js";

const CONFLICTS = [ERROR.CORRECTION_CONFLICT, ERROR.MONTH_LOCKED, ERROR.KEY_REUSED];

export async function approvalRoutes(app, { db }) {
  app.post("/corrections", {
    schema: {
      summary: "Ask for a correction or for leave, or enter one for an operator",
      headers: keyHeaders,
      body: schemas.draft,
      response: {
        201: correction,
        ...refusals([ERROR.INVALID_INPUT, ERROR.NO_SUPERVISOR, ERROR.NOT_FOUND]),
        ...refusals([...CONFLICTS, ERROR.TOO_MANY_ATTEMPTS]),
      },
    },
    handler(request, reply) {
      reply.code(201);
      return makeCorrection(db, request.caller, request.body, keyOf(request));
    },
  });

  app.get("/corrections", {
    schema: {
      summary: "List an operator's corrections, or those of a supervisor's operators, newest first",
      querystring: schemas.listQuery,
      response: { 200: schemas.correctionPage, ...refusals([ERROR.INVALID_INPUT]) },
    },
    handler: ({ caller, query }) => listCorrections(db, caller, query),
  });

  app.post("/corrections/:id/status", {
    schema: {
      summary: "Approve, decline or revoke an operator's correction, or withdraw one's own",
      params: schemas.correctionId,
      headers: keyHeaders,
      body: schemas.decision,
      response: {
        200: correction,
        ...refusals([ERROR.INVALID_INPUT, ERROR.WRONG_ROLE, ERROR.NOT_FOUND]),
        ...refusals(CONFLICTS, { correction: correction.optional() }),
      },
    },
    handler: (request) =>
      decideCorrection(db, request.caller, request.params.id, request.body, keyOf(request)),
  });
}
