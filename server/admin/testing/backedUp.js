import path from "node:path";
import { accepted } from "../../testing/client.js";
import { sqliteBackend } from "../../testing/databases.js";
import { startServer } from "../../testing/server.js";
import { commandLine } from "./oag.js";

/** A running server with a team, and a backup of it in `file`. */
export async function startBackedUp(t) {
  const api = await startServer(t, sqliteBackend);
  const oag = commandLine(t, api.env);
  const team = await api.addTeam();
  await accepted(api.file(team.operator));
  await oag.succeeds("backup copy");
  return { api, oag, ...team, file: path.join(oag.cwd, "copy") };
}
