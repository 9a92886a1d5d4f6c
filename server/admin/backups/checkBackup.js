import { createReadStream, statSync } from "node:fs";
import { text } from "node:stream/consumers";
import { DatabaseUnavailable, PlainError } from "../../errors.js";
import { hasChecksum, matchesChecksum } from "./checksum.js";
import { checkSound, formatOf } from "./sqliteCopy.js";

const FIRST_FORMAT_WITH_CHECKSUM = 2;
const PG_DUMP_MARK = "PGDMP";

/** Refuses a file that is not one of our backups, whole and unchanged. Returns its format. */
export async function checkBackup(file) {
  const unusable = (why) => new PlainError(`${file} is not a usable backup: ${why}`);
  if (!statSync(file).isFile()) throw unusable("it is not a file");
  if ((await text(createReadStream(file, { end: PG_DUMP_MARK.length - 1 }))) === PG_DUMP_MARK) {
    throw unusable("pg_dump made it, so restore it with pg_restore");
  }
  const format = await formatOf(file).catch((error) => {
    const isSqlites = error instanceof DatabaseUnavailable || error.name === "SqliteError";
    throw isSqlites ? unusable((error.cause ?? error).message) : error;
  });
  if (format === 0) throw unusable("it holds none of our tables");

  if (hasChecksum(file)) {
    if (await matchesChecksum(file)) return format;
    throw new PlainError(`${file} is damaged or was changed: it does not match its checksum`);
  }
  if (format >= FIRST_FORMAT_WITH_CHECKSUM) {
    throw unusable('it has no checksum, so it was changed, or "oag backup" did not make it');
  }
  await checkSound(file, "integrity_check");
  return format;
}
