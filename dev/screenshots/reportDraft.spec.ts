import { randomUUID } from "node:crypto";
import { startNextStop } from "../../test/support/browser/technicianActions";
import { captureAtText, DEMO_LOGINS, fillField, pressButton, test } from "./screenshotTest";
import { findOpenJobId, openMyDay, pushRemoteItem } from "./technicianSteps";

test("failed draft save", async ({ page }) => {
  await openMyDay(page);
  await startNextStop(page);
  await page.goto("/?storage=full");
  await pressButton(page, "Report");
  await fillField(page, "Total reading", "5042");
  await captureAtText(page, "Not saved", "report-not-saved");
});

test("job that changes under a draft", async ({ page, server }) => {
  const { coordinator, technician } = DEMO_LOGINS;
  const jobId = await findOpenJobId(server, "18 Alder Street");
  await openMyDay(page);
  await page.getByRole("link").click();
  await pressButton(page, "Report");
  await fillField(page, "Total reading", "5042");

  const closedAt = new Date().toISOString();
  await pushRemoteItem(page, server, technician, {
    entity: "report",
    entityId: randomUUID(),
    payload: { jobId, visitNumber: 1, outcome: "meter_missing", startedAt: closedAt, closedAt },
  });
  await captureAtText(page, "Someone else has closed this job", "report-job-closed");

  await pushRemoteItem(page, server, coordinator, {
    entity: "job",
    entityId: jobId,
    payload: { status: "reopened", visitNumber: 1, reopenNote: "Look under the hedge." },
  });
  await captureAtText(page, "This draft is from an earlier visit", "report-job-reopened");

  await pushRemoteItem(page, server, coordinator, {
    entity: "job",
    entityId: jobId,
    payload: { crewId: null },
  });
  await captureAtText(page, "This job is no longer on your list", "report-job-removed");
  await pressButton(page, "Back");
  await captureAtText(page, "The office took this job", "job-detail-removed");
});
