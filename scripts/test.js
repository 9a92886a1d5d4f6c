import { installServer } from "./lib/install.js";
import { ROOT } from "./lib/paths.js";
import { progress, runScript } from "./lib/processes.js";
import { addTallies, summarise } from "./lib/tally.js";
import { planTests } from "./lib/testPlan.js";
import { runJest, runLinters, runNodeTests } from "./lib/testRunners.js";
import { buildWebIfStale } from "./lib/webBuild.js";

await runScript(async () => {
  const plan = planTests(ROOT, process.argv.slice(2));
  await installServer({ dev: true });
  if (plan.browserApp) await buildWebIfStale();

  const tallies = [];
  if (plan.lint) {
    progress("Checking with ESLint and Prettier...");
    tallies.push(await runLinters());
  }
  if (plan.nodeFiles.length > 0) {
    progress(`Running ${plan.nodeFiles.length} test files under Node...`);
    tallies.push(await runNodeTests(plan.nodeFiles));
  }
  if (plan.jestPaths.length > 0) {
    progress("Running the app's tests under Jest...");
    tallies.push(await runJest(plan.jestPaths));
  }

  const { text, ok } = summarise(addTallies(tallies), { skipsFail: process.env.CI === "true" });
  console.log(`\n${text}`);
  return ok ? 0 : 1;
});
