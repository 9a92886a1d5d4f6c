// The timesheet's rows, laid out for reading and printing.
import { FLAG, MARK, weekdayOf } from "#rules";
import { DAILY_COLUMNS, LETTER, summaryColumns } from "./timesheet.js";
import { cellStyle, headingStyle } from "./workbook.js";

const MEANING = {
  [MARK.PRESENT]: "Present",
  [MARK.ABSENT]: "Absent",
  [MARK.NO_RECORD]: "No record",
  [MARK.LEAVE]: "Leave",
  [MARK.OFF]: "Weekly off",
  [MARK.HOLIDAY]: "Holiday",
  [MARK.UNSETTLED]: "Unsettled",
};
const FILL = {
  [MARK.ABSENT]: "FEE2E2",
  [MARK.LEAVE]: "EDE9FE",
  [MARK.OFF]: "E2E8F0",
  [MARK.HOLIDAY]: "CFFAFE",
  [MARK.UNSETTLED]: "FED7AA",
};
const FLAG_WORDS = { [FLAG.OUTSIDE_SITE]: "Outside the site", [FLAG.MOCKED]: "Simulated location" };

const LEGEND = [
  ...Object.entries(LETTER).map(([mark, letter]) => `${MEANING[mark]} (${letter})`),
  "Blank: not employed here, or not over yet",
].join("     ");

const CENTRED = { horizontal: "center" };
const TEXT = cellStyle({ format: "@", wrapText: true });
const CENTRED_TEXT = cellStyle({ format: "@", ...CENTRED });
const LEFT_HEADING = headingStyle();
const CENTRED_HEADING = headingStyle(CENTRED);
const UPRIGHT_HEADING = headingStyle({ ...CENTRED, textRotation: 90 });

const STYLE_OF_LETTER = Object.fromEntries(
  Object.entries(FILL).map(([mark, fill]) => [
    LETTER[mark],
    cellStyle({ format: "@", fill, bold: true, ...CENTRED }),
  ]),
);

/** Returns makers of columns, each of which shows one `field` of rows that have these `fields`. */
function columnsOver(fields) {
  const column = (field, heading, width, headingStyle, toCell) => {
    const at = fields.indexOf(field);
    return { heading, width, headingStyle, cellOf: (row) => toCell(row[at]) };
  };
  const styled =
    (style, convert = (value) => value) =>
    (value) => ({ value: value === null ? null : convert(value), style });
  return {
    text: (field, heading, width, convert) => ({
      ...column(field, heading, width, LEFT_HEADING, styled(TEXT, convert)),
      wraps: true,
    }),
    letter: (field, heading, width) =>
      column(field, heading, width, CENTRED_HEADING, (value) => ({
        value,
        style: STYLE_OF_LETTER[value] ?? CENTRED_TEXT,
      })),
    number: (field, heading, width, { format = "0", convert, upright } = {}) => {
      // "_)" keeps a bracket's width clear of the border.
      const style = cellStyle({ format: `${format}_)`, horizontal: "right" });
      const heads = upright ? UPRIGHT_HEADING : CENTRED_HEADING;
      return column(field, heading, width, heads, styled(style, convert));
    },
  };
}

const whoColumns = ({ text }) => [
  text("employeeCode", "Employee ID", 20),
  text("name", "Name", 26),
  text("department", "Department", 24),
  text("site", "Site", 24),
];

function summaryTable(dates) {
  const make = columnsOver(summaryColumns(dates));
  const days = (field, heading) => make.number(field, heading, 4, { upright: true });
  const minutes = (field, heading) => make.number(field, heading, 7.5, { upright: true });
  const hours = (field, heading) =>
    make.number(field, heading, 8, {
      upright: true,
      format: "0.00",
      convert: (count) => count / 60,
    });
  return {
    name: "Timesheet",
    headingHeight: 96,
    columns: [
      ...whoColumns(make),
      ...dates.map((date) => {
        const dayOfMonth = date.slice(-2);
        return make.letter(dayOfMonth, `${dayOfMonth}\n${weekdayOf(date).slice(0, 2)}`, 4);
      }),
      days("present", MEANING.PRESENT),
      days("absent", MEANING.ABSENT),
      days("noRecord", MEANING.NO_RECORD),
      days("leave", MEANING.LEAVE),
      days("off", MEANING.OFF),
      days("holiday", MEANING.HOLIDAY),
      days("unsettled", MEANING.UNSETTLED),
      days("lateDays", "Late days"),
      minutes("minutesWorked", "Minutes worked"),
      minutes("overtimeMinutes", "Overtime minutes"),
      hours("minutesWorked", "Hours worked"),
      hours("overtimeMinutes", "Overtime hours"),
    ],
  };
}

function dailyTable() {
  const make = columnsOver(DAILY_COLUMNS);
  // A sheet's dates have no zone, and exceljs writes a Date's UTC reading.
  const asDate = { format: "ddd dd mmm", convert: (date) => new Date(date) };
  const asTime = { format: "dd mmm hh:mm", convert: (time) => new Date(`${time}Z`) };
  const inWords = (flags) =>
    flags
      .split(" ")
      .map((flag) => FLAG_WORDS[flag])
      .join(", ");
  return {
    name: "Daily",
    headingHeight: 32,
    filters: true,
    columns: [
      ...whoColumns(make),
      make.number("date", "Date", 13, asDate),
      make.letter("mark", "Mark", 8),
      make.text("shift", "Shift", 14),
      make.number("from", "From", 14, asTime),
      make.number("to", "To", 14, asTime),
      make.number("minutesWorked", "Minutes worked", 11),
      make.number("lateMinutes", "Minutes late", 11),
      make.number("overtimeMinutes", "Overtime minutes", 12),
      make.text("flags", "Flags", 22, inWords),
      make.text("correctedBy", "Corrected by", 20),
      make.text("reason", "Reason", 36),
    ],
  };
}

/** `scope` names the site or person that it is limited to; `standing` says how final it is. */
export function timesheetTables({ dates, scope, standing, summary, daily }) {
  const format = { month: "long", year: "numeric", timeZone: "UTC" };
  const month = new Date(dates[0]).toLocaleDateString("en", format);
  const shared = {
    title: [`Timesheet for ${month}`, ...scope].join(", "),
    notes: [`${standing} A record of time only: neither wages nor a statutory form.`, LEGEND],
    frozenColumns: 2,
  };
  return [
    { ...shared, ...summaryTable(dates), rows: summary },
    { ...shared, ...dailyTable(), rows: daily },
  ];
}
