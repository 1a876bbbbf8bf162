import { MAX_IMPORT_FILE_BYTES } from "@meterway/domain";
import { act, screen, waitFor } from "@testing-library/react-native";
import {
  createContract,
  launchContractDetail,
  launchContractsTab,
  pickImportFile,
} from "../support/app/contractActions";
import { pressButton, pressControl } from "../support/app/userActions";
import { createTestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();

async function previewFile(content: string | Uint8Array) {
  const company = await createTestCompany(server);
  const phone = await launchContractDetail(company);
  await pickImportFile(phone, content);
  return { phone, pullRecords: () => act(() => company.coordinator.pullChanges()) };
}

async function mapSerialColumn(columnName: RegExp) {
  await pressButton("Show 13 more fields");
  await pressButton("Meter serial: Not imported");
  await pressControl("radio", columnName);
}

async function confirmImport(jobCountText = "1 job") {
  await pressButton(`Import ${jobCountText}`);
  await screen.findByText(`${jobCountText} imported`);
}

it("stores nothing before the preview is confirmed", async () => {
  const { pullRecords } = await previewFile("Indirizzo;Civico\nVia Roma;1\nVia Roma;2");

  await screen.findByText("Via Roma 2");

  expect(await pullRecords()).toMatchObject({ jobs: [], sites: [] });
});

it("lists the confirmed jobs in the contract", async () => {
  await previewFile("Indirizzo;Civico\nVia Roma;1\nVia Roma;2");

  await confirmImport("2 jobs");
  await pressButton("Done");

  expect(await screen.findByText("2 jobs are unassigned")).toBeVisible();
});

it("imports a column that the user maps", async () => {
  const { pullRecords } = await previewFile("Address,Plate\n2 Mill Lane,21WM40");

  await mapSerialColumn(/21WM40/);
  await confirmImport();

  expect((await pullRecords()).sites).toMatchObject([{ meterSerial: "21WM40" }]);
});

it("remembers the mapping for the contract's next file", async () => {
  const { phone } = await previewFile("Address,Plate\n2 Mill Lane,21WM40");
  await mapSerialColumn(/21WM40/);
  await confirmImport();
  await pressButton("Done");

  await pickImportFile(phone, "Address,Plate\n4 Mill Lane,21WM41");

  expect(await screen.findByRole("button", { name: "Meter serial: Plate" })).toBeVisible();
});

it("finds nothing new in a file that is imported twice", async () => {
  const content = "Address\n2 Mill Lane";
  const { phone } = await previewFile(content);
  await confirmImport();
  await pressButton("Done");

  await pickImportFile(phone, content);

  expect(await screen.findByText("Nothing new to import")).toBeVisible();
});

it("joins a second column to the address", async () => {
  const { pullRecords } = await previewFile("Address,Hamlet\n2 Mill Lane,Askham");

  await pressButton("Address: Address");
  await pressControl("checkbox", /Hamlet/);
  await pressButton("Done");
  await confirmImport();

  expect((await pullRecords()).sites[0].address).toMatch(/^2 Mill Lane,? Askham$/);
});

it("asks which day an ambiguous date is", async () => {
  const { pullRecords } = await previewFile("Address,Date\n2 Mill Lane,03/04/2031");

  await screen.findByText("Which day is 03/04/2031?");
  await pressControl("radio", /4 Mar 2031/);
  await confirmImport();

  expect((await pullRecords()).jobs).toMatchObject([{ plannedDate: "2031-03-04" }]);
});

it("reads a Windows-1252 file after one tap", async () => {
  const bytes = Buffer.from("Adresse\n4 rue H\xe9l\xe8ne d\x92Arc", "latin1");
  const { pullRecords } = await previewFile(bytes);

  await screen.findByText(/not saved as UTF-8/);
  await pressControl("radio", /Hélène d’Arc/);
  await confirmImport();

  expect((await pullRecords()).sites).toMatchObject([{ address: "4 rue Hélène d’Arc" }]);
});

it("names each faulty row and its cause", async () => {
  await previewFile(
    "Work order,Address,Last reading\nA1,2 Mill Lane,5\nA2,,5\nA3,4 Mill Lane,12a4\nA1,6 Mill Lane,5",
  );

  await screen.findByText("These rows will be left out");

  const texts = screen
    .getAllByText(/^Row \d|empty\.|number\.|^Same/)
    .map(({ props }) => props.children);
  expect(texts).toEqual([
    "Row 3",
    "The address is empty.",
    "Row 4",
    "Last reading “12a4” is not a number.",
    "Row 5",
    "Same client reference as row 2.",
  ]);
});

it("names the row of an unbalanced quote", async () => {
  await previewFile('Address\n2 Mill Lane\n"4 Mill Lane\n6 Mill Lane');

  expect(await screen.findByText(/^Row 3 has a missing or stray quotation mark/)).toBeVisible();
});

it("refuses a file above MAX_IMPORT_FILE_BYTES on the phone", async () => {
  await previewFile(new Uint8Array(MAX_IMPORT_FILE_BYTES + 1024 ** 2));

  expect(await screen.findByText(/This file is 21 MB, and the limit is 20 MB/)).toBeVisible();
});

it.each([
  ["the import", () => confirmImport()],
  ["leaving the preview", () => pressButton("Back")],
])("deletes the picked copy after %s", async (_description, finish) => {
  const { phone } = await previewFile("Address\n2 Mill Lane");
  await screen.findByText("2 Mill Lane");

  await finish();

  await waitFor(() => expect(phone.services.files.bytesByUri.size).toBe(0));
});

it("keeps the preview for a retry when the connection drops", async () => {
  const { phone } = await previewFile("Address\n2 Mill Lane");
  await screen.findByText("2 Mill Lane");
  await phone.setAirplaneMode(true);
  await pressButton("Import 1 job");
  await screen.findByText(/The import was interrupted/);

  await phone.setAirplaneMode(false);
  await pressButton("Try again");

  expect(await screen.findByText("1 job imported")).toBeVisible();
});

it("says that importing needs a connection", async () => {
  const phone = await launchContractsTab(await createTestCompany(server));
  await phone.setAirplaneMode(true);
  await createContract("Northgate Gas", "NG-4");

  await pressButton("Import");

  expect(await screen.findByText("Importing needs a connection.")).toBeVisible();
});
