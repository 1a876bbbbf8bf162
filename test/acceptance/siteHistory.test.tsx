import { addCalendarDays } from "@meterway/domain";
import { screen } from "@testing-library/react-native";
import { addClosedJob, buildReadings, launchReportReview } from "../support/app/reviewActions";
import { pressButton } from "../support/app/userActions";
import { buildJobEdit } from "../support/server/testActions";
import { createTestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();

/** Opens today's reading at a site whose meter was replaced before the phone's sync scope begins. */
async function openReportAfterReplacement() {
  const company = await createTestCompany(server);
  const plannedDate = addCalendarDays(company.getToday(), -90);
  const installedMeter = { serial: "26WM000123", readings: buildReadings(2) };
  const replacement = await addClosedJob(
    company,
    "2 Mill Lane",
    { installedMeter, closedAt: `${plannedDate}T12:00:00Z` },
    { type: "replacement", plannedDate },
  );
  await company.coordinator.applyItems(buildJobEdit(replacement, { status: "approved" }));
  const reportFields = { scannedSerial: installedMeter.serial, readings: buildReadings(37) };
  await addClosedJob(company, "2 Mill Lane", reportFields, { siteId: replacement.siteId });
  return launchReportReview(company, "2 Mill Lane");
}

it("charts the consumption across a replacement", async () => {
  await openReportAfterReplacement();

  await pressButton(/Site history/);

  expect(await screen.findByLabelText(/^42 m³ up to/)).toBeVisible();
  expect(screen.getByLabelText(/^35 m³ up to/)).toBeVisible();
});

it("opens a visit that the phone does not hold", async () => {
  await openReportAfterReplacement();

  await pressButton(/Site history/);
  await pressButton(/New meter 26WM000123/);

  expect(await screen.findByText("Removed meter")).toBeVisible();
});

it("shows the stored visits offline and says so", async () => {
  const phone = await openReportAfterReplacement();
  await phone.setAirplaneMode(true);

  await pressButton(/Site history/);

  expect(await screen.findByText(/You are offline. Only the visits saved/)).toBeVisible();
  expect(screen.getByText("1 visit")).toBeVisible();
});
