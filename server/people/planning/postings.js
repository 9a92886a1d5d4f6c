// Changes of posting, each from a date.
import { shiftDay } from "#rules";
import { setField, stretchOn } from "../../postings/stretches.js";
import { isNone, NONE } from "../details.js";
import { readWeekdays } from "../weekdays.js";

/** The fields of a posting that a request gives, as they are stored. */
export function postingAskedFor(roster, { site, department, shift, grace, weeklyOff }) {
  const asked = {};
  if (site !== undefined) asked.siteId = roster.site(site).id;
  if (department !== undefined) asked.department = department.trim();
  if (shift !== undefined) asked.shift = isNone(shift) ? null : shift;
  if (grace !== undefined) asked.grace = Number(grace);
  if (weeklyOff !== undefined) asked.weeklyOff = readWeekdays(weeklyOff);
  return asked;
}

/** The fields of a stretch as an administrator writes them. Weekly offs that are not set are null. */
export const describePosting = ({ siteId, department, shift, grace, weeklyOff }, sitesById) => ({
  site: sitesById.get(siteId).name,
  department,
  shift: shift ?? NONE,
  grace,
  weeklyOff: weeklyOff === "" ? NONE : weeklyOff,
});

/** Changes the person's `stretches`. Returns each change, with the dates `during` which it holds. */
export function planPosting(roster, { request, person, day }) {
  const date = request.from ?? (day.recorded ? shiftDay(day.date, 1) : day.date);
  const was = stretchOn(person.stretches, date);
  const changes = [];
  for (const [field, value] of Object.entries(postingAskedFor(roster, request))) {
    // A value given for a date is kept even if it holds already, so rotas may come in any order.
    if (was[field] === value && request.from === undefined) continue;
    const { stretches, ...during } = setField(person.stretches, { field, value, date });
    person.stretches = stretches;
    if (was[field] === value) continue;
    const name = field === "siteId" ? "site" : field;
    const [from, to] = [was, { ...was, [field]: value }].map(
      (stretch) => describePosting(stretch, roster.sitesById)[name],
    );
    changes.push({ person, field: name, from, to, during });
  }
  return changes;
}
