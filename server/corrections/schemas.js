import { z } from "zod";
import { CORRECTION_KINDS, CORRECTION_STATUSES } from "#rules";
import { day, timestamp } from "../schemas.js";

const status = z.enum(CORRECTION_STATUSES);
const localTime = z.string().describe("yyyy-mm-ddTHH:MM on the site's clock");

export const kind = z.enum(CORRECTION_KINDS);
export const period = z.object({ from: localTime, to: localTime });

const step = z.object({
  status,
  byUserId: z.string().nullable().describe("Null for the administrator"),
  byName: z.string().nullable(),
  at: timestamp,
  remark: z.string().nullable(),
  afterPunch: z.boolean().describe("Nobody decided this: a later punch undid the approval"),
});

export const correction = z
  .object({
    id: z.string(),
    user: z.object({ id: z.string(), employeeCode: z.string(), name: z.string() }),
    date: day,
    lastDate: day.describe("Later than date only for LEAVE"),
    kind,
    periods: z.array(period).describe("Empty unless WORKED"),
    reason: z.string(),
    status,
    createdAt: timestamp,
    history: z.array(step).describe("Oldest first, starting with its making"),
  })
  .meta({ id: "Correction" });
