import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { accepted, times } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { makePhoto } from "../testing/photo.js";
import { holdWriteLock } from "../testing/races.js";
import { rowsOf, startServer } from "../testing/server.js";
import { removePhotos } from "./store.js";

describeOnEachDatabase("A photo", (backend) => {
  async function start(t, jpeg) {
    const server = await startServer(t, backend);
    const operator = await server.addPerson();
    const day = await accepted(server.checkIn(operator, { photo: jpeg.toString("base64") }));
    const { photoRef } = day.checkIn;
    const writes = t.mock.method(server.serverDb, "writeFor").mock;
    return {
      server,
      photoRef,
      read: (query) => server.photo(operator, photoRef, query),
      writesDone: () => Promise.all(writes.calls.map(({ result }) => result)),
    };
  }

  test("is served as it was sent, and never cached", async (t) => {
    const jpeg = await makePhoto();
    const { body, headers } = await (await start(t, jpeg)).read();
    assert.deepEqual(body, jpeg);
    assert.equal(headers.get("content-type"), "image/jpeg");
    assert.equal(headers.get("cache-control"), "no-store");
  });

  test("has one upright small copy, which is made once", async (t) => {
    const sideways = sharp(await makePhoto()).withMetadata({ orientation: 6 });
    const { server, read, writesDone } = await start(t, await sideways.toBuffer());
    const [jpeg] = await times(4, () => accepted(read({ size: "small" })));
    const { width, height, exif } = await sharp(jpeg).metadata();
    assert.deepEqual([width, height, exif], [160, 120, undefined]);

    const writeCount = (await writesDone()).length;
    assert.deepEqual(await accepted(read({ size: "small" })), jpeg);
    assert.equal((await writesDone()).length, writeCount);
    assert.equal((await rowsOf(server.db, "smallPhotos")).length, 1);
  });

  test("that is removed while its small copy is made leaves none", async (t) => {
    const { server, photoRef, read, writesDone } = await start(t, await makePhoto());
    const commit = await holdWriteLock(server.db, (tx) => removePhotos(tx, [photoRef]));
    await accepted(read({ size: "small" }));
    await commit();
    await writesDone();
    assert.deepEqual(await rowsOf(server.db, "smallPhotos"), []);
  });
});
