import { validatorCompiler } from "fastify-type-provider-zod";
import { z } from "zod";
import { approvalRoutes } from "../approvals/routes.js";
import { attendanceRoutes } from "../attendance/routes.js";
import { ANYONE } from "../auth/guard.js";
import { authRoutes } from "../auth/routes.js";
import { complaintRoutes } from "../complaints/routes.js";
import { prepare } from "../db/executor.js";
import { submissionRoutes } from "../submissions/routes.js";

const probeDatabase = prepare((db) => db.selectFrom("schemaVersions").selectAll());

export async function api(app, { db }) {
  app.setValidatorCompiler(validatorCompiler);
  // Response schemas describe the API, and the tests hold every answer to them.
  app.setSerializerCompiler(() => JSON.stringify);

  app.get("/health", {
    config: { access: ANYONE },
    schema: {
      summary: "Check that the server can read its database",
      response: { 200: z.object({ status: z.literal("ok") }) },
    },
    async handler() {
      await probeDatabase(db.read);
      return { status: "ok" };
    },
  });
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
