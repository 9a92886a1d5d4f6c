// The commands that give out passwords. Their standard output holds nothing else.
import { PlainError } from "../../errors.js";
import {
  checkNewPassword,
  makeCredential,
  makeCredentials,
  requireAccount,
  resetPassword,
  saveChanges,
} from "../../people/changes.js";
import { planChanges } from "../../people/plan.js";
import { csvHeader, csvRows } from "../csv.js";
import { beforeCreating, withDatabase } from "../database.js";
import { counted, note, print, progress } from "../output.js";
import { describeHandOver, describePerson, warnAbout } from "../planReport.js";
import { readStaffFile } from "../staffFile.js";
import { readText } from "../text.js";

const PASSWORD_BYTES_MAX = 4096;

async function readPassword() {
  if (process.stdin.isTTY) note("Type the password, which will show, then Enter and Ctrl-D:");
  const text = await readText(process.stdin, PASSWORD_BYTES_MAX, {
    tooLarge: "The password on standard input is far too long",
    notUtf8: "The password on standard input is not UTF-8 text",
  });
  const password = text.replace(/\r?\n$/, "");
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
  const plan = await withDatabase(
    (db) => printThenSave(alone(credential, chosen), () => saveChanges(db, requests, credentials)),
    { create: true },
  );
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

function tally({ requested, added, updated }) {
  const changed = new Set([...added, ...updated]);
  const same = requested.filter((person) => !changed.has(person)).length;
  const people = counted(requested.length, "person", "people");
  return `${people}: ${added.length} new, ${requested.length - added.length - same} updated, ${same} unchanged.`;
}

export async function importUsers(file, { dryRun }) {
  // An empty supervisor cell asks for no change.
  const requests = (await readStaffFile(file)).map((row) => ({
    ...row,
    supervisorCode: row.supervisorCode || undefined,
  }));
  const draft = await beforeCreating((executor) => planChanges(executor, requests));
  if (dryRun) {
    warnAbout(draft);
    return print(`Dry run, so nothing was changed. Would import ${tally(draft)}\n`);
  }

  const onProgress = progress((done, total) => `Making passwords: ${done} of ${total}`);
  const credentials = await makeCredentials(draft, { onProgress });
  const rows = draft.added.map(({ employeeCode, name, codeKey }) => [
    employeeCode,
    name,
    credentials.get(codeKey).password,
  ]);
  const passwords = csvHeader(["employeeCode", "name", "password"]) + csvRows(rows);
  const plan = await withDatabase(
    (db) => printThenSave(passwords, () => saveChanges(db, requests, credentials)),
    { create: true },
  );
  warnAbout(plan);
  note(`Imported ${tally(plan)}${describeHandOver(plan)}`);
}
