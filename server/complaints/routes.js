import { ERROR, ROLE } from "#rules";
import { noContent, refusals } from "../schemas.js";
import { keyHeaders, keyOf } from "../submissions/routes.js";
import { readDetail } from "./answers.js";
import { addNote, changeStatus, escalate, markRead } from "./changes.js";
import { fileComplaint } from "./filing.js";
import { listComplaints } from "./listing.js";
import * as schemas from "./schemas.js";

const { INVALID_INPUT, KEY_REUSED, NO_OFFICER, NOT_FOUND, STATUS_CONFLICT, TOO_MANY_ATTEMPTS } =
  ERROR;

const CHANGES = [
  {
    path: "status",
    access: ROLE.SUPERVISOR,
    summary: "Move a complaint to another status",
    body: schemas.statusUpdate,
    change: changeStatus,
  },
  {
    path: "notes",
    summary: "Reply, without changing the status",
    body: schemas.newNote,
    change: addNote,
    success: 201,
    codes: [TOO_MANY_ATTEMPTS],
  },
  {
    path: "escalate",
    access: ROLE.OPERATOR,
    summary: "Send an overdue complaint to the grievance officer",
    change: escalate,
    codes: [NO_OFFICER, ERROR.NOT_OVERDUE],
  },
];

export async function complaintRoutes(app, { db }) {
  app.post("/complaints", {
    config: { access: ROLE.OPERATOR },
    schema: {
      summary: "File a complaint with the operator's supervisor or grievance officer",
      headers: keyHeaders,
      body: schemas.draft,
      response: {
        201: schemas.complaint,
        ...refusals([
          INVALID_INPUT,
          ERROR.NO_SUPERVISOR,
          NO_OFFICER,
          KEY_REUSED,
          TOO_MANY_ATTEMPTS,
        ]),
      },
    },
    handler(request, reply) {
      reply.code(201);
      return fileComplaint(db, request.caller, request.body, keyOf(request));
    },
  });

  app.get("/complaints", {
    schema: {
      summary: "List the caller's complaints, newest first",
      querystring: schemas.listQuery,
      response: { 200: schemas.complaintPage, ...refusals([INVALID_INPUT]) },
    },
    handler: ({ caller, query }) => listComplaints(db, caller, query),
  });

  app.get("/complaints/:id", {
    schema: {
      summary: "Read a complaint with all that has happened to it",
      params: schemas.complaintId,
      response: { 200: schemas.detail, ...refusals([NOT_FOUND]) },
    },
    handler: ({ caller, params }) => readDetail(db.read, caller, params.id),
  });

  for (const { path, access, summary, body, change, success = 200, codes = [] } of CHANGES) {
    app.post(`/complaints/:id/${path}`, {
      config: { access },
      schema: {
        summary,
        params: schemas.complaintId,
        headers: keyHeaders,
        ...(body && { body }),
        response: {
          [success]: schemas.detail,
          ...refusals([INVALID_INPUT, NOT_FOUND, STATUS_CONFLICT, KEY_REUSED, ...codes], {
            complaint: schemas.detail.optional().describe("With STATUS_CONFLICT"),
          }),
        },
      },
      handler(request, reply) {
        reply.code(success);
        return change(db, request.caller, request.params.id, body && request.body, keyOf(request));
      },
    });
  }

  app.post("/complaints/:id/read", {
    schema: {
      summary: "Mark a complaint as read, up to the copy that was shown",
      params: schemas.complaintId,
      body: schemas.readMark,
      response: { 204: noContent, ...refusals([INVALID_INPUT, NOT_FOUND]) },
    },
    async handler({ caller, params, body }, reply) {
      await markRead(db, caller, params.id, body);
      reply.code(204);
    },
  });
}
