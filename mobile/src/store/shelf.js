// Records on the device. Storage may fail or hang at any time; the app goes on without it.
import { keyValue, watchKeys } from "../device/keyValue";
import { withTimeout } from "../utils/withTimeout";
import { accountId } from "./account";

const STORAGE_TIMEOUT_MS = 2000;

const attempt = (operation) =>
  withTimeout(
    operation.catch(() => null),
    STORAGE_TIMEOUT_MS,
    null,
  );

/**
 * Values by id, under one prefix. Each is stored with its owner and `version`, and reads as null
 * under any other, so even a failed wipe shows nobody another's records.
 */
export function createShelf(prefix, version) {
  async function ids() {
    const keys = (await attempt(keyValue.getAllKeys())) ?? [];
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function readAnyones(id) {
    const stored = await attempt(keyValue.getItem(prefix + id).then(JSON.parse));
    const value = stored?.version === version ? stored.value : null;
    return stored && { id, owner: stored.owner, value };
  }

  async function read(id) {
    const stored = await readAnyones(id);
    return stored?.owner === accountId() ? stored.value : null;
  }

  /** Resolves to `[{id, owner, value}]`, whoever the owner. */
  const readAll = async () => (await Promise.all((await ids()).map(readAnyones))).filter(Boolean);

  async function write(id, value) {
    const owner = accountId();
    if (!owner) return;
    await attempt(keyValue.setItem(prefix + id, JSON.stringify({ owner, version, value })));
  }

  const remove = (id) => attempt(keyValue.removeItem(prefix + id));
  const clear = async () => Promise.all((await ids()).map(remove));

  /** Calls `listener(id, value)` when another browser tab changes a value. Returns a way to stop. */
  const watch = (listener) =>
    watchKeys(async (key) => {
      const id = key.slice(prefix.length);
      if (key.startsWith(prefix)) listener(id, await read(id));
    });

  return { read, readAll, write, remove, clear, watch };
}
