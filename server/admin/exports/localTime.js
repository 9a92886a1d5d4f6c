import { TZDate } from "@date-fns/tz";

/** ISO 8601 with the zone's offset at that instant; null stays null. */
export const localTime = (instant, timeZone) =>
  instant === null ? null : new TZDate(instant, timeZone).toISOString();
