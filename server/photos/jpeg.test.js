import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import sharp from "sharp";
import { makePhoto } from "../testing/photo.js";
import { checkPhoto, shrink } from "./jpeg.js";

test("a photo of any size is taken whole, and refused if its end is missing", async () => {
  const side = fc.integer({ min: 1, max: 700 });
  const size = fc.record({ width: side, height: side });
  const cut = fc.integer({ min: 3, max: 200 });
  const property = fc.asyncProperty(size, cut, fc.boolean(), async (size, cut, progressive) => {
    const jpeg = await sharp(await makePhoto(size))
      .jpeg({ progressive })
      .toBuffer();
    assert.deepEqual(await checkPhoto(jpeg.toString("base64")), { jpeg });
    assert.ok((await checkPhoto(jpeg.subarray(0, -cut).toString("base64"))).problem);
  });
  const examples = [[{ width: 640, height: 481 }, 40, false]];
  await fc.assert(property, { seed: 4, numRuns: 60, examples });
});

test("a photo of any shape that is taken can be made small", async () => {
  for (const [width, height, expected] of [
    [2048, 1, [160, 1]],
    [1, 2048, [1, 160]],
    [48, 64, [48, 64]],
  ]) {
    const jpeg = await sharp(await makePhoto({ width, height }))
      .toColourspace("cmyk")
      .toBuffer();
    assert.deepEqual(await checkPhoto(jpeg.toString("base64")), { jpeg });
    const small = await sharp(await shrink(jpeg)).metadata();
    assert.deepEqual([small.width, small.height], expected);
  }
});
