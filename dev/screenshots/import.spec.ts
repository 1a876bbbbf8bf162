import { MAX_IMPORT_FILE_BYTES } from "@meterway/domain";
import type { Page } from "@playwright/test";
import writeExcelFile from "write-excel-file/universal";
import { captureState, clickButton, openContracts } from "./contractSteps";
import { expect, test } from "./screenshotTest";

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

async function pickFile(page: Page, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent("filechooser");
  await clickButton(page, / file$/);
  await (await fileChooser).setFiles({ name, mimeType: "application/octet-stream", buffer });
}

test.beforeEach(async ({ page }) => {
  await openContracts(page);
  await clickButton(page, /RW-READ-7/);
  await clickButton(page, "Import");
});

test("import of a workbook", async ({ page }) => {
  await captureState(page, "A CSV or Excel file", "import-intro");

  await pickFile(page, "route-january.xlsx", await buildWorkbook());
  await captureState(page, "Import 1,200 jobs", "import-preview");

  await clickButton(page, /^Address:/);
  await captureState(page, "joined in the order", "import-address-columns");
  await clickButton(page, "Done");

  await clickButton(page, /^Meter serial:/);
  await captureState(page, "Choose its column", "import-column");
  await page.getByRole("radio", { name: "Matricola" }).click();

  await clickButton(page, "3 Problems");
  await expect(page.getByText("The address is empty.")).toBeInViewport();
  await captureState(page, "Import 1,200 jobs", "import-faulty-rows");

  await clickButton(page, "Import 1,200 jobs");
  await captureState(page, "1,200 jobs imported", "import-result");
});

test("import questions", async ({ page }) => {
  const text = "Adresse;Date;Last reading\n4 rue Hélène Boucher;03/04/2031;1.234";
  await pickFile(page, "tournée.csv", Buffer.from(text, "latin1"));
  await captureState(page, "Which spelling is right?", "import-encoding-question");

  await page.getByRole("radio", { name: "Western Europe" }).click();
  await captureState(page, "Which day is", "import-value-questions");

  await pickFile(page, "unknown.csv", Buffer.from("Work order,Whereabouts\nA1,2 Mill Lane"));
  await captureState(page, "No address column", "import-no-address");
});

test("import failures and progress", async ({ page, context }) => {
  await pickFile(page, "large.csv", Buffer.alloc(MAX_IMPORT_FILE_BYTES + 1024 ** 2));
  await captureState(page, "the limit is", "import-too-large");

  await pickFile(page, "broken.csv", Buffer.from('Address\n"2 Mill Lane\n4 Mill Lane'));
  await captureState(page, "quotation mark", "import-unreadable");

  await context.setOffline(true);
  await pickFile(page, "route.csv", Buffer.from("Address\n2 Mill Lane"));
  await captureState(page, "needs a connection", "import-offline");

  await context.setOffline(false);
  await page.route("**/import?*", () => {});
  await clickButton(page, "Try again");
  await captureState(page, "Sending the file", "import-progress");
});
