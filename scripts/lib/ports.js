import { once } from "node:events";
import net from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { StepFailure } from "./processes.js";

export const LOOPBACK = "127.0.0.1";

/** `port` if nothing listens on it, so that whatever answers there next is ours; 0 picks one. */
export async function freePort(port = 0) {
  const probe = net.createServer().listen(port, LOOPBACK);
  try {
    await once(probe, "listening");
    return probe.address().port;
  } catch (error) {
    throw new StepFailure(`Cannot use port ${port} (${error.code}). Set PORT to another.`);
  } finally {
    await once(probe.close(), "close");
  }
}

/** True once the server at `url` is healthy; false if the promise `ended` settles first. */
export async function untilHealthy(url, ended) {
  let running = true;
  const noteEnd = () => (running = false);
  ended.then(noteEnd, noteEnd);
  while (running) {
    const answer = await fetch(`${url}/health`, { method: "HEAD" }).catch(() => null);
    if (answer?.ok) return true;
    await sleep(100);
  }
  return false;
}
