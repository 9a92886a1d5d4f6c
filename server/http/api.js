import { validatorCompiler } from "fastify-type-provider-zod";
import { approvalRoutes } from "../approvals/routes.js";
import { attendanceRoutes } from "../attendance/routes.js";
import { signInRoutes } from "../signIn/routes.js";
import { complaintRoutes } from "../complaints/routes.js";
import { peopleRoutes } from "../people/routes.js";
import { submissionRoutes } from "../submissions/routes.js";
import { addHealthRoute } from "./health.js";
import { inboxRoutes } from "./inbox.js";

export async function api(app, { db }) {
  app.setValidatorCompiler(validatorCompiler);
  // Response schemas describe the API, and the tests hold every answer to them.
  app.setSerializerCompiler(() => JSON.stringify);

  addHealthRoute(app, db);
  for (const routes of [
    signInRoutes,
    peopleRoutes,
    submissionRoutes,
    attendanceRoutes,
    approvalRoutes,
    complaintRoutes,
    inboxRoutes,
  ]) {
    await app.register(routes, { db });
  }
}
