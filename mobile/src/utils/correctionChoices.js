import { CORRECTION_KIND, DAY_STATE, inForceOn, message, ROLE } from "@oag/rules";

import { formatDay } from "./format";

const { WORKED, NOT_WORKED, LEAVE } = CORRECTION_KIND;

/** Why the server would refuse this kind of correction on `day` just now; null if it would not. */
export function correctionBar({ date, today, state, locked, pendingCorrection }, kind, role) {
  if (locked) return message("month.locked");
  if (pendingCorrection && role === ROLE.OPERATOR) {
    return message("correction.anotherPending", { date: formatDay(date) });
  }
  const isAtWork = date === today && state === DAY_STATE.IN_PROGRESS;
  return isAtWork && kind !== LEAVE ? message("correction.inProgress") : null;
}

/** The kinds of correction that someone in `role` could usefully make on `day`. */
export function kindsOffered(day, role) {
  const { times, leave } = inForceOn(day.date, day.corrections);
  const punchesCount = Boolean(day.checkIn) && times?.kind !== NOT_WORKED;
  const isUseful = {
    [WORKED]: day.date <= day.today && day.mark !== null,
    [LEAVE]: !leave && (day.mark !== null || day.date > day.today),
    [NOT_WORKED]: role === ROLE.SUPERVISOR && punchesCount,
  };
  return Object.keys(isUseful).filter((kind) => isUseful[kind] && !correctionBar(day, kind, role));
}
