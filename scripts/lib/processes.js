import { spawn } from "node:child_process";
import { once } from "node:events";
import os from "node:os";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

/** Standard output is kept for results, so a step's own output goes to standard error. */
export const TO_STDERR = ["ignore", 2, 2];

/** A failure whose message says all that a person needs. */
export class StepFailure extends Error {}

export function progress(text) {
  process.stderr.write(`${text}\n`);
}

/** Runs a program to its end, passing on any request to stop, and gives its exit code. */
export async function run(program, args, options) {
  const child = spawn(program, args, { stdio: "inherit", ...options });
  const passOn = (signal) => child.kill(signal);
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

/** The body of a script: its result is the exit code, and a StepFailure is one line. */
export async function runScript(body) {
  try {
    process.exitCode = (await body()) ?? 0;
  } catch (error) {
    if (!(error instanceof StepFailure)) throw error;
    progress(error.message);
    process.exitCode = 1;
  }
}
