import { spawnSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { removeTree } from "./lib/files.js";
import { installServer } from "./lib/install.js";
import { OAG } from "./lib/paths.js";
import { STOP_SIGNALS, StepFailure, progress, runNode, runScript } from "./lib/processes.js";
import { buildWebIfStale } from "./lib/webBuild.js";

const SUPERVISOR = { code: "SUP001", name: "Demo Supervisor", role: "supervisor" };
const OPERATOR = { code: "OP001", name: "Demo Operator", role: "operator", supervisor: "SUP001" };

// Of its owner's settings the demo takes only the port, so it cannot touch real records.
const DEMO_ENV = { ...process.env, HOST: "127.0.0.1", DATABASE_URL: "", TRUST_PROXY: "" };

function addPerson(person, options) {
  const details = Object.entries({ ...person, department: "Operations", site: "Demo Site" });
  const args = [OAG, "user", "add", ...details.flatMap(([name, value]) => [`--${name}`, value])];
  const { status, stdout, stderr } = spawnSync(process.execPath, args, options);
  if (status !== 0) throw new StepFailure(`The demo could not be set up. ${stderr}`.trim());
  return { ...person, password: String(stdout).trim() };
}

function addPair(options) {
  const supervisor = addPerson(SUPERVISOR, options);
  return { Operator: addPerson(OPERATOR, options), Supervisor: supervisor };
}

async function addSample(folder) {
  progress("Making a month of sample records...");
  const { fillWithSample } = await import("./sample/fill.js");
  const { OFFICER, OPERATORS, SUPERVISOR } = await import("./sample/story.js");
  const password = await fillWithSample(folder);
  return {
    Operator: { code: OPERATORS[0].employeeCode, password },
    Supervisor: { code: SUPERVISOR, password },
    Officer: { code: OFFICER, password },
  };
}

function invitation(url, accounts) {
  const lines = Object.entries(accounts).map(
    ([label, { code, password }]) =>
      `  ${label.padEnd(12)} Employee ID: ${code.padEnd(8)} Password: ${password}`,
  );
  return `
The demo is running at ${url}

${lines.join("\n")}

Press Ctrl+C to stop it. Everything entered is then deleted.`;
}

function wantsSample() {
  const given = process.argv.slice(2);
  if (given.every((option) => option === "--sample")) return given.length > 0;
  throw new StepFailure("The demo's only option is --sample: npm run demo -- --sample");
}

async function chosenPort() {
  const { loadSettings } = await import("../server/settings.js");
  try {
    return loadSettings({ env: DEMO_ENV }).port;
  } catch (error) {
    throw new StepFailure(error.message);
  }
}

await runScript(async () => {
  const withSample = wantsSample();
  await installServer();
  await buildWebIfStale();
  const port = await chosenPort();

  // From here on, a stop signal ends the server first and this script only once it has tidied up.
  for (const signal of STOP_SIGNALS) process.on(signal, () => {});
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "oag-demo-"));
  try {
    const LOG_LEVEL = process.env.LOG_LEVEL || "warn";
    const env = { ...DEMO_ENV, PORT: String(port), DATA_DIR: folder, LOG_LEVEL };
    const options = { cwd: folder, env };
    const accounts = withSample ? await addSample(folder) : addPair(options);

    function onLine(line) {
      const url = /^Listening on (\S+)/.exec(line)?.[1];
      if (url) console.log(invitation(url, accounts));
      else progress(line);
    }
    return await runNode([OAG, "serve"], { ...options, stdio: ["ignore", "pipe", 2], onLine });
  } finally {
    removeTree(folder);
  }
});
