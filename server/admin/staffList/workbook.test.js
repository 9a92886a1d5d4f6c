import assert from "node:assert/strict";
import { test } from "node:test";
import ExcelJS from "exceljs";
import JSZip from "jszip";
import { readListOf } from "../testing/staffList.js";

function bookOf(fill) {
  const workbook = new ExcelJS.Workbook();
  fill(workbook.addWorksheet("Staff"), workbook);
  return workbook.xlsx.writeBuffer();
}

const pack = (archive) =>
  archive.generateAsync({
    type: "nodebuffer",
    compression: "DEFLATE",
    compressionOptions: { level: 1 },
  });

test("reads an ID as the sheet shows it", async (t) => {
  const shown = [
    [123, "00000", "00123"],
    [123456, "00000", "123456"],
    [123, "General", "123"],
    [123, "#,##0.00", "123"],
    [7, '"E"\\-000', "E-007"],
    [1234, "000-00;@", "012-34"],
    [123456789012, "0", "123456789012"],
    [{ formula: "100+23", result: 123 }, "0000", "0123"],
    ["00123", "@", "00123"],
  ];
  const book = await bookOf((sheet) => {
    sheet.addRow(["Employee ID"]);
    for (const [value, numFmt] of shown) sheet.addRow([value]).getCell(1).numFmt = numFmt;
  });
  assert.deepEqual(
    (await readListOf(t, book)).rows.map((row) => row.problem ?? row.employeeCode),
    shown.map(([, , text]) => text),
  );
});

test("reads dates, times, styled text, links, flags and merged cells", async (t) => {
  const book = await bookOf((sheet) => {
    sheet.addRows([
      ["Staff list"],
      [],
      ["Employee ID", "Name", "Site", "Joined", "Grace", "Active"],
    ]);
    sheet.addRow([
      "7",
      { richText: [{ text: "சோதனை " }, { text: "Tést" }] },
      "Yard",
      new Date("2027-01-04"),
      15 / 1440,
      true,
    ]);
    sheet.addRow([
      "8",
      { text: "Test Linked", hyperlink: "mailto:test@example.com" },
      null,
      "5 Jan 2027",
      5,
      false,
    ]);
    sheet.getCell("E4").numFmt = "h:mm";
    sheet.getCell("B4").note = "A comment";
    sheet.mergeCells("A1:F1");
    sheet.mergeCells("C4:C5");
  });
  assert.deepEqual((await readListOf(t, book)).rows, [
    {
      employeeCode: "7",
      name: "சோதனை Tést",
      site: "Yard",
      joined: "2027-01-04",
      grace: "15",
      line: 4,
    },
    {
      employeeCode: "8",
      name: "Test Linked",
      site: "Yard",
      joined: "2027-01-05",
      grace: "5",
      active: false,
      line: 5,
    },
  ]);
});

test("reads dates that count from 1904, beside a name for the whole sheet", async (t) => {
  const book = await bookOf((sheet, workbook) => {
    workbook.properties.date1904 = true;
    sheet.addRows([
      ["Employee ID", "Joined"],
      ["7", new Date("2027-01-04")],
    ]);
    sheet.getCell("A1").name = "Everyone";
  });
  const archive = await JSZip.loadAsync(book);
  const xml = (await archive.file("xl/workbook.xml").async("string"))
    .replace('date1904="1"', 'date1904="true"')
    .replace("$A$1", () => "$A$1:$XFD$1048576");
  assert.match(xml, /date1904="true".*XFD/);
  const { rows } = await readListOf(t, await pack(archive.file("xl/workbook.xml", xml)));
  assert.equal(rows[0].joined, "2027-01-04");
});

test("marks errors, and IDs that became dates or lost digits", async (t) => {
  const book = await bookOf((sheet) =>
    sheet.addRows([
      ["Employee ID", "Name"],
      ["7", { error: "#N/A" }],
      ["8", { formula: "Z1/0", result: { error: "#DIV/0!" } }],
      [new Date("2027-01-02"), "Test"],
      [1234567890123450000, "Test"],
    ]),
  );
  const causes = [
    /"#N\/A" is a spreadsheet's error/,
    /"#DIV\/0!" is a/,
    /turned into a date/,
    /rounded/,
  ];
  const { rows } = await readListOf(t, book);
  causes.forEach((cause, at) => assert.match(rows[at].problem, cause));
});

test("reads the first visible sheet with IDs, and names the others", async (t) => {
  const book = await bookOf((cover, workbook) => {
    cover.addRow(["Prepared by the office"]);
    workbook.addWorksheet("Old", { state: "hidden" }).addRows([["Employee ID"], ["6"]]);
    workbook.addWorksheet("North").addRows([["Employee ID"], ["7"]]);
    workbook.addWorksheet("South").addRows([["Employee ID"], ["8"]]);
  });
  const { rows, notes } = await readListOf(t, book);
  assert.deepEqual(rows, [{ employeeCode: "7", line: 2 }]);
  assert.deepEqual(notes, ['Read the sheet "North", and ignored "Staff", "South".']);
});

test("refuses another kind of archive, a cut-off one, and one past 100 MB unpacked", async (t) => {
  const book = await bookOf((sheet) => sheet.addRows([["Employee ID"], ["7"]]));
  const unreadable = /is not a workbook that can be read/;
  await assert.rejects(readListOf(t, book.subarray(0, 2000)), unreadable);
  await assert.rejects(
    readListOf(t, await pack(new JSZip().file("content.xml", "<a/>"))),
    unreadable,
  );
  await assert.rejects(readListOf(t, await bookOf(() => {})), /is empty/);

  const swollen = (await JSZip.loadAsync(book)).file(
    "xl/sharedStrings.xml",
    Buffer.alloc(100 * 1024 * 1024),
  );
  await assert.rejects(readListOf(t, await pack(swollen)), /larger than 100 MB unpacked/);
});
