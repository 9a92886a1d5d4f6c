import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import { ROOT } from "./lib/paths.js";
import { execute, scratchFolder } from "./testing/scratch.js";
import { addSupervisor, signIn, startServing } from "./testing/serving.js";

const START = path.join(ROOT, "scripts", "start.js");
const ADMIN = path.join(ROOT, "scripts", "admin.js");

test("start explains the first accounts, and serves one that admin adds", async (t) => {
  const cwd = scratchFolder({ ".env": "PORT=0" });
  const ready = /Listening on (\S+)[^]*user add/;
  const { match } = await startServing(t, [START], { cwd, ready });
  const { code, password } = await addSupervisor(ADMIN, cwd);
  assert.equal((await signIn(match[1], code, password)).role, "supervisor");
});

test("admin fails as oag does", async () => {
  const listing = execute(process.execPath, [ADMIN, "user", "list"], { cwd: scratchFolder() });
  await assert.rejects(listing, { code: 1, stdout: "", stderr: /database/ });
});
