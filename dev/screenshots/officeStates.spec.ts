import { signInToNewCompany, stallRequest } from "./officeSteps";
import {
  captureAtText,
  captureMoment,
  DEMO_LOGINS,
  expect,
  pressButton,
  pressTab,
  signIn,
  test,
} from "./screenshotTest";

const TAB_NAMES = ["Planning", "Map", "Review", "Contracts"];

test("first sync", async ({ page }) => {
  const failPull = stallRequest(page, "**/sync/pull*");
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
