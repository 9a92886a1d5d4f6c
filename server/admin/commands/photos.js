import { daysIn, isDay } from "#rules";
import { removeOldPhotos } from "../../attendance/retention.js";
import { findDisputedDays } from "../../complaints/records.js";
import { findPending } from "../../corrections/records.js";
import { PlainError } from "../../errors.js";
import { requireAccount } from "../../people/changes.js";
import { withDatabase } from "../database.js";
import { confirm, counted, note, progress } from "../output.js";

const keyOf = ({ userId, date }) => `${userId} ${date}`;

async function readSpared(executor) {
  const spared = new Set((await findDisputedDays(executor)).map(keyOf));
  for (const { userId, date: from, lastDate: to } of await findPending(executor)) {
    for (const date of daysIn({ from, to })) spared.add(keyOf({ userId, date }));
  }
  return (day) => spared.has(keyOf(day));
}

const describePhotos = ({ removed, bytes }) =>
  `${counted(removed, "photo")} (${(bytes / 1e6).toFixed(1)} MB)`;

export async function removePhotos({ before, code, dryRun }) {
  if (!isDay(before)) throw new PlainError("--before must be a date written as yyyy-mm-dd");
  const onProgress = progress((totals) => `${describePhotos(totals)} so far`);
  let totals = { removed: 0, bytes: 0, spared: 0 };
  await withDatabase(async (db) => {
    const person = code === undefined ? null : await requireAccount(db.read, code);
    try {
      for await (totals of removeOldPhotos(db, { before, person, dryRun, readSpared })) {
        onProgress(totals);
      }
    } catch (error) {
      if (!dryRun) note(`Stopped after ${describePhotos(totals)}. Run it again to go on.`);
      throw error;
    }
  });
  const spared = `Spared ${counted(totals.spared, "photo")} of days with a pending correction or an unresolved complaint.`;
  confirm(
    `${dryRun ? "Would remove" : "Removed"} ${describePhotos(totals)} from before ${before}.`,
  );
  if (totals.spared > 0) confirm(spared);
}
