import { execFile } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { after } from "node:test";
import { promisify } from "node:util";
import { expoCli, isolatedExpoEnv } from "../lib/expo.js";
import { removeTree } from "../lib/files.js";
import { MOBILE, ROOT } from "../lib/paths.js";

const OWNERS_FILES =
  /^(\.env.*|\.expo|android|ios|dist|google-services\.json|GoogleService-Info\.plist)$/;

// One folder a test file, removed after every test's own clean-up has stopped what used it.
const parent = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), "oag-test-")));
after(() => removeTree(parent));

export const execute = promisify(execFile);

export function scratchFolder(files = {}) {
  return writeFiles(fs.mkdtempSync(path.join(parent, "s-")), files);
}

export function writeFiles(folder, files) {
  for (const [name, content] of Object.entries(files)) {
    fs.mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    fs.writeFileSync(path.join(folder, name), content);
  }
  return folder;
}

export function linkFolder(target, link) {
  fs.mkdirSync(path.dirname(link), { recursive: true });
  fs.symlinkSync(target, link, "junction");
}

/** A copy of mobile/ as a clean clone has it, plus `files`, using the installed packages. */
export function scratchApp(files = {}) {
  const root = scratchFolder();
  const mobile = path.join(root, "mobile");
  fs.copyFileSync(path.join(ROOT, "package.json"), path.join(root, "package.json"));
  fs.cpSync(MOBILE, mobile, {
    recursive: true,
    filter: (source) => !OWNERS_FILES.test(path.relative(MOBILE, source)),
  });
  linkFolder(path.join(ROOT, "node_modules"), path.join(root, "node_modules"));
  return writeFiles(mobile, files);
}

export function expo(mobile, args, settings) {
  return execute(process.execPath, [expoCli(mobile), ...args], {
    cwd: mobile,
    env: isolatedExpoEnv(settings),
  });
}
