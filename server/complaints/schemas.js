import { z } from "zod";
import {
  choiceProblem,
  COMPLAINT_TYPES,
  complaintProblems,
  dayProblem,
  DESCRIPTION_MAX,
  DESCRIPTION_MIN,
  fieldProblems,
  FILTERS,
  message,
  NOTE_MAX,
  noteProblems,
  RANGE_DEFAULT_DAYS,
  readMarkProblems,
  REMARK_MAX,
  SEARCH_MAX,
  statusChangeProblems,
  STATUSES,
  textProblem,
} from "#rules";
import { dayEntry } from "../attendance/schemas.js";
import {
  blankAsNull,
  checkedBy,
  day,
  ifGiven,
  pageSize,
  pageSizeProblem,
  queryCheckedBy,
  timestamp,
  trimmedText,
} from "../schemas.js";
import { isTimeZone } from "../time.js";
import { readCursor } from "./cursor.js";

const type = z.enum(COMPLAINT_TYPES);
const status = z.enum(STATUSES);

export const complaint = z
  .object({
    id: z.string(),
    reference: z.number().describe("Six digits or more, unique and random"),
    operatorId: z.string(),
    operatorName: z.string(),
    operatorCode: z.string(),
    supervisorId: z.string(),
    supervisorName: z.string(),
    type,
    description: z.string(),
    aboutDate: day.nullable(),
    status,
    createdAt: timestamp,
    updatedAt: timestamp.describe("Later with every status change, note and hand-over"),
    resolvedAt: timestamp.nullable(),
    dueAt: timestamp,
    overdue: z.boolean(),
    confidential: z.boolean(),
    escalated: z.boolean(),
    unread: z.boolean().describe("Someone else has acted since the caller last read it"),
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

const note = z
  .object({
    id: z.string(),
    text: z.string(),
    byUserId: z.string(),
    byName: z.string(),
    at: timestamp,
  })
  .meta({ id: "Note" });

const handOver = z
  .object({ fromName: z.string(), toName: z.string(), at: timestamp })
  .meta({ id: "HandOver" });

export const detail = complaint
  .extend({
    history: z.array(statusChange).describe("Oldest first, like notes and handOvers"),
    notes: z.array(note),
    handOvers: z.array(handOver),
    aboutDay: dayEntry.omit({ photoRef: true }).nullable(),
    canOpenDay: z.boolean().describe("The caller may read the day of aboutDate"),
    canEscalate: z.boolean(),
  })
  .meta({ id: "ComplaintDetail" });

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
  today: day.describe("The server's date in tz"),
});

export const complaintId = z.object({ id: z.string() });

export const draft = checkedBy(complaintProblems, {
  type,
  description: trimmedText(DESCRIPTION_MAX, DESCRIPTION_MIN),
  confidential: z.boolean().default(false).describe("Send it to the grievance officer"),
  aboutDate: day.nullable().default(null),
});

export const statusUpdate = checkedBy(statusChangeProblems, {
  status,
  remark: blankAsNull(REMARK_MAX).describe("Required for RESOLVED"),
  expectedStatus: status.optional().describe("Refuse the change unless this is the current status"),
  expectedUpdatedAt: timestamp.optional().describe("Refuse it if anything has happened since"),
});

export const newNote = checkedBy(noteProblems, { text: trimmedText(NOTE_MAX) });

export const readMark = checkedBy(readMarkProblems, { updatedAt: timestamp });

const listProblems = ({ from, to, status, tz, limit, cursor, q }) =>
  fieldProblems({
    from: ifGiven(from, dayProblem),
    to: ifGiven(to, dayProblem),
    status: ifGiven(status, (filter) => choiceProblem(filter.toLowerCase?.(), FILTERS)),
    tz: ifGiven(tz, (zone) => !isTimeZone(zone) && message("field.notTimeZone")),
    limit: pageSizeProblem(limit),
    cursor: ifGiven(cursor, (text) => !readCursor(text) && message("field.badCursor")),
    q: textProblem(q, { field: "search", min: 0, max: SEARCH_MAX }),
  });

export const listQuery = queryCheckedBy(listProblems, {
  from: day.optional().describe(`Default: the ${RANGE_DEFAULT_DAYS} days that end on to, or today`),
  to: day.optional().describe("Included. Default: no upper end"),
  status: z
    .string()
    .toLowerCase()
    .default("all")
    .describe(`${FILTERS.join(", ")}; in any letter case`),
  tz: z.string().optional().describe("The IANA zone of from and to. Default: the site's"),
  limit: pageSize,
  cursor: z.string().optional().describe("The previous page's nextCursor"),
  q: trimmedText(SEARCH_MAX, 0)
    .optional()
    .describe("Part of an operator's name or code, or a reference"),
});
