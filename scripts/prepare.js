// npm runs this after installing a clone's packages, and before it packs or installs from git.
import { installPackages } from "./lib/install.js";
import { StepFailure, runScript } from "./lib/processes.js";
import { buildWebIfStale } from "./lib/webBuild.js";

/** In this one case npm links the command to a temporary clone, which it then deletes. */
function isLinkedGlobalGitInstall({ env }) {
  const fromGit = Boolean(env._PACOTE_NO_PREPARE_);
  return fromGit && env.npm_config_global === "true" && env.npm_config_install_links !== "true";
}

await runScript(async () => {
  if (isLinkedGlobalGitInstall(process)) {
    throw new StepFailure(
      "To install globally from git, npm needs one more option: " +
        "npm install --global --install-links GIT_URL",
    );
  }
  await installPackages();
  await buildWebIfStale();
});
