import { device } from "./device";

const LARGEST_READ_BYTES = 2 * 1024 * 1024;

const operation =
  (action) =>
  async (...args) => {
    if (device.storageFails) throw new Error("database or disk is full");
    return action(...args);
  };

export default {
  getItem: operation((key) => {
    const value = device.storage.get(key) ?? null;
    if (value && new TextEncoder().encode(value).length > LARGEST_READ_BYTES) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return value;
  }),
  setItem: operation((key, value) => device.storage.set(key, value)),
  removeItem: operation((key) => device.storage.delete(key)),
  getAllKeys: operation(() => [...device.storage.keys()]),
  multiRemove: operation((keys) => keys.forEach((key) => device.storage.delete(key))),
};
