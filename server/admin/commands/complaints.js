import { referenceIn } from "#rules";
import { administer } from "../../changeLog/administer.js";
import { assignComplaint } from "../../complaints/handOver.js";
import { PlainError } from "../../errors.js";
import { requireAccount } from "../../people/changes.js";
import { withDatabase } from "../database.js";
import { COMPLAINT_COLUMNS, complaintRows, CONFIDENTIAL_LEFT_OUT } from "../exports/complaints.js";
import { checkRange, printCsv } from "../exports/printCsv.js";
import { confirm, note } from "../output.js";
import { describePerson } from "../planReport.js";

export function exportComplaints({ from, to, code, open, confidential }) {
  const datesGiven = [from, to].filter((day) => day !== undefined).length;
  if (datesGiven !== (open ? 0 : 2))
    throw new PlainError("Give both --from and --to, or --open without dates");
  checkRange({ from, to });
  return withDatabase(async (db) => {
    const operatorId = code === undefined ? null : (await requireAccount(db.read, code)).id;
    const pages = complaintRows(db.read, { from, to, operatorId, open, confidential });
    await printCsv({ columns: COMPLAINT_COLUMNS, pages, noun: "complaint" });
    if (!confidential) note(CONFIDENTIAL_LEFT_OUT);
  });
}

export async function assign(typed, options) {
  const reference = referenceIn(typed.trim());
  if (!reference) throw new PlainError(`"${typed}" is not a reference, such as 104277`);
  const { to, moved } = await withDatabase((db) =>
    administer(db, "complaint assign", async (tx, log) => {
      const to = await requireAccount(tx, options.to);
      return { to, moved: await assignComplaint(tx, log, reference, to) };
    }),
  );
  confirm(`#${reference} ${moved ? "is now" : "was already"} with ${describePerson(to)}.`);
}
