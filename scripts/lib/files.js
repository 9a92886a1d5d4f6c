import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

/** Every file at or under `entry`, sorted; none if it does not exist. */
export function listFiles(entry) {
  const stats = fs.statSync(entry, { throwIfNoEntry: false });
  if (!stats) return [];
  if (!stats.isDirectory()) return [entry];
  return fs
    .readdirSync(entry)
    .filter((name) => name !== "node_modules")
    .sort()
    .flatMap((name) => listFiles(path.join(entry, name)));
}

/** A digest of the files' names and contents. Unlike their times, it survives a copy or a pull. */
export function digestFiles(root, files) {
  const hash = createHash("sha256");
  for (const file of files) {
    const content = fs.readFileSync(file);
    hash.update(`${path.relative(root, file)}\0${content.length}\0`).update(content);
  }
  return hash.digest("hex");
}

export function readIfPresent(file) {
  return fs.existsSync(file) ? fs.readFileSync(file, "utf8") : null;
}

export function removeTree(folder) {
  // Windows holds files for a moment after the process that used them has ended.
  fs.rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
}
