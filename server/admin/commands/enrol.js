// The commands that give out passwords. Their standard output holds nothing else.
import { isUtf8 } from "node:buffer";
import { PlainError } from "../../errors.js";
import { rehearseChanges, requireAccount, saveChanges } from "../../people/changes.js";
import {
  checkNewPassword,
  makeCredential,
  makeCredentials,
  resetPassword,
} from "../../people/credentials.js";
import { dateProblem } from "../../people/details.js";
import { planChanges, RefusedRows } from "../../people/plan.js";
import { readBytes } from "../bytes.js";
import { csvHeader, csvRows } from "../csv.js";
import { beforeCreating, withDatabase } from "../database.js";
import { note, print, progress } from "../output.js";
import { describePerson, warnAbout } from "../planReport.js";
import { readStaffList } from "../staffList/read.js";
import { describeHeader, describeImport } from "../staffList/report.js";

const PASSWORD_BYTES_MAX = 4096;

async function readPassword() {
  if (process.stdin.isTTY) note("Type the password, which will show, then Enter and Ctrl-D:");
  const tooLong = "The password on standard input is far too long";
  const bytes = await readBytes(process.stdin, PASSWORD_BYTES_MAX, tooLong);
  if (!isUtf8(bytes)) throw new PlainError("The password on standard input is not UTF-8 text");
  const password = new TextDecoder().decode(bytes).replace(/\r?\n$/, "");
  checkNewPassword(password);
  return password;
}

/**
 * Prints first, so that a closed pipe or a full disk cannot leave people with passwords that
 * nobody has seen, and a slow reader cannot hold the write lock.
 */
async function printThenSave(passwords, save) {
  if (passwords === null) return save();
  await print(passwords, { durable: true }).catch((error) => {
    throw new PlainError(`${error.message} Nothing was changed.`);
  });
  return save().catch((error) => {
    note("Saving failed: do not hand out the passwords printed.");
    throw error;
  });
}

const enrol = (command, requests, credentials, passwords) =>
  withDatabase(
    (db) => printThenSave(passwords, () => saveChanges(db, command, requests, credentials)),
    { create: true },
  );

const alone = ({ password }, chosen) => (chosen === undefined ? `${password}\n` : null);
const SHOWN_ONCE = " The password is shown only this once.";

export async function addUser({ code, supervisor, passwordStdin, ...details }) {
  const chosen = passwordStdin ? await readPassword() : undefined;
  const requests = [
    { employeeCode: code, ...details, supervisorCode: supervisor, mustExist: false },
  ];
  const draft = await beforeCreating((executor) => planChanges(executor, requests));
  const credentials = await makeCredentials(draft, { chosen });
  const [credential] = credentials.values();
  const plan = await enrol("user add", requests, credentials, alone(credential, chosen));
  warnAbout(plan);
  note(`Added ${describePerson(plan.added[0])}.${passwordStdin ? "" : SHOWN_ONCE}`);
}

export const resetUserPassword = (employeeCode, { passwordStdin }) =>
  withDatabase(async (db) => {
    const account = await requireAccount(db.read, employeeCode);
    const chosen = passwordStdin ? await readPassword() : undefined;
    const credential = await makeCredential(chosen);
    await printThenSave(alone(credential, chosen), () => resetPassword(db, account, credential));
    const stillDisabled = account.active ? "" : " The account is still disabled.";
    const remarks = (passwordStdin ? "" : SHOWN_ONCE) + stillDisabled;
    note(`${describePerson(account)} has a new password and is signed out.${remarks}`);
  });

/** Meets every refusal that saving would, before any password is made. */
async function draftImport(list, requests) {
  const draft = await beforeCreating((executor) => planChanges(executor, requests)).catch(
    (error) => {
      if (error instanceof RefusedRows) note(describeHeader(list));
      throw error;
    },
  );
  return draft.handOver ? withDatabase((db) => rehearseChanges(db, requests)) : draft;
}

export async function importUsers(file, { dryRun, from }) {
  const badDate = from !== undefined && dateProblem("--from")(from);
  if (badDate) throw new PlainError(badDate);
  const list = await readStaffList(file);
  const requests = list.rows.map((row) => ({ ...row, from }));
  const draft = await draftImport(list, requests);
  if (dryRun) {
    warnAbout(draft);
    return print(`Dry run, so nothing was changed. Would import ${describeImport(list, draft)}\n`);
  }

  const onProgress = progress((done, total) => `Making passwords: ${done} of ${total}`);
  const credentials = await makeCredentials(draft, { onProgress });
  const rows = draft.added.map(({ employeeCode, name, codeKey }) => [
    employeeCode,
    name,
    credentials.get(codeKey).password,
  ]);
  const passwords = csvHeader(["employeeCode", "name", "password"]) + csvRows(rows);
  const plan = await enrol("user import", requests, credentials, passwords);
  note(`Imported ${describeImport(list, plan)}`);
  warnAbout(plan);
}
