import { spawn } from "node:child_process";
import { once } from "node:events";
import { execute } from "./scratch.js";

/** Starts a Node script that serves until the test ends, and waits for `ready` on its output. */
export async function startServing(t, args, { ready, ...options }) {
  const child = spawn(process.execPath, args, { stdio: ["ignore", "pipe", "pipe"], ...options });
  const ended = once(child, "close");
  const stop = (signal) => child.kill(signal) && ended;
  t.after(() => stop("SIGTERM"));

  let stdout = "";
  let stderr = "";
  child.stderr.on("data", (chunk) => (stderr += chunk));
  const match = await new Promise((resolve, reject) => {
    child.stdout.on(
      "data",
      (chunk) => ready.test((stdout += chunk)) && resolve(ready.exec(stdout)),
    );
    ended.then(() => reject(new Error(`It ended before it was ready:\n${stdout}${stderr}`)));
  });
  return { match, stop };
}

export async function signIn(url, employeeCode, password) {
  const answer = await fetch(`${url}/auth/login`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ employeeCode, password }),
  });
  return answer.json();
}

export async function addSupervisor(oag, cwd) {
  const code = "S1";
  const person = ["--code", code, "--name", "Test Supervisor", "--role", "supervisor"];
  const args = [oag, "user", "add", ...person, "--department", "Operations", "--site", "Main"];
  const { stdout } = await execute(process.execPath, args, { cwd });
  return { code, password: stdout.trim() };
}
