import { z } from "zod";
import {
  COMPLAINT_TYPES,
  complaintProblems,
  DESCRIPTION_MAX,
  DESCRIPTION_MIN,
  isDay,
  PAGE_SIZE_DEFAULT,
  PAGE_SIZE_MAX,
  RANGE_DEFAULT_DAYS,
  REMARK_MAX,
  statusChangeProblems,
  STATUSES,
} from "#rules";
import { blankAsNull, checkedBy, timestamp, trimmedText } from "../schemas.js";
import { isTimeZone } from "../time.js";
import { readCursor } from "./cursor.js";

const IDEMPOTENCY_KEY_MAX = 255;
const FILTERS = ["all", "pending", "unresolved", "resolved"];

const type = z.enum(COMPLAINT_TYPES);
const status = z.enum(STATUSES);

export const complaint = z
  .object({
    id: z.string(),
    operatorId: z.string(),
    operatorName: z.string(),
    operatorCode: z.string(),
    supervisorId: z.string(),
    type,
    description: z.string(),
    status,
    createdAt: timestamp,
    updatedAt: timestamp.describe("Later with every change"),
    resolvedAt: timestamp.nullable(),
  })
  .meta({ id: "Complaint" });

const statusChange = z
  .object({
    id: z.string(),
    complaintId: z.string(),
    from: status,
    to: status,
    remark: z.string().nullable(),
    byUserId: z.string(),
    byName: z.string(),
    at: timestamp,
  })
  .meta({ id: "StatusChange" });

export const complaintWithHistory = complaint
  .extend({ history: z.array(statusChange).describe("Oldest first") })
  .meta({ id: "ComplaintWithHistory" });

export const complaintPage = z.object({
  items: z.array(complaint),
  nextCursor: z.string().nullable().describe("Null on the last page"),
  olderUnresolved: z
    .number()
    .nullable()
    .describe(
      "How many unresolved complaints are from before the range; null after the first page",
    ),
  olderUnresolvedAt: timestamp.nullable().describe("When the newest of those was filed"),
});

export const complaintId = z.object({ id: z.string() });

export const draft = checkedBy(complaintProblems, {
  type,
  description: trimmedText(DESCRIPTION_MAX, DESCRIPTION_MIN),
});

export const filingHeaders = z.object({
  "idempotency-key": z
    .string()
    .max(IDEMPOTENCY_KEY_MAX, `Idempotency-Key must be at most ${IDEMPOTENCY_KEY_MAX} characters`)
    .optional()
    .describe("Makes a retry safe: the same key and content file one complaint"),
});

export const statusUpdate = checkedBy(statusChangeProblems, {
  status,
  remark: blankAsNull(REMARK_MAX).describe("Required for RESOLVED"),
  expectedStatus: status.optional().describe("Refuse the change unless this is the current status"),
});

const textThat = (isValid, message) => z.string(message).refine(isValid, message).optional();
const rangeDay = (label) => textThat(isDay, label).meta({ format: "date" });

const FILTER_PROBLEM = `Status must be one of ${FILTERS.join(", ")}`;
const LIMIT_PROBLEM = `Limit must be a whole number from 1 to ${PAGE_SIZE_MAX}`;

const withoutBlanks = (query) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ""));

export const listQuery = z.preprocess(
  withoutBlanks,
  z.object({
    from: rangeDay("From date").describe(`Default: the ${RANGE_DEFAULT_DAYS} days that end on to`),
    to: rangeDay("To date").describe("Included. Default: today"),
    status: z
      .string(FILTER_PROBLEM)
      .toLowerCase()
      .pipe(z.enum(FILTERS, FILTER_PROBLEM))
      .default("all")
      .describe(`${FILTERS.join(", ")}; in any letter case`),
    tz: textThat(isTimeZone, "Time zone must be an IANA name, such as Asia/Kolkata").describe(
      "The IANA zone of from and to. Default: the site's",
    ),
    limit: z
      .string(LIMIT_PROBLEM)
      .regex(/^[1-9]\d*$/, LIMIT_PROBLEM)
      .transform(Number)
      .refine((limit) => limit <= PAGE_SIZE_MAX, LIMIT_PROBLEM)
      .default(PAGE_SIZE_DEFAULT)
      .describe(`1 to ${PAGE_SIZE_MAX}. Default: ${PAGE_SIZE_DEFAULT}`),
    cursor: textThat(readCursor, "Cursor is not valid").describe("The previous page's nextCursor"),
  }),
);
