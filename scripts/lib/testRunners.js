import fs from "node:fs";
import { createRequire } from "node:module";
import os from "node:os";
import path from "node:path";
import { readIfPresent, removeTree } from "./files.js";
import { MOBILE, ROOT } from "./paths.js";
import { runNode } from "./processes.js";
import { addTallies, tallyOf, tallyOfJest, withExitCode } from "./tally.js";

const WORKERS = Math.min(os.availableParallelism(), 4);
const HUNG_AFTER_MS = 15 * 60_000;
// No test may reach a real installation through its owner's shell.
const NOT_FOR_TESTS = /^(DATABASE_URL|DATA_DIR|HOST|PORT|TRUST_PROXY|EXPO_PUBLIC_.*|NODE_TEST_.*)$/;

function testEnv() {
  const inherited = Object.entries(process.env).filter(([name]) => !NOT_FOR_TESTS.test(name));
  return { ...Object.fromEntries(inherited), NODE_ENV: "test" };
}

function binOf(name, from) {
  const require = createRequire(path.join(from, "package.json"));
  const manifest = require.resolve(`${name}/package.json`);
  const { bin } = require(manifest);
  return path.join(path.dirname(manifest), bin[name] ?? bin);
}

/** Runs a test runner that writes a JSON report to the file given, and tallies that report. */
async function runReported({ runner, argsFor, toTally, ...options }) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "oag-report-"));
  const file = path.join(folder, "report.json");
  try {
    const code = await runNode(argsFor(file), { env: testEnv(), ...options });
    const report = readIfPresent(file);
    return withExitCode(report ? toTally(JSON.parse(report)) : tallyOf(), runner, code);
  } finally {
    removeTree(folder);
  }
}

export async function runLinters() {
  const linters = {
    eslint: ["--max-warnings", "0", "."],
    prettier: ["--check", "--log-level", "warn", "."],
  };
  const tallies = Object.entries(linters).map(async ([name, args]) => {
    const code = await runNode([binOf(name, ROOT), ...args], { cwd: ROOT });
    return tallyOf(code === 0 ? { passed: 1 } : { failed: [name] });
  });
  return addTallies(await Promise.all(tallies));
}

export function runNodeTests(files, { stdio = "inherit" } = {}) {
  return runReported({
    runner: "node --test",
    cwd: ROOT,
    stdio,
    toTally: tallyOf,
    argsFor: (report) => [
      "--test",
      `--test-concurrency=${WORKERS}`,
      `--test-timeout=${HUNG_AFTER_MS}`,
      "--test-reporter=spec",
      "--test-reporter-destination=stdout",
      `--test-reporter=${new URL("tallyReporter.js", import.meta.url)}`,
      `--test-reporter-destination=${report}`,
      ...files,
    ],
  });
}

/** `paths` are relative to the repository's root, with forward slashes. */
export function runJest(paths) {
  return runReported({
    runner: "Jest",
    cwd: MOBILE,
    toTally: tallyOfJest,
    argsFor: (report) => [
      binOf("jest", MOBILE),
      `--maxWorkers=${WORKERS}`,
      "--json",
      `--outputFile=${report}`,
      ...paths,
    ],
  });
}
