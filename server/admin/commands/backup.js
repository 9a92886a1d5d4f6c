import { existsSync, renameSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { MissingDatabase } from "../../db/open.js";
import { sqliteFile } from "../../db/sqlite.js";
import { PlainError } from "../../errors.js";
import { loadSettings } from "../../settings.js";
import { addChecksum } from "../backups/checksum.js";
import { inScratchFolder, syncFolder } from "../backups/scratchFolder.js";
import { checkSound, copyToNewFile, formatOf } from "../backups/sqliteCopy.js";
import { confirm } from "../output.js";

export async function backUp(file) {
  const settings = loadSettings();
  if (settings.databaseUrl) {
    throw new PlainError(
      "DATABASE_URL is set, so the data is in PostgreSQL. Back it up with pg_dump.",
    );
  }
  const source = sqliteFile(settings);
  const target = path.resolve(file);
  const folder = path.dirname(target);
  if (existsSync(target)) throw new PlainError(`${target} exists, and a backup never overwrites`);
  if (!existsSync(folder)) throw new PlainError(`The folder ${folder} does not exist`);
  if (!existsSync(source) || (await formatOf(source)) === 0) throw new MissingDatabase(source);

  await inScratchFolder(folder, async (scratch) => {
    const copy = path.join(scratch, path.basename(source));
    await copyToNewFile(source, copy);
    await checkSound(copy, "quick_check", source);
    await addChecksum(copy);
    // Claims the name, which a rename alone would take from a file that appeared meanwhile.
    writeFileSync(target, "", { flag: "wx" });
    renameSync(copy, target);
  });
  syncFolder(folder);
  confirm(`Backed up ${source} to ${target} (${(statSync(target).size / 1e6).toFixed(1)} MB).`);
}
