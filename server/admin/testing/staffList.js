import { writeFileSync } from "node:fs";
import path from "node:path";
import { temporaryDir } from "../../testing/databases.js";
import { readStaffList } from "../staffList/read.js";

/** Reads a file with this content. Its name says nothing of its form. */
export function readListOf(t, content) {
  const file = path.join(temporaryDir(t), "staff");
  writeFileSync(file, content);
  return readStaffList(file);
}
