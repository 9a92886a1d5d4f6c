import { CORRECTION_KIND, CORRECTION_STATUS, decisionProblems, say } from "#rules";
import { decideAsAdministrator } from "../../approvals/decisions.js";
import { closeMonth, reopenMonth } from "../../approvals/monthLock.js";
import { listAccounts } from "../../auth/accounts.js";
import { findPending, withHistories } from "../../corrections/records.js";
import { PlainError } from "../../errors.js";
import { withDatabase } from "../database.js";
import { checkMonth } from "../exports/scope.js";
import { confirm, counted, note, print, printTable } from "../output.js";

const ADMINISTRATOR_MAY = [CORRECTION_STATUS.APPROVED, CORRECTION_STATUS.DECLINED];

export async function lockMonth(month, { allowUnsettled }) {
  checkMonth(month);
  const changed = await withDatabase((db) => closeMonth(db, month, { allowUnsettled }));
  confirm(changed ? `Locked ${month}.` : `${month} is already locked.`);
}

export async function unlockMonth(month) {
  checkMonth(month);
  const changed = await withDatabase((db) => reopenMonth(db, month));
  confirm(changed ? `Unlocked ${month}.` : `${month} is not locked.`);
}

function describeRequest({ kind, date, lastDate, periods }) {
  if (kind === CORRECTION_KIND.NOT_WORKED) return "not worked";
  if (kind === CORRECTION_KIND.LEAVE) return lastDate === date ? "leave" : `leave to ${lastDate}`;
  const shown = (time) => time.replace(`${date}T`, "").replace("T", " ");
  return `worked ${periods.map(({ from, to }) => `${shown(from)} to ${shown(to)}`).join(", ")}`;
}

// An operator wrote it, and it must neither start a line of its own nor steer the terminal.
const asOneLine = (text) => text.replace(/[\p{Cc}\p{Bidi_Control}\s]+/gu, " ");

export const printCorrections = ({ json }) =>
  withDatabase(async (db) => {
    const rows = (await findPending(db.read)).sort((a, b) => (a.id < b.id ? -1 : 1));
    if (json) return print(`${JSON.stringify(await withHistories(db.read, rows), null, 2)}\n`);
    if (rows.length === 0) return note("No correction is pending.");
    const accounts = await listAccounts(db.read);
    const codes = new Map(accounts.map(({ id, employeeCode }) => [id, employeeCode]));
    await printTable(
      {
        ID: "id",
        CODE: "employeeCode",
        NAME: "name",
        SUPERVISOR: "supervisor",
        DATE: "date",
        ASKS: "asks",
        REASON: "reason",
      },
      rows.map((row) => ({
        ...row,
        supervisor: codes.get(row.supervisorId),
        asks: describeRequest(row),
        reason: asOneLine(row.reason),
      })),
    );
    note(`${counted(rows.length, "correction")} pending.`);
  });

export async function decideCorrection(id, word, { remark }) {
  const status = word.toUpperCase();
  if (!ADMINISTRATOR_MAY.includes(status)) {
    throw new PlainError(`The decision must be approved or declined, not "${word}"`);
  }
  const problems = decisionProblems({ status, remark });
  if (problems) throw new PlainError(`--remark: ${say(problems.remark)}`);
  const decision = { status, remark: remark?.trim() || null };
  const row = await withDatabase((db) => decideAsAdministrator(db, id, decision));
  const verb = status === CORRECTION_STATUS.APPROVED ? "Approved" : "Declined";
  confirm(`${verb} for ${row.employeeCode} on ${row.date}: ${describeRequest(row)}.`);
}
