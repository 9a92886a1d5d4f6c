import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import { scratchFolder } from "../testing/scratch.js";
import { summarise, tallyOf, tallyOfJest, withExitCode } from "./tally.js";
import { planTests } from "./testPlan.js";
import { runNodeTests } from "./testRunners.js";

function tallyOfFile(body) {
  const source = `import { before, describe, test } from "node:test";\n${body}`;
  const file = path.join(scratchFolder({ "a.test.mjs": source }), "a.test.mjs");
  return runNodeTests([file], { stdio: "ignore" });
}

test("passes, failures and skips are each counted once", async () => {
  const tally = await tallyOfFile(`
    describe("suite", () => {
      test("passes", () => {});
      test("fails", () => { throw new Error("no"); });
      test("skips itself", (t) => t.skip("install A"));
    });
    describe("skipped suite", { skip: "install B" }, () => test("never runs", () => {}));
  `);
  assert.deepEqual(tally, { passed: 1, failed: ["fails"], skipped: ["install A", "install B"] });
});

test("a file that cannot load, a failed hook and a crash after a pass all fail", async () => {
  for (const body of [
    'import "./missing.js";',
    'describe("s", () => { before(() => { throw new Error("no"); }); test("t", () => {}); });',
    'test("t", () => {}); process.on("exit", () => (process.exitCode = 3));',
  ]) {
    assert.notDeepEqual((await tallyOfFile(body)).failed, [], body);
  }
});

test("a runner that crashes or finds nothing fails", () => {
  assert.deepEqual(withExitCode(tallyOf({ passed: 2 }), "X", 0).failed, []);
  assert.deepEqual(withExitCode(tallyOf({ passed: 2 }), "X", 7).failed, ["X exited with code 7"]);
  assert.deepEqual(withExitCode(tallyOf(), "X", 0).failed, ["X found no tests"]);
});

test("Jest's report counts a file that could not load", () => {
  const assertionResults = ["passed", "failed", "pending"].map((status) => ({
    status,
    fullName: "t",
  }));
  const testResults = [
    { name: "a.test.js", status: "failed", assertionResults },
    { name: "b.test.js", status: "failed", assertionResults: [] },
  ];
  assert.deepEqual(tallyOfJest({ testResults }), {
    passed: 1,
    failed: ["t", "b.test.js"],
    skipped: ["marked pending: t"],
  });
});

test("a skip is reported with its remedy, and fails in CI", () => {
  const tally = tallyOf({ passed: 3, skipped: ["install A", "install A"] });
  assert.deepEqual(summarise(tally, { skipsFail: false }), {
    text: "Skipped (2): install A\n3 passed, 0 failed, 2 skipped",
    ok: true,
  });
  assert.deepEqual(summarise(tally, { skipsFail: true }), {
    text: "Failed, as CI allows no skips (2): install A\n3 passed, 2 failed, 0 skipped",
    ok: false,
  });
});

test("a part, folder or file can be chosen, and a mistyped one is refused", () => {
  const files = ["server/a/b.test.js", "server/a/b.js", "e2e/c.test.js", "mobile/src/d.test.js"];
  const root = scratchFolder(Object.fromEntries(files.map((file) => [file, ""])));
  const [serverTest, , browserTest] = files.map((file) => path.join(root, file));

  assert.deepEqual(planTests(root, []), {
    lint: true,
    browserApp: true,
    nodeFiles: [serverTest, browserTest],
    jestPaths: ["mobile"],
  });
  assert.deepEqual(planTests(root, ["server/", "./server/a/b.test.js"]), {
    lint: false,
    browserApp: false,
    nodeFiles: [serverTest],
    jestPaths: [],
  });
  for (const typo of ["sever", "server/z", ".."]) {
    assert.throws(() => planTests(root, [typo]), /No tests at/);
  }
});
