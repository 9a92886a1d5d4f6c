// The server as a process of its own, for signals, crashes and benchmarks.
import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const OAG = path.join(import.meta.dirname, "..", "admin", "oag.js");

const OUTPUT_KEPT = 10_000;
const CLEAN_ENV = { HOST: "", PORT: "0", DATABASE_URL: "", TRUST_PROXY: "", LOG_LEVEL: "" };

/**
 * Runs Node with `args`, through the shell commands in `limits` if any. `exited` gives the exit code
 * and the start of the output; `listening` gives the URL that the process prints.
 */
export function spawnNode(args, env, { limits } = {}) {
  const shell = limits ? ["sh", "-c", `${limits}; exec "$0" "$@"`] : [];
  const [command, ...rest] = [...shell, process.execPath, ...args];
  const child = spawn(command, rest, {
    cwd: import.meta.dirname,
    env: { ...process.env, ...CLEAN_ENV, ...env },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const output = { stdout: "", stderr: "" };
  for (const name of Object.keys(output)) {
    child[name].on("data", (chunk) => {
      if (output[name].length < OUTPUT_KEPT) output[name] += chunk;
    });
  }
  const exited = once(child, "close").then(([code]) => ({ code, ...output }));
  const listening = () =>
    new Promise((resolve, reject) => {
      child.stdout.on("data", function findUrl() {
        const url = /^Listening on (\S+)\n/m.exec(output.stdout)?.[1];
        if (!url) return;
        child.stdout.off("data", findUrl);
        resolve(url);
      });
      exited.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
    });
  const stop = (signal = "SIGTERM") => (child.kill(signal), exited);
  return { pid: child.pid, exited, listening, stop };
}

export async function spawnServer(env, { nodeFlags = [], limits } = {}) {
  const server = spawnNode([...nodeFlags, OAG, "serve"], env, { limits });
  return { ...server, url: await server.listening() };
}
