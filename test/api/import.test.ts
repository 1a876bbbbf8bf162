import {
  importResultSchema,
  MAX_IMPORT_FILE_BYTES,
  MAX_LISTED_ROW_ERROR_COUNT,
} from "@meterway/domain";
import { buildReportItem, createTestCompany, TEST_SERIAL } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const METER_LIST = `Address;Serial;Reading\n18 Alder Street;${TEST_SERIAL};4000`;
const TWENTY_METERS = `Address${"\nVia Roma 1".repeat(20)}`;

const server = setUpTestServer();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});

function sendFile(
  content: string | Buffer,
  { client = company.coordinator, contract = company.contract, dryRun = false, options = {} } = {},
) {
  return client
    .sendRequest("post", `/contracts/${contract.id}/import`)
    .query({ dryRun })
    .field("importOptions", typeof options === "string" ? options : JSON.stringify(options))
    .attach("file", Buffer.from(content), "list.csv");
}

async function importFile(...parameters: Parameters<typeof sendFile>) {
  return importResultSchema.parse((await sendFile(...parameters).expect(200)).body);
}

async function getErrorCode(...parameters: Parameters<typeof sendFile>) {
  return (await sendFile(...parameters)).body.error?.code;
}

function pullRecords() {
  return company.coordinator.pullChanges();
}

describe("storing", () => {
  it("stores a row as an unassigned job with its site", async () => {
    await importFile("Ordine;Indirizzo;Tipo;Data;Lettura\n007;Via Roma 1;Verifica;25/03/2027;12,5");

    expect(await pullRecords()).toMatchObject({
      jobs: [
        {
          clientReference: "007",
          type: "inspection",
          plannedDate: "2027-03-25",
          status: "unassigned",
        },
      ],
      sites: [{ address: "Via Roma 1", lastReading: 12.5, precision: "approximate" }],
    });
  });

  it("stores nothing in a dry run", async () => {
    const result = await importFile(METER_LIST, { dryRun: true });

    expect(result).toMatchObject({
      createdCount: 1,
      previewRows: [{ plannedDate: company.getToday() }],
    });
    expect((await pullRecords()).jobs).toEqual([]);
  });

  it("dates undated rows at the start of a future contract", async () => {
    const contract = await company.addContract({ startDate: "2099-01-01" });

    const { previewRows } = await importFile(METER_LIST, { contract });

    expect(previewRows).toMatchObject([{ plannedDate: "2099-01-01" }]);
  });

  it("counts every faulty row and lists the first MAX_LISTED_ROW_ERROR_COUNT", async () => {
    const rowErrorCount = MAX_LISTED_ROW_ERROR_COUNT + 1;

    const result = await importFile(METER_LIST + "\n;S1;".repeat(rowErrorCount));

    expect(result).toMatchObject({ createdCount: 1, rowErrorCount });
    expect(result.rowErrors).toHaveLength(MAX_LISTED_ROW_ERROR_COUNT);
  });

  it("stores nothing when the last statement fails", async () => {
    await server.queryRows(`ALTER TABLE import_mappings ADD CHECK (company_id <> '${company.id}')`);

    await sendFile(METER_LIST).expect(500);

    expect(
      await server.queryRows("SELECT id FROM sites WHERE company_id = $1", [company.id]),
    ).toEqual([]);
  });
});

describe("repeated imports", () => {
  it.each([
    ["references", "Reference;Address\nR1;Via Roma 1\nR2;Via Roma 1", 2],
    ["serials", "Serial;Address\nS1;Via Roma 1\nS2;Via Roma 1", 2],
    ["identical addresses", TWENTY_METERS, 20],
  ])("adds nothing for a list of %s", async (_form, content, rowCount) => {
    await importFile(content);

    expect(await importFile(content)).toMatchObject({ createdCount: 0, existingCount: rowCount });
    expect((await pullRecords()).sites).toHaveLength(rowCount);
  });

  it("stores a file once when it is sent twice concurrently", async () => {
    await Promise.all([importFile(TWENTY_METERS), importFile(TWENTY_METERS)]);

    expect((await pullRecords()).jobs).toHaveLength(20);
  });

  it("adds a site for a further meter at the same address", async () => {
    await importFile(TWENTY_METERS);

    await importFile(`${TWENTY_METERS}\nVia Roma 1`);

    expect((await pullRecords()).sites).toHaveLength(21);
  });

  it("recognises a job after its date and its meter's serial changed", async () => {
    const content = "Address;Serial;Date\nVia Roma 1;S1;2027-03-25";
    await importFile(content);
    const [job] = (await pullRecords()).jobs;
    await company.coordinator.applyItems(
      { entity: "job", entityId: job.id, payload: { plannedDate: "2027-04-01" } },
      { entity: "site", entityId: job.siteId, payload: { meterSerial: "S2" } },
    );

    expect(await importFile(content)).toMatchObject({ createdCount: 0 });
  });

  it("recognises a job that was entered in the app", async () => {
    await company.addJob();

    expect(await importFile(METER_LIST)).toMatchObject({ createdCount: 0, existingCount: 1 });
  });

  it("adds a job for the same meter on another date", async () => {
    await importFile("Address;Serial;Date\nVia Roma 1;S1;2027-03-25");

    await importFile("Address;Serial;Date\nVia Roma 1;S1;2027-04-25");

    expect(await pullRecords()).toMatchObject({ jobs: [{}, {}], sites: [{ meterSerial: "S1" }] });
  });

  it("imports a deleted job again", async () => {
    await importFile(METER_LIST);
    const [job] = (await pullRecords()).jobs;
    await company.coordinator.applyItems({
      entity: "job",
      entityId: job.id,
      op: "delete",
      payload: {},
    });

    expect(await importFile(METER_LIST)).toMatchObject({ createdCount: 1 });
  });
});

describe("site reuse in a new contract", () => {
  it.each([
    ["the same supply point", "POD;Address\nP1;Via Roma 1", "POD;Address\np1;V. Roma 1", 1],
    [
      "the same address and serial",
      "Serial;Address\nS1;Via Roma 1",
      "Serial;Address\ns 1;VIA ROMA, 1",
      1,
    ],
    ["the only site at an address", "Serial;Address\nS1;Via Roma 1", "Address\nVia Roma 1", 1],
    ["twenty unidentified meters", TWENTY_METERS, TWENTY_METERS, 20],
    ["another serial", "Serial;Address\nS1;Via Roma 1", "Serial;Address\nS2;Via Roma 1", 2],
    [
      "another supply point",
      "POD;Serial;Address\nP1;0;Via Po",
      "POD;Serial;Address\nP2;0;Via Po",
      2,
    ],
  ])("counts the sites for %s", async (_case, firstList, secondList, siteCount) => {
    await importFile(firstList);

    const result = await importFile(secondList, { contract: await company.addContract() });

    expect(result.existingCount).toBe(0);
    expect((await pullRecords()).sites).toHaveLength(siteCount);
  });

  it("keeps the exact position, the access notes and the reported reading", async () => {
    const job = await company.addJob({ site: { precision: "exact", accessNotes: "Gate 4711" } });
    await company.technician.applyItems(buildReportItem(job));
    const content = `Address;Serial;Reading;Lat;Lon;Access\n18 Alder Street;${TEST_SERIAL};5000;45;9;Cellar`;

    await importFile(content, { contract: await company.addContract() });

    expect((await pullRecords()).sites).toMatchObject([
      { id: job.siteId, lat: 45.4642, accessNotes: "Gate 4711", lastReading: 5042 },
    ]);
  });

  it("does not reuse another company's site", async () => {
    const otherCompany = await createTestCompany(server);
    await otherCompany.addJob({ site: { accessNotes: "Gate 4711" } });

    expect((await importFile(METER_LIST)).previewRows).toMatchObject([{ accessNotes: null }]);
  });
});

describe("column mapping", () => {
  const content = "Premises;Asset;Notes\nVia Roma 1;S1;Internal";
  const options = { mapping: { address: [0], meterSerial: [1] } };

  it("returns the columns when no header is known", async () => {
    const { mapping, columns } = await importFile(content, { dryRun: true });

    expect(mapping.address).toBeUndefined();
    expect(columns[0]).toEqual({ index: 0, header: "Premises", sampleValue: "Via Roma 1" });
  });

  it("remembers a confirmed mapping by header, with its ignored columns", async () => {
    await importFile(content, { options });

    const { mapping } = await importFile("Notes;Asset;Premises\nInternal;S2;Via Roma 2");

    expect(mapping).toEqual({ address: [2], meterSerial: [1] });
  });

  it("does not remember the mapping of a dry run", async () => {
    await importFile(content, { options, dryRun: true });

    expect(await getErrorCode(content)).toBe("import_options_required");
  });
});

describe("refusals", () => {
  it("names the cause and the option of an open question", async () => {
    const { body } = await sendFile("Address;Date\nVia Roma 1;03/04/2027").expect(400);

    expect(body.error).toEqual({
      code: "import_options_required",
      message: expect.stringMatching(/Row 2: "03\/04\/2027".*importOptions.dateOrder/),
    });
  });

  it("refuses a technician", async () => {
    expect(await getErrorCode(METER_LIST, { client: company.technician })).toBe("forbidden");
  });

  it("refuses another company's contract", async () => {
    const { contract } = await createTestCompany(server);

    expect(await getErrorCode(METER_LIST, { contract })).toBe("not_found");
  });

  it("refuses a closed contract", async () => {
    const contract = await company.addContract({ status: "closed" });

    expect(await getErrorCode(METER_LIST, { contract })).toBe("contract_closed");
  });

  it("refuses a file above MAX_IMPORT_FILE_BYTES", async () => {
    expect(await getErrorCode(Buffer.alloc(MAX_IMPORT_FILE_BYTES + 1, "a"))).toBe("file_too_large");
  });

  it.each([
    "{",
    { dateOrder: "year_first" },
    { sheetName: "Missing" },
    { mapping: { address: [9] } },
    { mapping: { address: [0], meterSerial: [1, 2] } },
  ])("refuses the importOptions %j", async (options) => {
    expect(await getErrorCode(METER_LIST, { options })).toBe("invalid_request");
  });
});
