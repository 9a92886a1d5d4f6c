import { MARKS } from "@oag/rules";

import { countGroups, findMembers, groupOf } from "./team";

const member = (employeeCode, mark, shiftBegun = true) => ({
  user: { employeeCode, name: `Operator ${employeeCode.slice(1)}` },
  day: { mark },
  shiftBegun,
});

const TEAM = [
  member("E01", "PRESENT"),
  member("E02", "EXPECTED", false),
  member("E03", "EXPECTED"),
  member("E04", "LEAVE"),
  member("E05", "ABSENT"),
  member("E06", "FROM_A_NEWER_SERVER"),
];

const codes = (filter) =>
  findMembers(TEAM, { search: "", ...filter }).map(({ user }) => user.employeeCode);

test("every mark has a group, and an empty group has no count", () => {
  expect(MARKS.filter((mark) => !groupOf(member("E01", mark)))).toEqual([]);
  expect(countGroups(TEAM)).toEqual([
    { group: "MISSING", count: 2 },
    { group: "DUE", count: 1 },
    { group: "DONE", count: 1 },
    { group: "AWAY", count: 1 },
  ]);
});

test("the missing come first, and an unknown mark is still listed", () => {
  expect(codes()).toEqual(["E03", "E05", "E02", "E01", "E04", "E06"]);
});

test("a group and a search narrow the list together", () => {
  expect(codes({ group: "MISSING" })).toEqual(["E03", "E05"]);
  expect(codes({ group: "MISSING", search: " e05 " })).toEqual(["E05"]);
  expect(codes({ search: "TOR 04" })).toEqual(["E04"]);
});
