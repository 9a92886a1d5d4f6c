import { installPackages } from "./lib/install.js";
import { progress, runScript } from "./lib/processes.js";
import { buildWebIfStale } from "./lib/webBuild.js";

await runScript(async () => {
  await installPackages();
  if (!(await buildWebIfStale())) progress("The browser app is up to date.");
});
