// A holiday is `{date, siteId, name}`. With a null `siteId` it is every site's.
import { prepare } from "../db/executor.js";

const selectHolidays = (db) => db.selectFrom("holidays").select(["date", "siteId", "name"]);

const holidaysIn = prepare((db, $) =>
  selectHolidays(db).where("date", ">=", $.from).where("date", "<=", $.to),
);

/** Returns `holidayOn(siteId, date)`, which gives a name or null for any date of the range. */
export async function readHolidays(executor, { from, to }) {
  const holidays = await holidaysIn(executor, { from, to });
  const byDate = new Map(holidays.map(({ date }) => [date, new Map()]));
  for (const { date, siteId, name } of holidays) byDate.get(date).set(siteId, name);
  return (siteId, date) => {
    const names = byDate.get(date);
    return names?.get(siteId) ?? names?.get(null) ?? null;
  };
}

export const listHolidays = (executor) =>
  selectHolidays(executor).orderBy("date").orderBy("name").execute();

export const holidaysOn = (executor, date) => holidaysIn(executor, { from: date, to: date });

export const dropHoliday = (tx, { date, siteId }) =>
  tx
    .deleteFrom("holidays")
    .where("date", "=", date)
    .where("siteId", siteId === null ? "is" : "=", siteId)
    .execute();

/** Adds the holiday, or renames it. */
export async function saveHoliday(tx, { date, siteId, name }) {
  await dropHoliday(tx, { date, siteId });
  await tx.insertInto("holidays").values({ date, siteId, name }).execute();
}
