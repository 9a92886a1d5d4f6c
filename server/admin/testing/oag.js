// Runs the real command in a process of its own, in a scratch working folder.
import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { parse } from "csv-parse/sync";
import { temporaryDir } from "../../testing/databases.js";
import { OAG } from "../../testing/process.js";

export const STAFF_HEADER = "employeeCode,name,role,department,site,supervisorCode";

export const readCsv = (text) => parse(text, { bom: true, columns: true });

/** Arguments are an array, or one line without quoting. `shell` wraps the command, which is "$@". */
export function commandLine(t, env) {
  const cwd = temporaryDir(t);

  function start(line, { shell } = {}) {
    const command = [process.execPath, OAG, ...(Array.isArray(line) ? line : line.split(" "))];
    const [program, ...args] = shell ? ["sh", "-c", shell, "sh", ...command] : command;
    return spawn(program, args, { cwd, env: { ...process.env, ...env } });
  }

  async function run(line, { input, unread, ...options } = {}) {
    const child = start(line, options);
    child.stdin.on("error", () => {}).end(input);
    if (unread) child.stdout.destroy();
    const [out, err, [status]] = await Promise.all([
      unread ? "" : buffer(child.stdout),
      buffer(child.stderr),
      once(child, "close"),
    ]);
    return { status, out: String(out), err: String(err) };
  }

  return {
    cwd,
    start,
    async succeeds(line, options) {
      const result = await run(line, options);
      assert.equal(result.status, 0, result.err);
      return result;
    },
    /** It must name the cause, without a stack, and print no result. */
    async fails(line, cause, options) {
      const { status, out, err } = await run(line, options);
      assert.match(err, cause);
      assert.doesNotMatch(err, /^\s+at /m);
      assert.deepEqual({ status, out }, { status: 1, out: "" });
    },
    writeStaff: (...rows) =>
      writeFileSync(path.join(cwd, "staff.csv"), [STAFF_HEADER, ...rows].join("\n")),
  };
}
