import assert from "node:assert/strict";
import { test } from "node:test";
import { gzipSync } from "node:zlib";
import { stringify } from "csv-stringify/sync";
import fc from "fast-check";
import { PlainError } from "../../errors.js";
import { STAFF_HEADER as HEADER } from "../testing/oag.js";
import { readListOf } from "../testing/staffList.js";

const STAFF_COLUMNS = HEADER.split(",");

const PEOPLE = [
  ["007", "Tést, Öperator", "operator", "Crane; night", "North Yard", "S1"],
  ["S1", 'Test "Lead" 監督', "supervisor", "Operations", "North Yard", ""],
];
const ROW = "7,Test Operator,operator,Crane,Yard,S1";

const saved = (options, headings = STAFF_COLUMNS) => stringify([headings, ...PEOPLE], options);
const cellsOf = (rows) => rows.map((row) => STAFF_COLUMNS.map((column) => row[column] ?? ""));

const read = async (t, content) => (await readListOf(t, content)).rows;

const READABLE = {
  commas: saved(),
  "semicolons, a byte-order mark and CRLF": saved({
    delimiter: ";",
    bom: true,
    record_delimiter: "\r\n",
  }),
  tabs: saved({ delimiter: "\t" }),
  "Excel's Unicode Text": Buffer.from(`\uFEFF${saved({ delimiter: "\t" })}`, "utf16le"),
  "big-endian UTF-16": Buffer.from(`\uFEFF${saved()}`, "utf16le").swap16(),
  "an office's headings": saved({}, [
    "Emp. No.",
    "Employee Name",
    "Role",
    "Dept",
    "Work Location",
    "Reports To",
  ]),
  pipes: saved({ delimiter: "|" }),
  "old Mac line endings": saved({ record_delimiter: "\r" }),
  "every cell quoted": saved({ delimiter: ";", quoted: true, quoted_empty: true }),
  "spaces around cells": saved({ delimiter: " , ", quoted: true }),
  "Excel's separator hint": `sep=;\n${saved({ delimiter: ";" })}`,
  "a title with commas, quotes and a heading": `Staff, "all" 6" tall\nSite,North\n\n${saved()}`,
  "empty rows": saved().replaceAll("\n", "\n,,,,,\n\n  \n"),
  "no last cell and no last line ending": saved().slice(0, -2),
  "other spellings of the headings": saved({}, [
    " Employee ID",
    "NAME",
    "Role ",
    "department",
    "Site",
    "supervisor_code",
  ]),
  "columns reordered among others": stringify([
    ["", "Date of\njoining", ...STAFF_COLUMNS.toReversed()],
    ...PEOPLE.map((cells) => ["1", "2020", ...cells.toReversed()]),
  ]),
};
for (const [form, content] of Object.entries(READABLE)) {
  test(`reads a list with ${form}`, async (t) => {
    const rows = await read(t, content);
    assert.deepEqual(cellsOf(rows), PEOPLE);
    assert.ok(rows.every((row) => !row.problem));
  });
}

const REFUSED = {
  "UTF-16 without its mark": [Buffer.from(`${HEADER}\n${ROW}`, "utf16le"), /"CSV UTF-8"/],
  "compressed bytes": [gzipSync(saved()), /not UTF-8.*Save As.*"CSV UTF-8"/],
  nothing: ["", /no header row/],
  "a header alone": [`${HEADER}\n,,,,,\n`, /lists nobody/],
  "no column of IDs": [
    "Staff\nBadge,name,site\n",
    /line 2.*lacks employeeCode.*\n.*Badge \| name \| site$/,
  ],
  "unknown headings": [
    "Staff\nMatricule;Nom;Poste\n1;Test;Grue",
    /^(?!.*UTF).*\n.*: Matricule \| Nom \| Poste$/,
  ],
  "a record number beside the name": [
    "employee_id,name,employee_name\n7,EMP/0001,Test Operator",
    /two columns stand for name: "name" and "employee_name"/,
  ],
  "two columns for one": [`${HEADER},Employee ID\n${ROW},8`, /two columns stand for employeeCode/],
  "an unclosed quote": [`${HEADER}\n${ROW}\n"${ROW}\n${ROW}`, /never closed.*after line 2/],
  "a stray quote that would swallow rows": [
    `${HEADER},notes\n${ROW},"tall\n${ROW},"short"`,
    /line 3: a quote/,
  ],
  "100,001 rows": [`${HEADER}\n${"1,,,,,\n".repeat(100_001)}`, /more than 100,000 rows/],
  "more than 20 MB": [Buffer.alloc(20 * 1024 * 1024 + 1), /larger than 20 MB/],
};
for (const [form, [content, cause]] of Object.entries(REFUSED)) {
  test(`refuses a file of ${form}`, (t) =>
    assert.rejects(read(t, content), (error) => {
      assert.match(error.message, cause);
      return error instanceof PlainError;
    }));
}

test("takes 100,000 rows, not counting a title or empty ones", async (t) => {
  const rows = await read(t, `Staff\n${HEADER}\n,,,,,\n${"1,,,,,\n".repeat(100_000)}`);
  assert.deepEqual([rows.length, rows.at(-1).line], [100_000, 100_003]);
});

test("finds the header below any number of empty rows", async (t) => {
  const [row] = await read(t, `${",\n".repeat(1_000_000)}${HEADER}\n${ROW}`);
  assert.deepEqual([row.name, row.line], ["Test Operator", 1_000_002]);
});

test("numbers each row by the line on which it starts", async (t) => {
  const lines = ['"Staff', 'list"', "", `${HEADER},notes`, `${ROW},"a`, 'b"', ",,,,,,", "", ROW];
  for (const ending of ["\n", "\r\n"]) {
    const rows = await read(t, lines.join(ending));
    assert.deepEqual(
      rows.map((row) => row.line),
      [5, 9],
    );
  }
});

test("marks a row with surplus cells, and an ID that a spreadsheet rounded", async (t) => {
  const lines = [HEADER, `${ROW},,`, `8,Test, Two${ROW.slice(15)}`, `1.23457E+11${ROW.slice(1)}`];
  const [padded, shifted, rounded] = await read(t, lines.join("\n"));
  assert.equal(padded.problem, undefined);
  assert.match(shifted.problem, /more cells than the header/);
  assert.match(rounded.problem, /"1.23457E\+11" was rounded/);
});

test("marks text that a save garbled, and a formula that failed", async (t) => {
  const names = ["Tést", "T?st", "???? ??", "#N/A", "#REF!", "#NAME?", "Test #2"];
  const lines = ["Employee ID,Name,Notes", ...names.map((name) => `7,${name},é? #N/A`)];
  const problems = (await read(t, Buffer.from(lines.join("\n"), "latin1"))).map(
    (row) => row.problem,
  );
  assert.match(problems[0], /^Name "T\uFFFDst" is garbled.*not UTF-8.*Windows-1252.*"CSV UTF-8"$/);
  for (const problem of problems.slice(1, 3)) assert.match(problem, /not Unicode garbled/);
  for (const problem of problems.slice(3, 6)) assert.match(problem, /a spreadsheet's error/);
  assert.equal(problems[6], undefined);
});

test("gives back any text that a spreadsheet saved, with any separator", (t) => {
  const cell = fc.string({ unit: fc.constantFrom(...`aé字😀 ,;|\t"'=\\#`) }).map((s) => `x${s}x`);
  const table = fc.array(fc.array(cell, { minLength: 6, maxLength: 6 }), { minLength: 1 });
  const property = fc.asyncProperty(table, fc.constantFrom(...",;\t|"), async (rows, delimiter) => {
    const content = stringify([STAFF_COLUMNS, ...rows], { delimiter });
    assert.deepEqual(cellsOf(await read(t, content)), rows);
  });
  return fc.assert(property, { seed: 7, numRuns: 60 });
});
