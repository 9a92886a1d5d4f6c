import { findCurrentDay, rangeAround } from "../attendance/currentDay.js";
import { readTimeline } from "../postings/timeline.js";

/** The site where a person is posted now, which sets their complaints' officer, zone and deadline. */
export async function presentSiteOf(executor, userId) {
  const now = Date.now();
  const timeline = await readTimeline(executor, userId, rangeAround(now));
  const [{ site }, ...others] = timeline.postings;
  // Which day is current matters only around a move.
  if (others.every((posting) => posting.site.id === site.id)) return site;
  return (await findCurrentDay(executor, userId, now, timeline)).posting.site;
}
