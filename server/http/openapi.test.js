import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { describeApi, OPENAPI_FILE } from "./openapi.js";

const text = readFileSync(OPENAPI_FILE, "utf8");

test("docs/openapi.json is current; `node server/http/openapi.js` rewrites it", async () => {
  assert.deepEqual(JSON.parse(text), JSON.parse(JSON.stringify(await describeApi())));
});

test("docs/openapi.json defines every schema that it refers to", () => {
  const referred = [...text.matchAll(/"#\/components\/schemas\/(\w+)"/g)].map(([, name]) => name);
  assert.deepEqual(new Set(referred), new Set(Object.keys(JSON.parse(text).components.schemas)));
});
