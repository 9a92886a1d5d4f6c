import { validatorCompiler } from "fastify-type-provider-zod";
import { approvalRoutes } from "../approvals/routes.js";
import { attendanceRoutes } from "../attendance/routes.js";
import { authRoutes } from "../auth/routes.js";
import { complaintRoutes } from "../complaints/routes.js";
import { submissionRoutes } from "../submissions/routes.js";
import { addHealthRoute } from "./health.js";

export async function api(app, { db }) {
  app.setValidatorCompiler(validatorCompiler);
  // Response schemas describe the API, and the tests hold every answer to them.
  app.setSerializerCompiler(() => JSON.stringify);

  addHealthRoute(app, db);
  for (const routes of [
    authRoutes,
    submissionRoutes,
    attendanceRoutes,
    approvalRoutes,
    complaintRoutes,
  ]) {
    await app.register(routes, { db });
  }
}
