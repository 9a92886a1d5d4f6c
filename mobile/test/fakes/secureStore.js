import { device, never } from "./device";

const operation = (action) => async (key, value) => {
  if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore");
  if (device.keychainState === "locked") throw new Error("User interaction is not allowed");
  return device.keychainState === "stuck" ? never() : action(key, value);
};

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const getItemAsync = operation((key) => device.keychain.get(key) ?? null);
export const setItemAsync = operation((key, value) => device.keychain.set(key, value));
export const deleteItemAsync = operation((key) => device.keychain.delete(key));
