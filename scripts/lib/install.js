import { createRequire } from "node:module";
import path from "node:path";
import { readIfPresent } from "./files.js";
import { ROOT } from "./paths.js";
import { StepFailure, TO_STDERR, progress, run } from "./processes.js";

const HEARTBEAT_SECONDS = 10;

function lockedPackages(file) {
  return JSON.parse(readIfPresent(file) ?? '{"packages":{}}').packages;
}

/** Packages in the lockfile that are absent or at another version, by npm's own record. */
export function missingPackages(root, { dev }) {
  const installed = lockedPackages(path.join(root, "node_modules", ".package-lock.json"));
  return Object.entries(lockedPackages(path.join(root, "package-lock.json")))
    .filter(([place]) => place.includes("node_modules/"))
    .filter(([, wanted]) => dev || !(wanted.dev || wanted.devOptional))
    .filter(([place, wanted]) =>
      place in installed ? installed[place].version !== wanted.version : !wanted.optional,
    )
    .map(([place]) => place);
}

/** False until the driver is compiled, and again after a move to another major Node version. */
function sqliteDriverLoads() {
  try {
    const Database = createRequire(path.join(ROOT, "package.json"))("better-sqlite3");
    new Database(":memory:").close();
    return true;
  } catch {
    return false;
  }
}

/** The program and arguments that run npm. Windows can spawn only its script, not `npm` itself. */
export function npmCommand(args) {
  const script = process.env.npm_execpath;
  return script ? [process.execPath, [script, ...args]] : ["npm", args];
}

async function npmStep(title, args) {
  progress(title);
  let seconds = 0;
  const heartbeat = setInterval(
    () => progress(`  still working (${(seconds += HEARTBEAT_SECONDS)} s)`),
    HEARTBEAT_SECONDS * 1000,
  );
  // A surrounding `npm pack --dry-run` hands its mode down.
  const local = [...args, "--dry-run=false", "--loglevel=error", "--no-progress"];
  const options = { cwd: ROOT, stdio: TO_STDERR, env: { JOBS: "max", ...process.env } };
  try {
    const code = await run(...npmCommand(local), options);
    if (code !== 0) throw new StepFailure(`\`npm ${args[0]}\` failed; its reason is above.`);
  } finally {
    clearInterval(heartbeat);
  }
}

/** Installs the locked packages unless they are there. `dev` also asks for the test tools. */
export async function installPackages({ dev = false } = {}) {
  if (missingPackages(ROOT, { dev }).length === 0) return;
  // Of the packages' install scripts only the SQLite driver's is needed, and it has its own step.
  await npmStep("Installing packages (about a minute)...", [
    "ci",
    "--include=dev",
    "--include=optional",
    "--ignore-scripts",
  ]);
}

/** Installs all that the server needs. */
export async function installServer(options) {
  await installPackages(options);
  if (sqliteDriverLoads()) return;
  await npmStep(
    "Setting up the SQLite driver (if it cannot be downloaded it is compiled, " +
      "which takes a few minutes and needs Python, make and a C++ compiler)...",
    ["rebuild", "better-sqlite3", "--ignore-scripts=false"],
  );
}
