import { randomUUID } from "node:crypto";
import { act, screen, waitFor } from "@testing-library/react-native";
import { format, parseISO, setDate, subMonths } from "date-fns";
import Papa from "papaparse";
import supertest from "supertest";
import { launchContractDetail } from "../support/app/contractActions";
import { signOut } from "../support/app/signOut";
import type { TestPhone } from "../support/app/testPhone";
import { pressButton, pressControl } from "../support/app/userActions";
import { buildJobEdit } from "../support/server/testActions";
import {
  buildReportItem,
  createTestCompany,
  type TestCompany,
} from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();
const APPROVAL = { status: "approved", visitNumber: 1 } as const;

async function addCompletedJob({ addJob, technician }: TestCompany, value = 5042.5) {
  const job = await addJob();
  const photoId = randomUUID();
  const report = buildReportItem(job, {
    readings: [{ register: "", value, unit: "m³" }],
    photoIds: [photoId],
  });
  await technician.applyItems(report);
  await technician.uploadMedia({
    id: photoId,
    reportId: report.entityId,
    content: Buffer.from(`photo of ${value}`),
  });
  return job;
}

async function exportCsv({ services: { files, shareSheet } }: TestPhone, delimiter = ",") {
  await pressButton("Export CSV");
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  const text = Buffer.from(files.readBytes(shareSheet.sharedFiles[0].uri)).toString();
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true, delimiter })
    .data;
}

it("acceptance check 11: the CSV of 3 approved jobs has their readings and photo links", async () => {
  const company = await createTestCompany(server);
  await company.addJob();
  for (const value of [5001, 5002, 5003]) {
    await company.coordinator.applyItems(
      buildJobEdit(await addCompletedJob(company, value), APPROVAL),
    );
  }
  const phone = await launchContractDetail(company);

  await pressButton("Export");
  await screen.findByText("3 jobs with readings and photo links");
  const rows = await exportCsv(phone);

  expect(rows.map((row) => row["Reading 1"]).sort()).toEqual(["5001", "5002", "5003"]);
  for (const row of rows) {
    expect(row["Photo link 1"].startsWith(server.url)).toBe(true);
    const photo = await supertest(row["Photo link 1"]).get("").responseType("blob").expect(200);
    expect(photo.body.toString()).toBe(`photo of ${row["Reading 1"]}`);
  }
});

it("refuses a range of more than 92 days", async () => {
  const company = await createTestCompany(server);
  await addCompletedJob(company);
  await launchContractDetail(company);
  const monthCount = 4;
  const fromDate = setDate(subMonths(parseISO(company.getToday()), monthCount), 10);

  await pressButton("Export");
  await pressButton("This month");
  await pressButton(/^From:/);
  for (let index = 0; index < monthCount; index += 1) {
    await pressButton("Previous month");
  }
  await pressButton(format(fromDate, "EEEE d MMMM yyyy"));

  expect(await screen.findByText("Choose a range of 92 days or fewer.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Export CSV" })).toBeDisabled();
});

it("exports open jobs when all jobs are included", async () => {
  const company = await createTestCompany(server);
  await company.addJob();
  const phone = await launchContractDetail(company);

  await pressButton("Export");
  await pressControl("switch", "Include all jobs");

  expect(await exportCsv(phone)).toMatchObject([{ Status: "planned" }]);
});

it("writes a decimal comma with the semicolon separator", async () => {
  const company = await createTestCompany(server);
  await addCompletedJob(company, 5042.5);
  const phone = await launchContractDetail(company);

  await pressButton("Export");
  await pressControl("radio", "Semicolon");

  expect(await exportCsv(phone, ";")).toMatchObject([{ "Reading 1": "5042,5" }]);
});

it("protects a reference's leading zeros for Excel", async () => {
  const company = await createTestCompany(server);
  const job = await company.addJob({ clientReference: "00417" });
  await company.technician.applyItems(buildReportItem(job));
  const phone = await launchContractDetail(company);

  await pressButton("Export");
  await pressControl("switch", "Keep leading zeros in Excel");

  expect(await exportCsv(phone)).toMatchObject([{ "Client reference": '="00417"' }]);
});

it("pushes an unsynced approval before exporting", async () => {
  const company = await createTestCompany(server);
  const job = await addCompletedJob(company);
  const phone = await launchContractDetail(company);
  await phone.setAirplaneMode(true);
  const { submitMutations } = phone.getWorkspace().commands;
  await act(() =>
    submitMutations([{ entity: "job", entityId: job.id, op: "upsert", payload: APPROVAL }]),
  );
  await phone.syncNow();
  // No connectivity event, so only the export can trigger the push.
  phone.services.transport.setAirplaneMode(false);

  await pressButton("Export");

  expect(await exportCsv(phone)).toMatchObject([{ Status: "approved" }]);
});

it("deletes the exported file at sign-out", async () => {
  const company = await createTestCompany(server);
  await addCompletedJob(company);
  const phone = await launchContractDetail(company);
  await pressButton("Export");
  await exportCsv(phone);
  await pressButton("Back");

  await signOut();

  const { files, shareSheet } = phone.services;
  expect(await files.getByteCount(shareSheet.sharedFiles[0].uri)).toBeNull();
});

it("reports a download that fails after the count", async () => {
  const company = await createTestCompany(server);
  await addCompletedJob(company);
  const phone = await launchContractDetail(company);
  await pressButton("Export");
  await screen.findByText("1 job with readings and photo links");
  await phone.setAirplaneMode(true);

  await pressButton("Export CSV");

  expect(await screen.findByText(/The file could not be downloaded/)).toBeVisible();
});

it("says that exporting needs a connection", async () => {
  const company = await createTestCompany(server);
  await addCompletedJob(company);
  const phone = await launchContractDetail(company);
  await phone.setAirplaneMode(true);

  await pressButton("Export");

  expect(await screen.findByText("Exporting needs a connection.")).toBeVisible();
});
