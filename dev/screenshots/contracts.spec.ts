import { createCompany } from "../../apps/server/src/companies/createCompany";
import { captureState, clickButton, openContracts } from "./contractSteps";
import { test } from "./screenshotTest";

test("contract list and detail", async ({ page }) => {
  await openContracts(page);
  await captureState(page, "Northgate Gas", "contracts");

  await clickButton(page, /NG-REPL-4/);
  await captureState(page, "Finishing on time", "contract-detail");

  await page.getByRole("searchbox").fill("no such street");
  await captureState(page, "jobs match", "contract-no-matches");
});

test("closing a contract", async ({ page }) => {
  await openContracts(page);
  await clickButton(page, /NG-REPL-4/);
  await clickButton(page, "Contract options");
  await captureState(page, "Edit contract", "contract-menu");
  await clickButton(page, "Close contract");
  await captureState(page, "still open", "contract-close");
});

test("closed contract", async ({ page, context }) => {
  await openContracts(page);
  await clickButton(page, /HP-INSP-1/);
  await captureState(page, "Older jobs", "contract-closed");

  await clickButton(page, "Back");
  await context.setOffline(true);
  await clickButton(page, /HP-INSP-1/);
  await captureState(page, "need a connection", "contract-history-offline");
});

test("first contract", async ({ page, server }) => {
  const { user, temporaryPassword } = await createCompany(server.context, {
    name: "Lindt Metering",
    timeZone: "Europe/Rome",
    admin: { displayName: "Lea Lindt", email: "lea@example.com" },
  });
  await openContracts(page, { ...user, password: temporaryPassword });
  await captureState(page, "No contracts yet", "contracts-empty");

  await clickButton(page, "Create your first contract");
  await page.getByLabel("Contract code").fill("SW-2027-Q1");
  await clickButton(page, "Create contract");
  await captureState(page, "Fill in this field.", "contract-editor");

  await page.getByLabel("Client name").fill("Stadtwerke Oberammergau Wasserversorgung GmbH");
  await clickButton(page, "Create contract");
  await captureState(page, "add the first job", "contract-empty");
});

test("export", async ({ page, context }) => {
  await openContracts(page);
  await clickButton(page, /RW-READ-7/);
  await clickButton(page, "Export");
  await captureState(page, "photo links", "export");

  await page.route("**/export?*", (route) => route.abort());
  await clickButton(page, "Export CSV");
  await captureState(page, "could not be downloaded", "export-failed");

  await context.setOffline(true);
  await clickButton(page, "Last month");
  await captureState(page, "needs a connection", "export-offline");

  await clickButton(page, /^From:/);
  for (let index = 0; index < 3; index += 1) {
    await clickButton(page, "Previous month");
  }
  await clickButton(page, /day 15 /);
  await captureState(page, "92 days", "export-range-too-long");
});
