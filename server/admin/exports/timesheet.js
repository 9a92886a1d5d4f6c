import { CORRECTION_STATUS, countDay, decidingCorrection, MARK, totalsOf } from "#rules";
import { factsOfDays } from "../../attendance/entries.js";
import { findCorrections } from "../../corrections/records.js";
import { batchesOf } from "../../db/batches.js";

// Few enough that a page's rows are garbage before the collector would promote them.
const PEOPLE_A_PAGE = 20;

export const ADMINISTRATOR = "Administrator";

/** The other marks are left blank. */
export const LETTER = {
  [MARK.PRESENT]: "P",
  [MARK.ABSENT]: "A",
  [MARK.NO_RECORD]: "-",
  [MARK.LEAVE]: "L",
  [MARK.OFF]: "WO",
  [MARK.HOLIDAY]: "H",
  [MARK.UNSETTLED]: "U",
};

const WHO_COLUMNS = ["employeeCode", "name", "department", "site"];
export const TOTAL_COLUMNS = Object.keys(totalsOf([]));

export const summaryColumns = (dates) => [
  ...WHO_COLUMNS,
  ...dates.map((date) => date.slice(-2)),
  ...TOTAL_COLUMNS,
];

export const DAILY_COLUMNS = [
  ...WHO_COLUMNS,
  ...["date", "mark", "shift", "from", "to", "minutesWorked", "lateMinutes", "overtimeMinutes"],
  ...["flags", "correctedBy", "reason"],
];

function toDay(facts, siteName) {
  const entry = countDay(facts);
  const isAtSite = siteName === undefined || entry.site === siteName;
  return {
    entry,
    isAtSite,
    counts: isAtSite && facts.employed,
    closed: facts.closed,
    correctionId: entry.corrected ? decidingCorrection(entry, facts.corrections).id : null,
  };
}

/**
 * Pages of `{account, days}`, with a day for each date of the range, for those of `accounts` who
 * spent any of it as an operator; with `siteName`, at that site.
 */
export async function* countedPeople(executor, { accounts, range, siteName }) {
  const now = Date.now();
  for (const batch of batchesOf(accounts, PEOPLE_A_PAGE)) {
    const ids = batch.map(({ id }) => id);
    const factsById = await factsOfDays(executor, ids, range, now);
    const people = batch.map((account) => ({
      account,
      days: factsById.get(account.id).map((facts) => toDay(facts, siteName)),
    }));
    yield people.filter(({ days }) => days.some(({ counts }) => counts));
  }
}

const whoCells = ({ employeeCode, name }, { department, site }) => [
  employeeCode,
  name,
  department,
  site,
];

const letterOf = ({ mark }) => LETTER[mark] ?? null;

/** A row for each site and department in which the person spent a date. */
export function summaryRows({ account, days }) {
  const rows = [];
  let left = days.filter(({ counts }) => counts).map(({ entry }) => entry);
  while (left.length > 0) {
    const [first] = left;
    const isHere = ({ site, department }) => site === first.site && department === first.department;
    rows.push([
      ...whoCells(account, first),
      ...days.map(({ entry }) => (isHere(entry) ? letterOf(entry) : null)),
      ...Object.values(totalsOf(left.filter(isHere))),
    ]);
    left = left.filter((entry) => !isHere(entry));
  }
  return rows;
}

async function readApprovals(executor, people) {
  const ids = people.flatMap(({ days }) => days.flatMap(({ correctionId }) => correctionId ?? []));
  const corrections = await findCorrections(executor, [...new Set(ids)]);
  return new Map(
    corrections.map(({ id, reason, history }) => {
      const approval = history.findLast(({ status }) => status === CORRECTION_STATUS.APPROVED);
      return [id, [approval.byName ?? ADMINISTRATOR, reason]];
    }),
  );
}

export async function dailyRows(executor, people) {
  const approvals = await readApprovals(executor, people);
  return people.flatMap(({ account, days }) =>
    days
      .filter(({ isAtSite }) => isAtSite)
      .map(({ entry, correctionId }) => {
        const [correctedBy, reason] = approvals.get(correctionId) ?? [null, null];
        return whoCells(account, entry).concat(
          entry.date,
          letterOf(entry),
          entry.shift,
          entry.periods[0]?.from ?? null,
          entry.periods.at(-1)?.to ?? null,
          entry.minutesWorked,
          entry.lateMinutes,
          entry.overtimeMinutes,
          entry.flags.join(" ") || null,
          correctedBy,
          reason,
        );
      }),
  );
}
