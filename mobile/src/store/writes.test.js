import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const SOURCE = path.join(__dirname, "..");

const textOf = (file) => readFileSync(path.join(SOURCE, file), "utf8");

test("every module that declares a write runs at the start", () => {
  const declaring = readdirSync(SOURCE, { recursive: true }).filter(
    (file) => /(?<!\.test)\.js$/.test(file) && textOf(file).includes("defineSubmission({"),
  );
  const imported = [...textOf("store/writes.js").matchAll(/^import "(.*)"/gm)].map(([, name]) =>
    path.join("store", `${name}.js`),
  );
  expect(imported).toContain(path.join("store", "attendance.js"));
  expect(imported.sort()).toEqual(declaring.sort());
});
