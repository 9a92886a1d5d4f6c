import { findCurrentDay } from "../attendance/currentDay.js";

/** The site where a person is posted now, which sets their complaints' officer, zone and deadline. */
export const presentSiteOf = async (executor, userId) =>
  (await findCurrentDay(executor, userId, Date.now())).posting.site;
