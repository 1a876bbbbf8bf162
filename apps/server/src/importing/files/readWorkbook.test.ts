import { utils, write as writeXlsx } from "@e965/xlsx";
import { MAX_IMPORT_UNPACKED_BYTES } from "@meterway/domain";
import writeExcelFile from "write-excel-file/universal";
import type { SheetData } from "write-excel-file/universal";
import { parseImportFile } from "../parseImportFile";
import { readWorkbook } from "./readWorkbook";

const DIRECTORY_ENTRY_SIGNATURE = Buffer.from("504b0102", "hex");
const UNCOMPRESSED_SIZE_OFFSET = 24;

async function buildWorkbook(
  sheets: Record<string, SheetData> = { Jobs: [["Address"], ["Via Roma 1"]] },
) {
  const blob = await writeExcelFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: "dd/mm/yyyy" })),
  ).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}

async function parseWorkbook(sheets: Record<string, SheetData>, sheetName?: string) {
  return parseImportFile(await buildWorkbook(sheets), { sheetName }, {});
}

async function buildWorkbookDeclaringSize(byteCount: number) {
  const file = await buildWorkbook();
  file.writeUInt32LE(byteCount, file.indexOf(DIRECTORY_ENTRY_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET);
  return file;
}

async function buildOtherArchive() {
  const archive = (await buildWorkbook()).toString("latin1").replaceAll("xl/", "od/");
  return Buffer.from(archive, "latin1");
}

it("finds the data on a later sheet", async () => {
  const parsedFile = await parseWorkbook({
    Cover: [["Spring route"], ["Prepared by billing"]],
    Jobs: [["Route 4"], [], ["Address"], ["Via Roma 1"]],
  });

  expect(parsedFile).toMatchObject({
    sheetNames: ["Cover", "Jobs"],
    sheetName: "Jobs",
    rows: [{ rowNumber: 4, address: "Via Roma 1" }],
  });
});

it("reads the chosen sheet", async () => {
  const sheets = { North: [["Address"], ["Via Roma 1"]], South: [["Address"], ["Via Po 2"]] };

  expect((await parseWorkbook(sheets, "South")).rows).toMatchObject([{ address: "Via Po 2" }]);
});

it("keeps concurrent workbooks apart", async () => {
  const parsedFiles = await Promise.all([
    parseWorkbook({ North: [["Address"], ["Via Roma 1"]] }),
    parseWorkbook({ South: [["Address"], ["Via Po 2"]] }),
  ]);

  expect(parsedFiles).toMatchObject([{ sheetName: "North" }, { sheetName: "South" }]);
});

it("ignores a hidden sheet", async () => {
  const workbook = utils.book_new(utils.aoa_to_sheet([["Via Po 2"]]), "Last year");
  utils.book_append_sheet(workbook, utils.aoa_to_sheet([["Via Roma 1"]]), "Jobs");
  utils.book_set_sheet_visibility(workbook, "Last year", utils.consts.SHEET_HIDDEN);

  const sheets = await readWorkbook(writeXlsx(workbook, { type: "buffer" }));

  expect(sheets).toMatchObject([{ name: "Jobs" }]);
});

it("reads date and number cells without a question", async () => {
  const parsedFile = await parseWorkbook({
    Jobs: [
      ["Address", "Date", "Reading"],
      ["Via Roma 1", new Date("2027-04-03"), 1.234],
    ],
  });

  expect(parsedFile).toMatchObject({
    questions: [],
    rows: [{ plannedDate: "2027-04-03", lastReadings: [{ value: 1.234 }] }],
  });
});

it.each([
  ["00000000", "00041123"],
  ["000\\-000", "041-123"],
  ['"MT"000000', "MT041123"],
  ["0#####", "041123"],
  ["#,##0", "41123"],
  ["0.00", "41123"],
])("reads the serial 41123 with the number format %s as %s", async (format, meterSerial) => {
  const { rows } = await parseWorkbook({
    Jobs: [
      ["Address", "Serial"],
      ["Via Roma 1", { value: 41123, type: Number, format }],
    ],
  });

  expect(rows).toMatchObject([{ meterSerial }]);
});

it("takes a reading's value, not its rounded display", async () => {
  const { rows } = await parseWorkbook({
    Jobs: [
      ["Address", "Reading"],
      ["Via Roma 1", { value: 12.5, type: Number, format: "00000" }],
    ],
  });

  expect(rows).toMatchObject([{ lastReadings: [{ value: 12.5 }] }]);
});

it("offers a last column that has no header", async () => {
  const { columns } = await parseWorkbook({ Jobs: [["Address"], ["Via Roma 1", "Ring twice"]] });

  expect(columns[1]).toEqual({ index: 1, header: "", sampleValue: "Ring twice" });
});

it("skips the second row of a merged header", async () => {
  const { rows } = await parseWorkbook({
    Jobs: [
      [{ value: "Address", rowSpan: 2 }, "Customer"],
      [null, "Surname"],
      ["Via Roma 1", "Rossi"],
    ],
  });

  expect(rows).toMatchObject([{ address: "Via Roma 1" }]);
});

it("gives a merged cell's value to each of its rows", async () => {
  const { rows } = await parseWorkbook({
    Jobs: [
      ["Date", "Address"],
      [{ value: "2027-04-03", rowSpan: 2 }, "Via Roma 1"],
      [null, "Via Roma 2"],
    ],
  });

  expect(rows).toMatchObject([{ plannedDate: "2027-04-03" }, { plannedDate: "2027-04-03" }]);
});

it.each([
  ["scientific_notation", 1234567890123450],
  ["invalid_text", new Date("2031-12-01")],
])("reports %s for a serial that Excel converted to %p", async (code, serial) => {
  const { rowErrors } = await parseWorkbook({
    Jobs: [
      ["Address", "Serial"],
      ["Via Roma 1", serial],
    ],
  });

  expect(rowErrors).toMatchObject([{ code, field: "meterSerial" }]);
});

it("refuses a workbook above MAX_IMPORT_UNPACKED_BYTES", async () => {
  const file = await buildWorkbookDeclaringSize(MAX_IMPORT_UNPACKED_BYTES + 1);

  await expect(readWorkbook(file)).rejects.toMatchObject({ code: "import_workbook_too_large" });
});

it("refuses a workbook that understates its unpacked size", async () => {
  const file = await buildWorkbookDeclaringSize(1);

  await expect(readWorkbook(file)).rejects.toMatchObject({ code: "import_file_unreadable" });
});

it("refuses a truncated workbook", async () => {
  const file = (await buildWorkbook()).subarray(0, 500);

  await expect(readWorkbook(file)).rejects.toMatchObject({ code: "import_file_unreadable" });
});

it("refuses a ZIP archive that is not a workbook", async () => {
  await expect(readWorkbook(await buildOtherArchive())).rejects.toMatchObject({
    code: "import_file_unreadable",
  });
});

it("reads a workbook after an unreadable one", async () => {
  await Promise.allSettled([readWorkbook(await buildOtherArchive())]);

  expect(await readWorkbook(await buildWorkbook())).toMatchObject([{ name: "Jobs" }]);
});
