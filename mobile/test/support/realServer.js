// The real server in its own process, set up with the real command.
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { NOON_ZONE } from "../../../server/testing/noonZone";

const OAG = path.join(__dirname, "../../../server/admin/oag.js");

const JPEG_SCRIPT = `require("sharp")({ create: { width: 8, height: 8, channels: 3, background: "gray" } })
  .jpeg().toBuffer().then((jpeg) => console.log(jpeg.toString("base64")))`;

export const smallJpeg = () =>
  execFileSync(process.execPath, ["-e", JPEG_SCRIPT], { cwd: __dirname, encoding: "utf8" }).trim();

export async function startRealServer(staff) {
  const cwd = mkdtempSync(path.join(tmpdir(), "oag-calls-"));
  const options = { cwd, env: { PORT: "0", LOG_LEVEL: "silent", TZ: NOON_ZONE }, stdio: "pipe" };
  const oag = (...args) => execFileSync(process.execPath, [OAG, ...args], options).toString();

  const rows = [Object.keys(staff[0]), ...staff.map(Object.values)];
  writeFileSync(path.join(cwd, "staff.csv"), rows.join("\n"));
  const printed = oag("user", "import", "staff.csv").trim().split(/\r?\n/);
  const passwords = Object.fromEntries(
    printed.map((line) => line.split(",")).map(([code, , password]) => [code, password]),
  );

  const child = spawn(process.execPath, [OAG, "serve"], options);
  const [firstOutput] = await once(child.stdout, "data");
  return {
    url: /http:\S+/.exec(firstOutput)[0],
    oag,
    passwordOf: (code) => passwords[code],
    person: (employeeCode) => ({ employeeCode, password: passwords[employeeCode] }),
    closeDay: (site) => oag("day", "close", "--site", site),
    disable: (code) => oag("user", "disable", code),
    async stop() {
      child.kill("SIGKILL");
      await once(child, "close");
      rmSync(cwd, { recursive: true });
    },
  };
}
