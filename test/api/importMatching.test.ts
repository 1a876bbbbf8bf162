import { importFile, METER_LIST } from "../support/server/importActions";
import { buildReportItem, createTestCompany, TEST_SERIAL } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const TWENTY_METERS = `Address${"\nVia Roma 1".repeat(20)}`;

const server = setUpTestServer();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});

function pullRecords() {
  return company.coordinator.pullChanges();
}

describe("repeated imports", () => {
  it.each([
    ["references", "Reference;Address\nR1;Via Roma 1\nR2;Via Roma 1", 2],
    ["serials", "Serial;Address\nS1;Via Roma 1\nS2;Via Roma 1", 2],
    ["identical addresses", TWENTY_METERS, 20],
  ])("adds nothing for a list of %s", async (_form, content, rowCount) => {
    await importFile(company, content);

    expect(await importFile(company, content)).toMatchObject({
      createdCount: 0,
      existingCount: rowCount,
    });
    expect((await pullRecords()).sites).toHaveLength(rowCount);
  });

  it("stores a file once when it is sent twice concurrently", async () => {
    await Promise.all([importFile(company, TWENTY_METERS), importFile(company, TWENTY_METERS)]);

    expect((await pullRecords()).jobs).toHaveLength(20);
  });

  it("adds a site for a further meter at the same address", async () => {
    await importFile(company, TWENTY_METERS);

    await importFile(company, `${TWENTY_METERS}\nVia Roma 1`);

    expect((await pullRecords()).sites).toHaveLength(21);
  });

  it("recognises a job after its date and its meter's serial changed", async () => {
    const content = "Address;Serial;Date\nVia Roma 1;S1;2027-03-25";
    await importFile(company, content);
    const [job] = (await pullRecords()).jobs;
    await company.coordinator.applyItems(
      { entity: "job", entityId: job.id, payload: { plannedDate: "2027-04-01" } },
      { entity: "site", entityId: job.siteId, payload: { meterSerial: "S2" } },
    );

    expect(await importFile(company, content)).toMatchObject({ createdCount: 0 });
  });

  it("recognises a job that was entered in the app", async () => {
    await company.addJob();

    expect(await importFile(company, METER_LIST)).toMatchObject({
      createdCount: 0,
      existingCount: 1,
    });
  });

  it("recognises the client reference of a job that was entered in the app", async () => {
    await company.addJob({ clientReference: "R1" });

    expect(await importFile(company, "Reference;Address\nR1;Via Po 2")).toMatchObject({
      existingCount: 1,
    });
  });

  it("adds a job for the same meter on another date", async () => {
    await importFile(company, "Address;Serial;Date\nVia Roma 1;S1;2027-03-25");

    await importFile(company, "Address;Serial;Date\nVia Roma 1;S1;2027-04-25");

    expect(await pullRecords()).toMatchObject({ jobs: [{}, {}], sites: [{ meterSerial: "S1" }] });
  });

  it("imports a deleted job again", async () => {
    await importFile(company, METER_LIST);
    const [job] = (await pullRecords()).jobs;
    await company.coordinator.applyItems({
      entity: "job",
      entityId: job.id,
      op: "delete",
      payload: {},
    });

    expect(await importFile(company, METER_LIST)).toMatchObject({ createdCount: 1 });
  });
});

describe("site reuse in a new contract", () => {
  async function importAndEditAddress(address: string) {
    await importFile(company, METER_LIST);
    const [site] = (await pullRecords()).sites;
    await company.coordinator.applyItems({
      entity: "site",
      entityId: site.id,
      payload: { address },
    });
  }

  it.each([
    ["the same supply point", "POD;Address\nP1;Via Roma 1", "POD;Address\np1;V. Roma 1", 1],
    [
      "the same address and serial",
      "Serial;Address\nS1;Via Roma 1",
      "Serial;Address\ns 1;VIA ROMA, 1",
      1,
    ],
    [
      "an accented address in another case",
      "Address\nRue de l’Été 1",
      "Address\nRUE DE L'ÉTÉ 1",
      1,
    ],
    ["addresses that differ only in non-Latin letters", "Address\nΕρμού 1", "Address\nΑθηνάς 1", 2],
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
    await importFile(company, firstList);

    const result = await importFile(company, secondList, { contract: await company.addContract() });

    expect(result.existingCount).toBe(0);
    expect((await pullRecords()).sites).toHaveLength(siteCount);
  });

  it("keeps the exact position, the access notes and the reported reading", async () => {
    const job = await company.addJob({ site: { precision: "exact", accessNotes: "Gate 4711" } });
    await company.technician.applyItems(buildReportItem(job));
    const content = `Address;Serial;Reading;Lat;Lon;Access\n18 Alder Street;${TEST_SERIAL};5000;45;9;Cellar`;

    await importFile(company, content, { contract: await company.addContract() });

    expect((await pullRecords()).sites).toMatchObject([
      { id: job.siteId, lat: 45.4642, accessNotes: "Gate 4711", lastReading: 5042 },
    ]);
  });

  it("reuses a site by its edited address", async () => {
    await importAndEditAddress("Via Po 2");

    await importFile(company, "Address\nVia Po 2", { contract: await company.addContract() });

    expect((await pullRecords()).sites).toHaveLength(1);
  });

  it("does not overwrite a site whose address was edited since its import", async () => {
    await importAndEditAddress("Via Po 2");

    await importFile(company, METER_LIST, { contract: await company.addContract() });

    const addresses = (await pullRecords()).sites.map(({ address }) => address);
    expect(addresses.sort()).toEqual(["18 Alder Street", "Via Po 2"]);
  });

  it("does not reuse another company's site", async () => {
    const otherCompany = await createTestCompany(server);
    await otherCompany.addJob({ site: { accessNotes: "Gate 4711" } });

    expect((await importFile(company, METER_LIST)).previewRows).toMatchObject([
      { accessNotes: null },
    ]);
  });
});
