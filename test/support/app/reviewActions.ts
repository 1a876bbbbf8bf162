import { buildReportItem } from "../server/testCompany";
import type { TestCompany } from "../server/testCompany";
import { createTestPhone } from "./testPhone";
import { pressButton, pressControl } from "./userActions";

export const NO_ACCESS_REPORT = {
  outcome: "not_accessible",
  noAccessReason: "dog",
  scannedSerial: "",
  readings: [],
};

export function buildReadings(value: number) {
  return [{ register: "", value, unit: "m³" }];
}

/** Adds a job at `address`, which the company's technician closes through the API. */
export async function addClosedJob(
  company: TestCompany,
  address: string,
  reportFields = {},
  jobFields = {},
) {
  const job = await company.addJob({ site: { address }, ...jobFields });
  await company.technician.applyItems(buildReportItem(job, reportFields));
  return getServerJob(company, job);
}

/** Launches the coordinator's phone on the Review tab. */
export async function launchReviewTab({ coordinator }: TestCompany) {
  const phone = createTestPhone(coordinator.serverUrl);
  await phone.launchSignedIn(coordinator);
  await pressControl("tab", /Review/);
  return phone;
}

export async function launchReportReview(company: TestCompany, address: string) {
  const phone = await launchReviewTab(company);
  await pressButton(new RegExp(address));
  return phone;
}

export async function getServerJob(company: TestCompany, { id }: { id: string }) {
  return (await company.getJobView(id)).job;
}
