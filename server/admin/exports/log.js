import { shiftDay } from "#rules";
import { selectChanges } from "../../changeLog/entries.js";
import { serverTimeZone, startOfDay } from "../../time.js";
import { localTime } from "./localTime.js";
import { pagesOf } from "./pages.js";

export const LOG_COLUMNS = ["at", "by", "command", "subject", "field", "from", "to"];

/** Pages of rows, oldest first. A change belongs to no one site, so days are the server's. */
export async function* logRows(executor, { userId, from, to }) {
  const timeZone = serverTimeZone();
  const since = from ? startOfDay(from, timeZone) : 0;
  const before = to && startOfDay(shiftDay(to, 1), timeZone);
  const changes = selectChanges(executor, { userId, before });
  for await (const page of pagesOf(changes, { at: "at", id: "id" }, [since, ""])) {
    yield page.map((change) =>
      LOG_COLUMNS.map((name) => (name === "at" ? localTime(change.at, timeZone) : change[name])),
    );
  }
}
