// Removing old photos. Their punches stay.
import { setTimeout as sleep } from "node:timers/promises";
import { administer } from "../changeLog/administer.js";
import { batchesOf } from "../db/batches.js";
import { measurePhotos, removePhotos } from "../photos/store.js";
import { ALWAYS } from "../postings/stretches.js";
import { recordedDayPages } from "./records.js";
import { dayBefore } from "./schedule.js";

// Small enough that a punch waits only a moment for each batch.
const BATCH_SIZE = 100;

const photosOf = ({ userId, date, checkIn, checkOut }) =>
  [checkIn, checkOut].filter(Boolean).map(({ photoRef }) => ({ id: photoRef, userId, date }));

/** The `{id, userId, date, bytes}` of the photos still held for days before a date, in batches. */
async function* heldPhotos(executor, { before, userId }) {
  const range = { from: ALWAYS.from, to: dayBefore(before), userId };
  for await (const records of recordedDayPages(executor, range)) {
    const photos = new Map(records.flatMap(photosOf).map((photo) => [photo.id, photo]));
    const held = await measurePhotos(executor, [...photos.keys()]);
    yield* batchesOf(
      held.map(({ id, bytes }) => ({ ...photos.get(id), bytes })),
      BATCH_SIZE,
    );
  }
}

/**
 * Removes the photos of days before a date, of one `person` or of all, and yields the running
 * `{removed, bytes, spared}`. `readSpared(executor)` gives `isSpared({userId, date})`. It is
 * asked within each batch's transaction, so a request made meanwhile still saves its day's photos.
 */
export async function* removeOldPhotos(db, { before, person, dryRun, readSpared }) {
  const totals = { removed: 0, bytes: 0, spared: 0 };
  const unspared = async (executor, photos) => {
    const isSpared = await readSpared(executor);
    return photos.filter((photo) => !isSpared(photo));
  };
  const remove = (photos) =>
    administer(db, "photos remove", async (tx, log) => {
      const doomed = await unspared(tx, photos);
      await removePhotos(
        tx,
        doomed.map(({ id }) => id),
      );
      // Logged with the first batch, so that a run which is cut short is on record too.
      if (totals.removed === 0 && doomed.length > 0) {
        const subject = { subject: person?.employeeCode ?? "everyone", userId: person?.id };
        log({ ...subject, field: `photos before ${before}`, from: "kept", to: "removed" });
      }
      return doomed;
    });

  for await (const photos of heldPhotos(db.read, { before, userId: person?.id })) {
    const startedAt = performance.now();
    const gone = await (dryRun ? unspared(db.read, photos) : remove(photos));
    totals.removed += gone.length;
    totals.spared += photos.length - gone.length;
    for (const { bytes } of gone) totals.bytes += bytes;
    yield totals;
    // SQLite keeps no queue of writers, so the server gets its turn only in a pause.
    if (!dryRun) await sleep(performance.now() - startedAt);
  }
}
