import { pathToFileURL } from "node:url";
import { OAG } from "./paths.js";

/** Turns this process into `oag ARGS`, so that signals, input and the exit code are its own. */
export async function becomeOag(args) {
  process.argv = [process.execPath, OAG, ...args];
  await import(pathToFileURL(OAG));
}
