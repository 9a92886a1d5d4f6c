import { ERROR, ROLE } from "#rules";
import { refusals } from "../schemas.js";
import { fileComplaint } from "./filing.js";
import { listComplaints } from "./listing.js";
import { readComplaint } from "./records.js";
import * as schemas from "./schemas.js";
import { changeStatus } from "./statusChange.js";

export async function complaintRoutes(app, { db }) {
  app.post("/complaints", {
    config: { access: ROLE.OPERATOR },
    schema: {
      summary: "File a complaint with the operator's supervisor",
      headers: schemas.filingHeaders,
      body: schemas.draft,
      response: {
        201: schemas.complaint,
        ...refusals([ERROR.INVALID_INPUT, ERROR.NO_SUPERVISOR, ERROR.KEY_REUSED]),
      },
    },
    handler({ caller, body, headers }, reply) {
      reply.code(201);
      return fileComplaint(db, caller, body, headers["idempotency-key"] || null);
    },
  });

  app.get("/complaints", {
    schema: {
      summary: "List the caller's complaints, newest first",
      querystring: schemas.listQuery,
      response: { 200: schemas.complaintPage, ...refusals([ERROR.INVALID_INPUT]) },
    },
    handler: ({ caller, query }) => listComplaints(db, caller, query),
  });

  app.get("/complaints/:id", {
    schema: {
      summary: "Read a complaint with its history",
      params: schemas.complaintId,
      response: { 200: schemas.complaintWithHistory, ...refusals([ERROR.NOT_FOUND]) },
    },
    handler: ({ caller, params }) => readComplaint(db, caller, params.id),
  });

  app.post("/complaints/:id/status", {
    config: { access: ROLE.SUPERVISOR },
    schema: {
      summary: "Move a complaint to another status",
      params: schemas.complaintId,
      body: schemas.statusUpdate,
      response: {
        200: schemas.complaintWithHistory,
        ...refusals([ERROR.INVALID_INPUT, ERROR.NOT_FOUND]),
        ...refusals([ERROR.STATUS_CONFLICT], { complaint: schemas.complaintWithHistory }),
      },
    },
    handler: ({ caller, params, body }) => changeStatus(db, caller, params.id, body),
  });
}
