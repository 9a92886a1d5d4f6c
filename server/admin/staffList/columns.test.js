import assert from "node:assert/strict";
import { test } from "node:test";
import { stringify } from "csv-stringify/sync";
import { readListOf } from "../testing/staffList.js";

const readTable = (t, ...rows) => readListOf(t, stringify(rows));

/** The rows of a list that has one column beside the IDs. */
async function readColumn(t, heading, cells) {
  return (await readTable(t, ["Emp ID", heading], ...cells.map((cell) => ["7", cell]))).rows;
}

// For each field, a heading, and the ways to write each value.
const READABLE = {
  shift: [
    "Shift Timing",
    {
      "08:00-17:00": [
        "8:00 - 17:00",
        "8am-5pm",
        "8.00 A.M. to 5.00 P.M.",
        "0800–1700 hrs",
        "8-17",
        "8-5pm",
        "08:00:00-17:00:00",
        "General 8:00-17:00",
      ],
      "22:00-06:00": [
        "22:00-6:00",
        "10 PM - 6 AM",
        "Night (22:00-06:00)",
        "Shift 3: 22h00-06h00",
        "२२:००-०६:००",
        "22:00-06:00 (C)",
      ],
      "16:00-00:00": ["16:00-24:00", "4pm-12am"],
      "10:00-12:00": ["10:00-12:00"],
      "12:00-20:30": ["12pm - 8:30pm"],
      none: ["None"],
    },
  ],
  weeklyOff: [
    "Week-off",
    {
      Sun: ["SUN", "Sunday", "Sundays", "Su", "Sun."],
      "Sat,Sun": ["Sat, Sun", "Sunday and Saturday", "Sat/Sun", "Sat & Sun", "Sat-Sun"],
      "Tue,Thu": ["Tues; Thurs"],
      "Mon,Sat,Sun": ["Sat to Mon"],
      none: ["None", "Nil"],
    },
  ],
  grace: ["Grace (minutes)", { 15: ["15", "15 min", "15.0", "00:15", "0:15:00", "१५"], 0: ["0"] }],
  joined: [
    "Date of Joining",
    {
      "2027-01-04": [
        "2027-01-04",
        "2027/1/4",
        "20270104",
        "4 Jan 2027",
        "04-Jan-27",
        "January 4th, 2027",
        "Monday, 4 January 2027",
        "2027-01-04 00:00:00",
        "2027-01-04T00:00:00.000Z",
        "04JAN2027",
      ],
      "1998-09-09": ["9.9.1998", "9 Sept 98"],
    },
  ],
};
for (const [field, [heading, cellsByValue]] of Object.entries(READABLE)) {
  test(`reads ${field} as offices write it`, async (t) => {
    const pairs = Object.entries(cellsByValue).flatMap(([value, cells]) =>
      cells.map((cell) => [cell, value]),
    );
    const rows = await readColumn(
      t,
      heading,
      pairs.map(([cell]) => cell),
    );
    assert.deepEqual(
      rows.map((row, at) => [pairs[at][0], row.problem ?? row[field]]),
      pairs,
    );
  });
}

test("refuses a cell that could be read two ways, or not at all", async (t) => {
  for (const [heading, good, cell, cause] of [
    ["Shift", "22:00-06:00", "9-5", /could mean 09:00-17:00 or 21:00-05:00/],
    ["Shift", "22:00-06:00", "2:00-10:00", /could mean/],
    ["Shift", "22:00-06:00", "General", /cannot be read. Write it like 22:00-06:00/],
    ["Shift", "22:00-06:00", "08:00-12:00, 13:00-17:00", /cannot be read/],
    ["Weekly Off", "Sun", "S", /cannot be read/],
    ["Weekly Off", "Sun", "Fri-Sun", /cannot be read/],
    ["Weekly Off", "Sun", "2nd Sat, Sun", /cannot be read/],
    ["Joined", "2027-01-31", "04/01/2027", /could mean 2027-01-04 or 2027-04-01/],
    ["Joined", "2027-01-31", "2027-02-30", /cannot be read/],
    ["Joined", "2027-01-31", "2027-01-03T18:30:00Z", /cannot be read/],
    ["Joined", "2027-01-31", "Jan 2027", /cannot be read/],
    ["Status", "Active", "Suspended", /cannot be read/],
    ["Status", "Active", "Resigned - serving notice", /could mean employed or left/],
    ["Status", "Active", "#N/A", /spreadsheet's error/],
  ]) {
    const [first, second] = await readColumn(t, heading, [good, cell]);
    assert.equal(first.problem, undefined);
    assert.match(second.problem ?? `${cell} was taken`, cause);
  }
});

test("takes the order of day and month from the rest of the column, if that agrees", async (t) => {
  const firstOf = async (...others) => (await readColumn(t, "DOJ", ["4/3/2027", ...others]))[0];
  assert.equal((await firstOf("25/03/2027")).joined, "2027-03-04");
  assert.equal((await firstOf("3/25/27 0:00")).joined, "2027-04-03");
  assert.match((await firstOf("25/03/2027", "3/25/2027")).problem, /could mean/);
  assert.match((await firstOf("25 March 2027")).problem, /could mean/);
});

test("tells leavers by a status, or by yes and no", async (t) => {
  for (const [heading, leavers, others] of [
    [
      "Employment Status",
      ["Left", "Voluntarily Terminated", "Terminated for Cause", "In-active", "Ex-Employee"],
      ["Active", "Leave of Absence", "On notice", "", "-"],
    ],
    ["Active?", ["No", "N", "FALSE", "0"], ["Yes", "y", "TRUE", "1"]],
    ["Terminated", ["Yes"], ["No"]],
  ]) {
    const rows = await readColumn(t, heading, [...leavers, ...others]);
    assert.deepEqual(
      rows.map((row) => row.problem ?? row.active),
      [...leavers.map(() => false), ...others.map(() => undefined)],
    );
  }
});

test("takes a last day only from a leaver, whose other cells may be empty", async (t) => {
  const { rows } = await readTable(
    t,
    ["Staff No", "Department", "Manager", "Status", "Last Working Day"],
    ["7", "", "#N/A", "Resigned", "2027-01-02"],
    ["8", "Crane", "N/A", "Active", "soon"],
  );
  assert.deepEqual(rows, [
    { employeeCode: "7", active: false, lastDay: "2027-01-02", line: 2 },
    { employeeCode: "8", department: "Crane", line: 3 },
  ]);
});

test("ignores a new column in which no cell can be read, and a last day with no status", async (t) => {
  const { rows, ignored } = await readTable(
    t,
    ["Employee Code", "Shift", "Status", "Exit Date", "Phone", "First Name", "Surname"],
    ["7", "General", "Married", "2027-01-02", "5550100", "Test", "Operator"],
  );
  assert.deepEqual(rows, [{ employeeCode: "7", name: "Test Operator", line: 2 }]);
  assert.deepEqual(
    ignored.map(({ heading }) => heading),
    ["Shift", "Status", "Exit Date", "Phone"],
  );
});
