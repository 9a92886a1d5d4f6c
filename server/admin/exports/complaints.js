import { DAY_MS, ROLE } from "#rules";
import { toComplaint } from "../../complaints/answers.js";
import { findWrittenBy, selectForExport } from "../../complaints/archive.js";
import { readTimeline } from "../../complaints/timeline.js";
import { dayAt, isoOrNull } from "../../time.js";
import { localTime } from "./localTime.js";
import { pagesOf } from "./pages.js";

export const COMPLAINT_COLUMNS = [
  ...["id", "employeeCode", "name", "supervisorCode", "type", "description", "status"],
  ...["createdAt", "resolvedAt", "latestRemark", "reference", "dueAt", "escalated"],
];

// Said whether or not there are any, since even their number is confidential.
export const CONFIDENTIAL_LEFT_OUT =
  "Any confidential complaints are left out. Add --confidential to include them.";

const oldestFirst = (query, since = 0) =>
  pagesOf(query, { createdAt: "createdAt", "complaints.id": "id" }, [since, ""]);

function toCells(row) {
  const cells = {
    ...row,
    employeeCode: row.operatorCode,
    name: row.operatorName,
    escalated: row.escalated === 1,
  };
  for (const time of ["createdAt", "resolvedAt", "dueAt"])
    cells[time] = localTime(row[time], row.timeZone);
  return COMPLAINT_COLUMNS.map((column) => cells[column]);
}

/** Pages of rows, oldest first. `from` and `to` are filing dates at the site; `open` has none. */
export async function* complaintRows(executor, { from, to, ...choice }) {
  const query = selectForExport(executor, choice);
  if (choice.open) {
    for await (const rows of oldestFirst(query)) yield rows.map(toCells);
    return;
  }
  const isInRange = ({ createdAt, timeZone }) => {
    const filedOn = dayAt(createdAt, timeZone);
    return from <= filedOn && filedOn <= to;
  };
  // Wide enough for every zone; each row is then held to its own.
  const near = query.where("createdAt", "<", Date.parse(to) + 2 * DAY_MS);
  for await (const rows of oldestFirst(near, Date.parse(from) - DAY_MS)) {
    yield rows.filter(isInRange).map(toCells);
  }
}

/** Each complaint that a person filed, with its history, notes and hand-overs. */
export async function* complaintsOf(executor, operatorId, { confidential }) {
  for await (const rows of oldestFirst(selectForExport(executor, { operatorId, confidential }))) {
    for (const row of rows) {
      yield {
        ...toComplaint(row, ROLE.OPERATOR, Date.now()),
        ...(await readTimeline(executor, row)),
      };
    }
  }
}

export const writtenBy = async (executor, userId, choice) =>
  (await findWrittenBy(executor, userId, choice)).map(({ reference, at, text }) => ({
    reference,
    at: isoOrNull(at),
    text,
  }));
