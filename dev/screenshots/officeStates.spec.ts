import { PULL_URL, stallRequest } from "./networkSteps";
import { fillSearch, goOffline, signInToNewCompany } from "./officeSteps";
import {
  captureAtText,
  captureMoment,
  DEMO_LOGINS,
  expect,
  fillField,
  pressButton,
  pressTab,
  signIn,
  test,
} from "./screenshotTest";

const TAB_NAMES = ["Planning", "Map", "Review", "Contracts"];

test("first sync", async ({ page }) => {
  const failPull = stallRequest(page, PULL_URL);
  await signIn(page, DEMO_LOGINS.coordinator);
  for (const tabName of TAB_NAMES) {
    await pressTab(page, tabName);
    await expect(page.getByRole("heading", { name: tabName })).toBeVisible();
    await captureMoment(page, `${tabName.toLowerCase()}-loading`);
  }

  await failPull();
  for (const tabName of TAB_NAMES) {
    await pressTab(page, tabName);
    await captureAtText(page, "Try again", `${tabName.toLowerCase()}-error`);
  }

  await goOffline(page);
  await captureAtText(page, "needs a connection", "first-sync-offline");
});

test("empty tabs", async ({ page, server }) => {
  await signInToNewCompany(page, server);
  await captureAtText(page, "Add a technician", "planning-new-company");

  await pressTab(page, "Map");
  await captureAtText(page, "No jobs on the map yet", "map-empty");

  await pressButton(page, "New job");
  await captureAtText(page, "Create one first", "job-new-no-contract");
  await pressButton(page, "Back");

  await pressTab(page, "Contracts");
  await captureAtText(page, "Create your first contract", "contracts-empty");

  await pressTab(page, "Review");
  await captureAtText(page, "Nothing to review", "review-empty");

  await pressButton(page, /^Conflict log/);
  await captureAtText(page, "No conflicts", "conflict-log-empty");
});

test("first job of a company without crews", async ({ page, server }) => {
  await signInToNewCompany(page, server);
  await pressButton(page, "Create a contract");
  await fillField(page, "Client name", "Riverside Water");
  await fillField(page, "Contract code", "RW-1");
  await pressButton(page, "Create contract");
  await pressButton(page, "New job");
  await pressButton(page, /^Site:/);
  await fillSearch(page, "5 Orchard Rise");
  await pressButton(page, "New site");
  await pressButton(page, "Create job");

  await pressButton(page, "Export");
  await captureAtText(page, "No job was completed", "export-empty");
  await page.keyboard.press("Escape");

  await pressButton(page, /^Plan automatically/);
  await captureAtText(page, "No crews yet", "auto-plan-no-crews");
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await captureAtText(page, "No crews yet", "planning-no-crews");

  await pressButton(page, /^5 Orchard Rise/);
  await pressButton(page, "Assign");
  await captureAtText(page, "no crews or technicians", "planning-picker-empty");
  await page.keyboard.press("Escape");

  await pressButton(page, "Site history");
  await captureAtText(page, "No visits yet", "site-history-empty");
  await pressButton(page, "Back");
  await pressButton(page, "Back");

  await pressTab(page, "Map");
  await captureAtText(page, "not on the map yet", "map-no-positions");
});
