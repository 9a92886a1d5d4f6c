import { z } from "zod";
import {
  choiceProblem,
  CORRECTION_FILTERS,
  correctionProblems,
  decisionProblems,
  DECISIONS,
  fieldProblems,
  message,
  PERIODS_MAX,
  REASON_MAX,
  REMARK_MAX,
} from "#rules";
import { correction, kind, period } from "../corrections/schemas.js";
import { isId } from "../db/ids.js";
import {
  blankAsNull,
  checkedBy,
  day,
  ifGiven,
  pageSize,
  pageSizeProblem,
  queryCheckedBy,
  trimmedText,
} from "../schemas.js";

export const correctionId = z.object({ id: z.string() });

const userIdProblem = (userId) =>
  userId == null || typeof userId === "string" ? null : message("field.notText");

export const draft = checkedBy(
  (body) => fieldProblems({ ...correctionProblems(body), userId: userIdProblem(body.userId) }),
  {
    date: day,
    lastDate: day.nullish().describe("For LEAVE. Default: date"),
    kind,
    periods: z.array(period).max(PERIODS_MAX).nullish().describe("For WORKED: one or two"),
    reason: trimmedText(REASON_MAX),
    userId: z.string().nullish().describe("The operator for whom a supervisor enters it"),
  },
);

const countProblem = (count) => (Number.isSafeInteger(count) ? null : message("field.notCount"));

export const decision = checkedBy(
  (body) =>
    fieldProblems({
      ...decisionProblems(body),
      expectedSteps: ifGiven(body.expectedSteps, countProblem),
    }),
  {
    status: z.enum(DECISIONS),
    remark: blankAsNull(REMARK_MAX).describe("Required for DECLINED and REVOKED"),
    expectedSteps: z.int().optional().describe("Refuse unless the history has this many entries"),
  },
);

export const listQuery = queryCheckedBy(
  ({ status, limit, cursor }) =>
    fieldProblems({
      status: ifGiven(status, (text) => choiceProblem(text.toLowerCase?.(), CORRECTION_FILTERS)),
      limit: pageSizeProblem(limit),
      cursor: ifGiven(cursor, (text) => (isId(text) ? null : message("field.badCursor"))),
    }),
  {
    status: z
      .string()
      .toLowerCase()
      .default("all")
      .describe(`${CORRECTION_FILTERS.join(", ")}; in any letter case`),
    limit: pageSize,
    cursor: z.string().optional().describe("The previous page's nextCursor"),
  },
);

export const correctionPage = z.object({
  items: z.array(correction),
  nextCursor: z.string().nullable().describe("Null on the last page"),
});
