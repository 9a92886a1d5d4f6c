// What `day close` did to days that nobody had checked in to, and which so have no record.
import { prepareAmong } from "../db/among.js";
import { inBatches } from "../db/batches.js";
import { prepare } from "../db/executor.js";

/** In place of a person's id: everyone at the site who has no shift, newcomers too. */
export const EVERYONE = "";

const FIELDS = ["userId", "date", "siteId", "at"];

const closingsSince = prepareAmong((db, among, $) =>
  db
    .selectFrom("earlyClosings")
    .select(FIELDS)
    .where((eb) => eb.or([among("userId"), eb("userId", "=", EVERYONE)]))
    .where("date", ">=", $.from),
);

/** These people's `{userId, date, siteId, at}` from a date on, and those for EVERYONE. */
export const readEarlyClosings = (executor, userIds, from) =>
  closingsSince(executor, userIds, { from });

export const saveEarlyClosings = (tx, closings) =>
  inBatches(closings, (batch) =>
    tx
      .insertInto("earlyClosings")
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .columns(["userId", "date", "siteId"])
          .doUpdateSet((eb) => ({ at: eb.ref("excluded.at") })),
      ),
  );

const deleteClosing = prepare((db, $) =>
  db
    .deleteFrom("earlyClosings")
    .where("userId", "=", $.userId)
    .where("date", "=", $.date)
    .where("siteId", "=", $.siteId),
);

export const deleteEarlyClosing = (tx, { userId, date, siteId }) =>
  deleteClosing(tx, { userId, date, siteId });

export const deleteEarlyClosingsBefore = (tx, date) =>
  tx.deleteFrom("earlyClosings").where("date", "<", date).execute();
