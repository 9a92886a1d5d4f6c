import { DAY_MS } from "#rules";
import { startOfDay } from "../../time.js";
import { localTime } from "./localTime.js";
import { pagesOf } from "./pages.js";

export const COMPLAINT_COLUMNS = [
  ...["id", "employeeCode", "name", "supervisorCode", "type", "description", "status"],
  ...["createdAt", "resolvedAt", "latestRemark"],
];

const latestRemark = (eb) =>
  eb
    .selectFrom("statusChanges")
    .select("remark")
    .whereRef("complaintId", "=", "complaints.id")
    .where("remark", "is not", null)
    .orderBy("at", "desc")
    .limit(1)
    .as("latestRemark");

/** Pages of rows, oldest first: those filed from `from` to `to` in their operator's site's zone. */
export async function* complaintRows(executor, { from, to, userId }) {
  // Wide enough for every zone; each row is then held to its own.
  const earliest = startOfDay(from, "UTC") - DAY_MS;
  const latest = startOfDay(to, "UTC") + 2 * DAY_MS;
  const query = executor
    .selectFrom("complaints")
    .innerJoin("users as operator", "operator.id", "operatorId")
    .innerJoin("users as supervisor", "supervisor.id", "complaints.supervisorId")
    .innerJoin("sites", "sites.id", "operator.siteId")
    .select(["complaints.id", "type", "description", "status", "createdAt", "resolvedAt"])
    .select(["operator.employeeCode", "operator.name", "timeZone", latestRemark])
    .select("supervisor.employeeCode as supervisorCode")
    .where("createdAt", "<", latest)
    .$if(Boolean(userId), (everyone) => everyone.where("operatorId", "=", userId));

  const key = { createdAt: "createdAt", "complaints.id": "id" };
  for await (const complaints of pagesOf(query, key, [earliest, ""])) {
    yield complaints.flatMap((complaint) => {
      const createdAt = localTime(complaint.createdAt, complaint.timeZone);
      const filedOn = createdAt.slice(0, from.length);
      if (filedOn < from || filedOn > to) return [];
      const resolvedAt = localTime(complaint.resolvedAt, complaint.timeZone);
      const row = { ...complaint, createdAt, resolvedAt };
      return [COMPLAINT_COLUMNS.map((column) => row[column])];
    });
  }
}
