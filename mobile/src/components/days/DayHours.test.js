import { render, screen } from "@testing-library/react-native";

import DayHours from "./DayHours";

const DAY = {
  ...{ date: "2027-01-13", mark: "PRESENT", periods: [], flags: [], holiday: null },
  ...{ minutesWorked: 0, lateMinutes: null, overtimeMinutes: null },
};

function shown(changes) {
  render(<DayHours day={{ ...DAY, ...changes }} />);
  return screen.root;
}

const worked = (from, to) => shown({ periods: [{ from: `2027-01-${from}`, to: `2027-01-${to}` }] });

test("a period names its dates only where its times alone would mislead", () => {
  expect(worked("13T22:00", "14T06:00")).not.toHaveTextContent(/Jan/);
  expect(worked("14T00:30", "14T06:00")).toHaveTextContent(/Thu.*14/);
  expect(worked("13T08:00", "14T08:30")).toHaveTextContent(/13.*2027.*14.*2027/);
});

test("unknown lateness and overtime are not shown", () => {
  expect(shown()).toHaveTextContent("Present");
});

test("a newer server's mark and flag read as unknown", () => {
  expect(shown({ mark: "HALF_DAY", flags: ["ROOTED"] })).toHaveTextContent("UnknownUnknown");
});
