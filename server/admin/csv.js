import { stringify } from "csv-stringify/sync";

const FORMAT = {
  escape_formulas: true,
  // Spreadsheets may split on these too, and a formula could start after one.
  quoted_match: /[;\t]/,
  cast: {
    boolean: String,
    // A lone dash, which is one of the timesheet's marks, is no formula.
    string: (value) => (value === "-" ? { value, escape_formulas: false } : value),
  },
};

/** Starts with a byte-order mark, without which Excel garbles accents. */
export const csvHeader = (columns) => stringify([columns], { ...FORMAT, bom: true });

/** Each row is an array. Text that would run as a formula gets a leading apostrophe. */
export const csvRows = (rows) => stringify(rows, FORMAT);
