import { z } from "zod";
import { countWaiting } from "../complaints/counts.js";
import { countPending } from "../corrections/records.js";

export async function inboxRoutes(app, { db }) {
  app.get("/inbox", {
    schema: {
      summary: "Count what is waiting for the caller",
      response: {
        200: z.object({
          unreadComplaints: z.number(),
          overdueComplaints: z.number(),
          pendingCorrections: z.number().describe("An operator's own, or a supervisor's team's"),
        }),
      },
    },
    handler: async ({ caller }) => ({
      ...(await countWaiting(db.read, caller, { now: Date.now() })),
      pendingCorrections: await countPending(db.read, caller),
    }),
  });
}
