import { spawn } from "node:child_process";
import { once } from "node:events";
import os from "node:os";
import readline from "node:readline";

export const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

/** Standard output is kept for results, so a step's own output goes to standard error. */
export const TO_STDERR = ["ignore", 2, 2];

/** A failure whose message says all that a person needs. */
export class StepFailure extends Error {}

export function progress(text) {
  process.stderr.write(`${text}\n`);
}

let stopRequested = false;

/**
 * Runs a program to its end, passing on any request to stop, and gives its exit code.
 * `onLine` gets each line of a piped standard output.
 */
export async function run(program, args, { onLine, ...options } = {}) {
  if (stopRequested) throw new StepFailure("Stopped.");
  const child = spawn(program, args, { stdio: "inherit", ...options });
  if (onLine) readline.createInterface(child.stdout).on("line", onLine);
  const passOn = (signal) => {
    stopRequested = true;
    child.kill(signal);
  };
  for (const signal of STOP_SIGNALS) process.on(signal, passOn);
  try {
    const [code, signal] = await once(child, "close");
    return code ?? 128 + os.constants.signals[signal];
  } finally {
    for (const signal of STOP_SIGNALS) process.off(signal, passOn);
  }
}

export function runNode(args, options) {
  return run(process.execPath, args, options);
}

/** npm hands a stop signal only to its shell, which on Debian ends without passing it on. */
function stopWithParent() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, "SIGTERM");
  }, 250).unref();
}

/** The body of a script: a number that it returns is the exit code, and a StepFailure one line. */
export async function runScript(body) {
  if (process.env.npm_lifecycle_event) stopWithParent();
  try {
    const code = await body();
    if (code !== undefined) process.exitCode = code;
  } catch (error) {
    if (!(error instanceof StepFailure)) throw error;
    progress(error.message);
    process.exitCode = 1;
  }
}
