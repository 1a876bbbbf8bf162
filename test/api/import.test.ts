import { MAX_IMPORT_FILE_BYTES, MAX_LISTED_ROW_ERROR_COUNT } from "@meterway/domain";
import { BATCH_SIZE } from "../../apps/server/src/importing/batches";
import { importFile, METER_LIST, sendFile } from "../support/server/importActions";
import { createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});

async function getErrorCode(...parameters: Parameters<typeof sendFile>) {
  return (await sendFile(...parameters)).body.error?.code;
}

function pullRecords() {
  return company.coordinator.pullChanges();
}

describe("storing", () => {
  it("stores a row as an unassigned job with its site", async () => {
    await importFile(
      company,
      "Ordine;Indirizzo;Tipo;Data;Lettura\n007;Via Roma 1;Verifica;25/03/2027;12,5",
    );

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

  it("stores a list of more than BATCH_SIZE rows", async () => {
    await importFile(company, `Address${"\nVia Roma 1".repeat(BATCH_SIZE + 1)}`);

    expect((await pullRecords()).sites).toHaveLength(BATCH_SIZE + 1);
  });

  it("stores nothing in a dry run", async () => {
    await importFile(company, METER_LIST, { dryRun: true });

    expect((await pullRecords()).jobs).toEqual([]);
  });

  it("previews an undated row as a new job for today", async () => {
    expect(await importFile(company, METER_LIST, { dryRun: true })).toMatchObject({
      createdCount: 1,
      previewRows: [{ plannedDate: company.getToday() }],
    });
  });

  it("dates undated rows at the start of a future contract", async () => {
    const contract = await company.addContract({ startDate: "2099-01-01" });

    const { previewRows } = await importFile(company, METER_LIST, { contract });

    expect(previewRows).toMatchObject([{ plannedDate: "2099-01-01" }]);
  });

  it("counts every faulty row and lists the first MAX_LISTED_ROW_ERROR_COUNT", async () => {
    const rowErrorCount = MAX_LISTED_ROW_ERROR_COUNT + 1;

    const result = await importFile(company, METER_LIST + "\n;S1;".repeat(rowErrorCount));

    expect(result).toMatchObject({ createdCount: 1, rowErrorCount });
    expect(result.rowErrors).toHaveLength(MAX_LISTED_ROW_ERROR_COUNT);
  });

  it("stores nothing when the last statement fails", async () => {
    await server.queryRows(`ALTER TABLE import_mappings ADD CHECK (company_id <> '${company.id}')`);

    await sendFile(company, METER_LIST).expect(500);

    expect(
      await server.queryRows("SELECT id FROM sites WHERE company_id = $1", [company.id]),
    ).toEqual([]);
  });
});

describe("column mapping", () => {
  const content = "Premises;Asset;Notes\nVia Roma 1;S1;Internal";
  const options = { mapping: { address: [0], meterSerial: [1] } };

  it("returns the columns when no header is known", async () => {
    const { mapping, columns } = await importFile(company, content, { dryRun: true });

    expect(mapping.address).toBeUndefined();
    expect(columns[0]).toEqual({ index: 0, header: "Premises", sampleValue: "Via Roma 1" });
  });

  it("remembers a confirmed mapping by header, with its ignored columns", async () => {
    await importFile(company, content, { options });

    const { mapping } = await importFile(company, "Notes;Asset;Premises\nInternal;S2;Via Roma 2");

    expect(mapping).toEqual({ address: [2], meterSerial: [1] });
  });

  it("does not remember the mapping of a dry run", async () => {
    await importFile(company, content, { options, dryRun: true });

    expect(await getErrorCode(company, content)).toBe("import_options_required");
  });
});

describe("refusals", () => {
  it("names the cause and the option of an open question", async () => {
    const { body } = await sendFile(company, "Address;Date\nVia Roma 1;03/04/2027").expect(400);

    expect(body.error).toEqual({
      code: "import_options_required",
      message: expect.stringMatching(/Row 2: "03\/04\/2027".*importOptions.dateOrder/),
    });
  });

  it("refuses a technician", async () => {
    expect(await getErrorCode(company, METER_LIST, { client: company.technician })).toBe(
      "forbidden",
    );
  });

  it("refuses another company's contract", async () => {
    const { contract } = await createTestCompany(server);

    expect(await getErrorCode(company, METER_LIST, { contract })).toBe("not_found");
  });

  it("refuses a closed contract", async () => {
    const contract = await company.addContract({ status: "closed" });

    expect(await getErrorCode(company, METER_LIST, { contract })).toBe("contract_closed");
  });

  it("refuses a file above MAX_IMPORT_FILE_BYTES", async () => {
    expect(await getErrorCode(company, Buffer.alloc(MAX_IMPORT_FILE_BYTES + 1, "a"))).toBe(
      "file_too_large",
    );
  });

  it.each([
    "{",
    { dateOrder: "year_first" },
    { sheetName: "Missing" },
    { mapping: { address: [9] } },
    { mapping: { address: [0], meterSerial: [1, 2] } },
  ])("refuses the importOptions %j", async (options) => {
    expect(await getErrorCode(company, METER_LIST, { options })).toBe("invalid_request");
  });
});
