// Queries for the exports, which read across people.
import { selectComplaints } from "./records.js";

const latestRemark = (eb) =>
  eb
    .selectFrom("statusChanges")
    .select("remark")
    .whereRef("complaintId", "=", "complaints.id")
    .where("remark", "is not", null)
    .orderBy("at", "desc")
    .limit(1)
    .as("latestRemark");

const unlessConfidential = (query, confidential) =>
  query.$if(!confidential, (all) => all.where("confidential", "=", 0));

/** Rows with `supervisorCode` and `latestRemark`. Confidential ones come only if asked for. */
export const selectForExport = (executor, { operatorId, open = false, confidential }) =>
  unlessConfidential(selectComplaints(executor), confidential)
    .select(["holder.employeeCode as supervisorCode", latestRemark])
    .$if(Boolean(operatorId), (everyone) => everyone.where("operatorId", "=", operatorId))
    .$if(open, (all) => all.where("resolvedAt", "is", null));

/** The `{reference, at, text}` of each remark and note that a person wrote on others' complaints. */
export async function findWrittenBy(executor, userId, { confidential }) {
  const from = (table, column) =>
    unlessConfidential(
      executor.selectFrom(table).innerJoin("complaints", "complaints.id", "complaintId"),
      confidential,
    )
      .select(["reference", "at", `${column} as text`])
      .where("byUserId", "=", userId)
      .where("operatorId", "<>", userId)
      .where(column, "is not", null);
  return from("statusChanges", "remark").unionAll(from("notes", "text")).orderBy("at").execute();
}
