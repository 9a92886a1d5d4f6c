// npm runs this after installing a clone's packages, and before it packs a checkout or a git URL.
import { installPackages } from "./lib/install.js";
import { runScript } from "./lib/processes.js";
import { buildWebIfStale } from "./lib/webBuild.js";

await runScript(async () => {
  await installPackages();
  await buildWebIfStale();
});
