import { z } from "zod";
import { ROLE, WEEKDAYS } from "#rules";
import { readUser } from "./users.js";

export const user = z
  .object({
    id: z.string(),
    employeeCode: z.string(),
    name: z.string(),
    role: z.enum(Object.values(ROLE)).nullable(),
    department: z.string(),
    site: z.string(),
    supervisorId: z.string().nullable(),
    active: z.boolean(),
    shift: z.string().nullable().describe("Such as 22:00-06:00, on the site's clock"),
    weeklyOff: z.array(z.enum(WEEKDAYS)).nullable().describe("Null if not set"),
    supervisorName: z.string().nullable(),
    officerName: z.string().nullable().describe("Who gets an operator's confidential complaints"),
    passwordIsTemporary: z.boolean().describe("It was generated, and has not been changed since"),
  })
  .meta({ id: "User", description: "The posting is that of the person's current day" });

export async function peopleRoutes(app, { db }) {
  app.get("/me", {
    schema: { summary: "Read the signed-in person", response: { 200: user } },
    handler: (request) => readUser(db.read, request.caller),
  });
}
