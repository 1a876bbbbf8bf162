import { stallRequest } from "./networkSteps";
import { fillSearch, goOffline, openOfficeTab, signInToNewCompany } from "./officeSteps";
import {
  captureAtText,
  captureMoment,
  fillField,
  pressButton,
  pressTab,
  test,
} from "./screenshotTest";

test("contract list and detail", async ({ page }) => {
  await openOfficeTab(page, "Contracts");
  await captureAtText(page, "Done today", "contracts");

  await pressButton(page, /NG-REPL-4/);
  await captureAtText(page, "Finishing on time", "contract-detail");

  await fillSearch(page, "no such street");
  await captureAtText(page, "jobs match", "contract-no-matches");
});

test("closing a contract", async ({ page }) => {
  await openOfficeTab(page, "Contracts");
  await pressButton(page, /NG-REPL-4/);
  await pressButton(page, "Contract options");
  await captureAtText(page, "Edit contract", "contract-menu");
  await pressButton(page, "Close contract");
  await captureAtText(page, "still open", "contract-close");
});

test("closed contract", async ({ page }) => {
  await openOfficeTab(page, "Contracts");
  await pressButton(page, /HP-INSP-1/);
  await captureAtText(page, "Older jobs", "contract-closed");

  const failJobRequest = stallRequest(page, "**/jobs/*");
  await pressButton(page, /\d Approved$/);
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  await captureMoment(page, "job-loading");

  await failJobRequest();
  await captureAtText(page, "not on this phone", "job-error");

  await goOffline(page);
  await captureAtText(page, "needs a connection", "job-offline");

  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await pressButton(page, /HP-INSP-1/);
  await captureAtText(page, "need a connection", "contract-history-offline");

  await pressButton(page, "Back");
  await captureAtText(page, "Offline", "contracts-offline");
});

test("first contract", async ({ page, server }) => {
  await signInToNewCompany(page, server);
  await pressTab(page, "Contracts");
  await pressButton(page, "Create your first contract");
  await fillField(page, "Contract code", "SW-2027-Q1");
  await pressButton(page, "Create contract");
  await captureAtText(page, "Fill in this field.", "contract-editor");

  await fillField(page, "Client name", "Stadtwerke Oberammergau Wasserversorgung GmbH");
  await pressButton(page, "Create contract");
  await captureAtText(page, "add the first job", "contract-empty");
});

test("export", async ({ page }) => {
  await openOfficeTab(page, "Contracts");
  await pressButton(page, /RW-READ-7/);
  await pressButton(page, "Export");
  await captureAtText(page, "photo links", "export");

  await page.route("**/export?*", (route) => route.abort());
  await pressButton(page, "Export CSV");
  await captureAtText(page, "could not be downloaded", "export-failed");

  const failCount = stallRequest(page, "**/export-count?*");
  await pressButton(page, "Last month");
  await captureAtText(page, "Counting jobs", "export-loading");

  await failCount();
  await captureAtText(page, "Try again", "export-error");

  await goOffline(page);
  await captureAtText(page, "needs a connection", "export-offline");

  await pressButton(page, /^From:/);
  for (let index = 0; index < 3; index += 1) {
    await pressButton(page, "Previous month");
  }
  await pressButton(page, /day 15 /);
  await captureAtText(page, "92 days", "export-range-too-long");
});
