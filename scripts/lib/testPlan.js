import path from "node:path";
import { listFiles } from "./files.js";
import { StepFailure } from "./processes.js";

const NODE_PARTS = ["rules", "server", "scripts", "e2e"];
const PARTS = ["lint", ...NODE_PARTS, "mobile"];
const NEED_BROWSER_APP = ["scripts", "e2e"];

const partOf = (choice) => choice.split("/")[0];

/** What to run for the parts, folders or files chosen; everything when none is. */
export function planTests(root, choices) {
  const chosen = (choices.length > 0 ? choices : PARTS).map((choice) =>
    path.relative(root, path.resolve(root, choice)).replaceAll(path.sep, "/"),
  );
  const filesOf = (choice) =>
    listFiles(path.join(root, choice)).filter((file) => file.endsWith(".test.js"));

  for (const choice of choices.length > 0 ? chosen : []) {
    if (choice !== "lint" && !(PARTS.includes(partOf(choice)) && filesOf(choice).length > 0)) {
      throw new StepFailure(
        `No tests at "${choice}". Choose from ${PARTS.join(", ")}, or a folder or file in one.`,
      );
    }
  }

  const forNode = chosen.filter((choice) => NODE_PARTS.includes(partOf(choice)));
  return {
    lint: chosen.includes("lint"),
    browserApp: chosen.some((choice) => NEED_BROWSER_APP.includes(partOf(choice))),
    nodeFiles: [...new Set(forNode.flatMap(filesOf))],
    jestPaths: chosen.filter((choice) => partOf(choice) === "mobile"),
  };
}
