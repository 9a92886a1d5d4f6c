import { appendFileSync, mkdirSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { PlainError } from "../../errors.js";
import { csvHeader, csvRows } from "../csv.js";
import { withDatabase } from "../database.js";
import { CONFIDENTIAL_LEFT_OUT } from "../exports/complaints.js";
import { personalFiles } from "../exports/personalFiles.js";
import { readScope } from "../exports/scope.js";
import { confirm, note } from "../output.js";

const OWNER_ONLY = { mode: 0o600 };
const CONFIDENTIAL_INCLUDED = "Any confidential complaints are included.";

/** Runs `fill` on a folder that is new or empty, so that no two people's records mix. */
async function fillFolder(folder, fill) {
  const created = mkdirSync(folder, { recursive: true, mode: 0o700 });
  if (readdirSync(folder).length > 0) {
    throw new PlainError(`${folder} is not empty. Name a new or empty folder.`);
  }
  try {
    await fill();
  } catch (error) {
    const made = created ? [created] : readdirSync(folder).map((name) => path.join(folder, name));
    for (const each of made) rmSync(each, { recursive: true, force: true });
    throw error;
  }
}

async function writeCsv(folder, { name, columns, pages }) {
  const file = path.join(folder, name);
  writeFileSync(file, csvHeader(columns), OWNER_ONLY);
  for await (const rows of pages) appendFileSync(file, csvRows(rows));
}

const readMe = ({ name, employeeCode }, files, confidentiality) =>
  [
    `Records held about ${name} (${employeeCode}), as of ${new Date().toISOString()}.`,
    "The .csv files open in any spreadsheet program.",
    "",
    ...files.map((file) => `${file.name}: ${file.holds}.`),
    "photos/: The photo of each check-in and check-out, unless it has been removed.",
    "",
    "The password and sign-in tokens are held only as hashes, which are left out.",
    confidentiality,
    "",
  ].join("\n");

export function exportUser(code, { out, confidential = false }) {
  if (out === "") throw new PlainError("--out needs the name of a folder");
  const confidentiality = confidential ? CONFIDENTIAL_INCLUDED : CONFIDENTIAL_LEFT_OUT;
  return withDatabase(async (db) => {
    const { account } = await readScope(db.read, { code });
    const photoFolder = path.join(out, "photos");
    const files = await personalFiles(db.read, account, { confidential, photoFolder });
    await fillFolder(out, async () => {
      for (const file of files) await writeCsv(out, file);
      const text = readMe(account, files, confidentiality);
      writeFileSync(path.join(out, "README.txt"), text, OWNER_ONLY);
    });
    confirm(`Wrote the records of ${account.employeeCode} to ${out}.`);
    note(confidentiality);
  });
}
