import { MARK } from "@oag/rules";

/** In the order in which a supervisor needs them. */
const TEAM_GROUPS = ["MISSING", "UNSETTLED", "DUE", "AT_WORK", "DONE", "AWAY"];

const GROUP_OF_MARK = {
  [MARK.ABSENT]: "MISSING",
  [MARK.NO_RECORD]: "MISSING",
  [MARK.UNSETTLED]: "UNSETTLED",
  [MARK.AT_WORK]: "AT_WORK",
  [MARK.PRESENT]: "DONE",
  [MARK.HOLIDAY]: "AWAY",
  [MARK.OFF]: "AWAY",
  [MARK.LEAVE]: "AWAY",
};

/** Undefined for a mark that a newer server has added. */
export function groupOf({ day: { mark }, shiftBegun }) {
  if (mark === MARK.EXPECTED) return shiftBegun ? "MISSING" : "DUE";
  return mark === null ? "DUE" : GROUP_OF_MARK[mark];
}

/** `{group, count}` for each group that has anyone in it. */
export const countGroups = (members) =>
  TEAM_GROUPS.map((group) => ({
    group,
    count: members.filter((member) => groupOf(member) === group).length,
  })).filter(({ count }) => count > 0);

const folded = (text) => text.normalize("NFKC").toLowerCase();

const rankOf = (member) => [...TEAM_GROUPS, undefined].indexOf(groupOf(member));

/** Those in `group`, if one is given, whose name or code holds `search`. The missing come first. */
export function findMembers(members, { group, search }) {
  const wanted = folded(search.trim());
  const matches = ({ name, employeeCode }) =>
    [name, employeeCode].some((text) => folded(text).includes(wanted));
  return members
    .filter((member) => (!group || groupOf(member) === group) && matches(member.user))
    .sort((a, b) => rankOf(a) - rankOf(b));
}
