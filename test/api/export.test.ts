import { randomUUID } from "node:crypto";
import { addCalendarDays } from "@meterway/domain";
import { millisecondsInDay } from "date-fns/constants";
import Papa from "papaparse";
import { buildReportItem, createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});

function requestExport(query = {}, route = "export") {
  return company.coordinator
    .sendRequest("get", `/contracts/${company.contract.id}/${route}`)
    .query({ from: company.getToday(), to: company.getToday(), ...query });
}

async function exportRows(query = {}) {
  const { text } = await requestExport(query).expect(200);
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

async function closeJob(reportFields = {}, jobFields = {}) {
  const item = buildReportItem(await company.addJob(jobFields), reportFields);
  return (await company.technician.applyItems(item)).reports[0];
}

async function exportPhotoLink() {
  const photoId = randomUUID();
  const report = await closeJob({ photoIds: [photoId] });
  await company.technician.uploadMedia({ id: photoId, reportId: report.id });
  return (await exportRows())[0]["Photo link 1"];
}

describe("rows", () => {
  it("describes a completed job", async () => {
    await closeJob({}, { clientReference: "00417", site: { supplyPointId: "SP-9" } });

    expect(await exportRows()).toMatchObject([
      {
        "Client reference": "00417",
        "Supply point": "SP-9",
        Address: "18 Alder Street",
        Status: "completed",
        Technician: "Ana Ruiz",
        "Scanned serial": "21WM408817",
        "Reading 1": "5042",
        "Unit 1": "m³",
      },
    ]);
  });

  it("gives each register its own columns", async () => {
    await closeJob({
      readings: [
        { register: "Day", value: 10, unit: "kWh" },
        { register: "Night", value: 0, unit: "kWh" },
      ],
    });

    expect(await exportRows()).toMatchObject([{ "Register 2": "Night", "Reading 2": "0" }]);
  });

  it("shows both meters of a replacement", async () => {
    const installedMeter = {
      serial: "NEW123456",
      readings: [{ register: "", value: 1, unit: "" }],
    };
    await closeJob({ installedMeter }, { type: "replacement" });

    expect(await exportRows()).toMatchObject([
      { "Reading 1": "5042", "Installed serial": "NEW123456", "Installed reading 1": "1" },
    ]);
  });

  it("holds one row for a job with two reports", async () => {
    const job = await company.addJob();
    await company.technician.pushItems(buildReportItem(job), buildReportItem(job));

    expect(await exportRows()).toHaveLength(1);
  });
});

describe("selection", () => {
  it.each([
    [false, ["completed"]],
    [true, ["completed", "failed", "planned"]],
  ])("with includeAll=%s exports %j", async (includeAll, expectedStatuses) => {
    await closeJob();
    await closeJob({ outcome: "not_accessible" });
    await company.addJob();

    expect((await exportRows({ includeAll })).map((row) => row.Status)).toEqual(expectedStatuses);
  });

  it("uses the day of closing in the company's time zone", async () => {
    company = await createTestCompany(server, { timeZone: "Asia/Tokyo" });
    const day = addCalendarDays(company.getToday(), -3);
    await closeJob({ closedAt: `${day}T00:30:00+09:00` });

    expect(await exportRows({ from: day, to: day })).toMatchObject([
      { "Closed at": `${day} 00:30` },
    ]);
  });

  it("holds only the header when no job matches", async () => {
    expect((await requestExport()).text).toMatch(/Client reference,.*Photo link 1\r\n$/);
  });

  it("counts the jobs that the export holds", async () => {
    await closeJob();
    await company.addJob();

    expect((await requestExport({}, "export-count")).body).toEqual({ jobCount: 1 });
  });

  it("accepts a range of 92 days", async () => {
    expect((await requestExport({ from: "2027-01-01", to: "2027-04-02" })).status).toBe(200);
  });

  it.each([
    ["2027-04-03", "export_range_too_long"],
    ["2026-12-31", "invalid_date_range"],
    ["03/04/2027", "invalid_request"],
  ])("refuses 2027-01-01 to %s with %s", async (to, code) => {
    const response = await requestExport({ from: "2027-01-01", to });

    expect(response).toMatchObject({ status: 400, body: { error: { code } } });
  });
});

describe("spreadsheet format", () => {
  it("starts with a byte order mark and ends lines with CRLF", async () => {
    const response = await requestExport().responseType("blob");

    expect(response.body.toString()).toMatch(/^\uFEFFClient reference,.*\r\n$/);
  });

  it("writes a decimal comma with the semicolon separator", async () => {
    await closeJob({ readings: [{ register: "", value: 5042.5, unit: "m³" }] });

    expect((await requestExport({ separator: "semicolon" })).text).toContain(";5042,5;m³;");
  });

  it.each(["=1+1", "+39 02", "-2+3", "@SUM(A1)"])("keeps the note %s as text", async (notes) => {
    await closeJob({ notes });

    expect(await exportRows()).toMatchObject([{ Notes: `'${notes}` }]);
  });

  it("keeps a negative longitude as a number", async () => {
    await closeJob({ lng: -3.7 });

    expect(await exportRows()).toMatchObject([{ Longitude: "-3.7" }]);
  });

  it("rounds coordinates to six decimals", async () => {
    await closeJob({ lng: 13.413030000000001 });

    expect(await exportRows()).toMatchObject([{ Longitude: "13.41303" }]);
  });

  it.each(['Marked "old"', "Left, then up", "Left; then up"])(
    "keeps the note %s in one cell",
    async (notes) => {
      await closeJob({ notes });

      expect(await exportRows()).toMatchObject([{ Notes: notes }]);
    },
  );

  it("quotes a note with a line break", async () => {
    await closeJob({ notes: "First\nSecond" });

    expect((await requestExport()).text).toContain(',"First\nSecond",');
  });
});

describe("with forExcel", () => {
  it.each(["00417", "12345678901234", "12E3", "12-2031", "MAR2031"])(
    "writes the reference %s as a text constant",
    async (clientReference) => {
      await closeJob({}, { clientReference });

      expect(await exportRows({ forExcel: true })).toMatchObject([
        { "Client reference": `="${clientReference}"` },
      ]);
    },
  );

  it("leaves readings, dates and other text unchanged", async () => {
    await closeJob();

    expect(await exportRows({ forExcel: true })).toEqual(await exportRows());
  });

  it.each([
    ["=1+1", "'=1+1"],
    ['1"+"2', '1"+"2'],
  ])("keeps the note %s out of a formula", async (notes, expectedCell) => {
    await closeJob({ notes });

    expect(await exportRows({ forExcel: true })).toMatchObject([{ Notes: expectedCell }]);
  });
});

describe("a photo link", () => {
  it("opens without an account", async () => {
    const response = await fetch(await exportPhotoLink());

    expect(await response.text()).toBe("photo bytes");
  });

  it("does not open with a later expiry", async () => {
    const link = (await exportPhotoLink()).replace("expires=", "expires=1");

    expect((await fetch(link)).status).toBe(403);
  });

  it("expires after 90 days", async () => {
    const link = await exportPhotoLink();
    server.advanceClock(91 * millisecondsInDay);

    expect((await fetch(link)).status).toBe(410);
  });
});
