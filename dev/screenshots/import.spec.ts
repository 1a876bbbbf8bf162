import { MAX_IMPORT_FILE_BYTES } from "@meterway/domain";
import type { Page } from "@playwright/test";
import writeExcelFile from "write-excel-file/universal";
import { pickFile } from "../../test/support/browser/fileActions";
import { openOfficeTab } from "./officeSteps";
import { captureAtText, pressButton, test } from "./screenshotTest";

const ROUTE_ROWS = [
  ["Ordine", "Indirizzo", "Civico", "Matricola", "Ultima lettura"],
  ...Array.from({ length: 1200 }, (_, index) => [
    `O-${index}`,
    "Via Mazzini",
    `${index + 1}`,
    `24WM${100_000 + index}`,
    `${4000 + index}`,
  ]),
  ["O-A", "", "", "24WM200001", "12"],
  ["O-B", "Via Roma", "4", "24WM200002", "12a4"],
  ["O-7", "Via Roma", "6", "24WM200003", "80"],
];

async function buildWorkbook() {
  const blob = await writeExcelFile([
    {
      sheet: "Note",
      data: [
        ["Giro", "Zona"],
        ["Gennaio", "Centro"],
      ],
    },
    { sheet: "Gennaio", data: ROUTE_ROWS },
  ]).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}

function pickImportFile(page: Page, name: string, buffer: Buffer) {
  return pickFile(page, / file$/, { name, mimeType: "application/octet-stream", buffer });
}

test.beforeEach(async ({ page }) => {
  await openOfficeTab(page, "Contracts");
  await pressButton(page, /RW-READ-7/);
  await pressButton(page, "Import");
});

test("import of a workbook", async ({ page }) => {
  await captureAtText(page, "A CSV or Excel file", "import-intro");

  await pickImportFile(page, "route-january.xlsx", await buildWorkbook());
  await captureAtText(page, "Import 1,200 jobs", "import-preview");

  await pressButton(page, /^Address:/);
  await captureAtText(page, "joined in the order", "import-address-columns");
  await pressButton(page, "Done");

  await pressButton(page, /^Meter serial:/);
  await captureAtText(page, "Choose its column", "import-column");
  await page.getByRole("radio", { name: "Matricola" }).click();

  await pressButton(page, "3 Problems");
  await captureAtText(page, "Same client reference", "import-faulty-rows");

  await page.route("**/import?*", (route) => route.abort(), { times: 1 });
  await pressButton(page, "Import 1,200 jobs");
  await captureAtText(page, "was interrupted", "import-interrupted");

  await pressButton(page, "Try again");
  await captureAtText(page, "1,200 jobs imported", "import-result");
});

test("import questions", async ({ page }) => {
  const text = "Adresse;Date;Last reading\n4 rue Hélène Boucher;03/04/2031;1.234";
  await pickImportFile(page, "tournée.csv", Buffer.from(text, "latin1"));
  await captureAtText(page, "Which spelling is right?", "import-encoding-question");

  await page.getByRole("radio", { name: "Western Europe" }).click();
  await captureAtText(page, "Which day is", "import-value-questions");

  await pickImportFile(page, "unknown.csv", Buffer.from("Work order,Whereabouts\nA1,2 Mill Lane"));
  await captureAtText(page, "No address column", "import-no-address");
});

test("import failures and progress", async ({ page, context }) => {
  await pickImportFile(page, "large.csv", Buffer.alloc(MAX_IMPORT_FILE_BYTES + 1024 ** 2));
  await captureAtText(page, "the limit is", "import-too-large");

  await pickImportFile(page, "broken.csv", Buffer.from('Address\n"2 Mill Lane\n4 Mill Lane'));
  await captureAtText(page, "quotation mark", "import-unreadable");

  await context.setOffline(true);
  await pickImportFile(page, "route.csv", Buffer.from("Address\n2 Mill Lane"));
  await captureAtText(page, "needs a connection", "import-offline");

  await context.setOffline(false);
  await page.route("**/import?*", () => {});
  await pressButton(page, "Try again");
  await captureAtText(page, "Sending the file", "import-progress");
});
