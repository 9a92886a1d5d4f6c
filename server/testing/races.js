import { once } from "node:events";
import { connect } from "node:net";

function signal() {
  let raise;
  const raised = new Promise((resolve) => (raise = resolve));
  return { raise, raised };
}

/** Runs `change` in a write transaction and keeps it open. The returned function commits it. */
export async function holdWriteLock(db, change = () => {}) {
  const [held, released] = [signal(), signal()];
  const committed = db.write(async (tx) => {
    await change(tx);
    held.raise();
    await released.raised;
  });
  await Promise.race([held.raised, committed]);
  return () => (released.raise(), committed);
}

/**
 * The worst timing for a request: it passes every check made outside a transaction, and only then
 * does an administrator's `change` commit. Gives the request's answer. If `request` makes several
 * `writes`, they all start at that moment.
 */
export async function raceAgainst(t, server, change, request, { writes = 1 } = {}) {
  const commit = await holdWriteLock(server.db, change);
  const waiting = signal();
  const { writeFor } = server.serverDb;
  const spy = t.mock.method(server.serverDb, "writeFor", (...args) => {
    if (--writes === 0) waiting.raise();
    return writeFor(...args);
  });
  const answer = request();
  await Promise.race([waiting.raised, answer]);
  spy.mock.restore();
  await commit();
  return answer;
}

/** A bare connection to the server. `closed` gives all that the server sent. */
export async function openSocket(url) {
  const socket = connect(new URL(url).port, "127.0.0.1");
  await once(socket, "connect");
  let received = "";
  socket.on("data", (chunk) => (received += chunk)).on("error", () => {});
  return { socket, closed: new Promise((done) => socket.on("close", () => done(received))) };
}

export const postHead = (path, headers) =>
  [
    `POST ${path} HTTP/1.1`,
    "Host: 127.0.0.1",
    "Content-Type: application/json",
    ...Object.entries(headers).map(([name, value]) => `${name}: ${value}`),
    "\r\n",
  ].join("\r\n");
