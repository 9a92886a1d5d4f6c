import { installServer } from "./lib/install.js";
import { becomeOag } from "./lib/oag.js";
import { runScript } from "./lib/processes.js";
import { buildWebIfStale } from "./lib/webBuild.js";

await runScript(async () => {
  await installServer();
  await buildWebIfStale();
  await becomeOag(["serve", ...process.argv.slice(2)]);
});
