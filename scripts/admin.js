import fs from "node:fs";
import { installServer } from "./lib/install.js";
import { becomeOag } from "./lib/oag.js";
import { progress, runScript } from "./lib/processes.js";

/** npm announces a script on standard output, which would put its lines above a CSV's header. */
function warnOfNpmBanner() {
  const announced = process.env.npm_lifecycle_event && process.env.npm_config_loglevel !== "silent";
  if (announced && fs.fstatSync(1).isFile()) {
    progress(
      "Warning: npm wrote its own lines at the top of your file. " +
        "For a clean file, use `npm run --silent admin -- ...`.",
    );
  }
}

await runScript(async () => {
  warnOfNpmBanner();
  await installServer();
  await becomeOag(process.argv.slice(2));
});
