import fs from "node:fs";
import path from "node:path";
import { expoCli, isolatedExpoEnv } from "./expo.js";
import { digestFiles, listFiles, readIfPresent, removeTree } from "./files.js";
import { ROOT } from "./paths.js";
import { StepFailure, TO_STDERR, progress, runNode } from "./processes.js";

// Plain exports in place of getters make the bundle 6% smaller, and let Metro inline its imports.
export const WEB_SETTINGS = { EXPO_UNSTABLE_LIVE_BINDINGS: "0" };

const DIGEST_FILE = ".sources";
const SOURCES = [
  "package.json",
  "package-lock.json",
  "rules",
  "scripts/lib/webBuild.js",
  "scripts/lib/webFinish.js",
  "mobile/package.json",
  "mobile/index.js",
  "mobile/App.js",
  "mobile/app.config.js",
  "mobile/babel.config.js",
  "mobile/metro.config.js",
  "mobile/assets",
  "mobile/plugins",
  "mobile/public",
  "mobile/src",
];

function digestSources(root) {
  const files = SOURCES.flatMap((source) => listFiles(path.join(root, source)));
  return digestFiles(
    root,
    files.filter((file) => !file.endsWith(".test.js")),
  );
}

// Imported late, since its libraries may only just have been installed.
const finishWebApp = async (folder) => (await import("./webFinish.js")).finishWebApp(folder);

/** Exports the browser app to mobile/dist, unless what is there came from the same sources. */
export async function buildWebIfStale(root = ROOT, finish = finishWebApp) {
  const mobile = path.join(root, "mobile");
  const dist = path.join(mobile, "dist");
  const digest = digestSources(root);
  if (readIfPresent(path.join(dist, DIGEST_FILE)) === digest) return false;

  progress("Building the browser app (about a minute the first time)...");
  // Built beside its destination and then renamed, so that mobile/dist is never half written.
  fs.mkdirSync(path.join(mobile, ".expo"), { recursive: true });
  const workshop = fs.mkdtempSync(path.join(mobile, ".expo", "web-"));
  const fresh = path.join(workshop, "fresh");
  try {
    // With no EXPO_PUBLIC_API_URL, the page calls the server that served it.
    const code = await runNode(
      [expoCli(mobile), "export", "--platform", "web", "--output-dir", fresh],
      { cwd: mobile, env: isolatedExpoEnv(WEB_SETTINGS), stdio: TO_STDERR },
    );
    // Expo exits with 0 when it is interrupted.
    if (code !== 0 || !fs.existsSync(path.join(fresh, "index.html"))) {
      throw new StepFailure("The browser app was not built; mobile/dist is unchanged.");
    }
    await finish(fresh);
    fs.writeFileSync(path.join(fresh, DIGEST_FILE), digest);
    if (fs.existsSync(dist)) fs.renameSync(dist, path.join(workshop, "previous"));
    fs.renameSync(fresh, dist);
  } finally {
    removeTree(workshop);
  }
  return true;
}
