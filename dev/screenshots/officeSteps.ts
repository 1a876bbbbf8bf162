import type { Page } from "@playwright/test";
import { createCompany } from "../../apps/server/src/companies/createCompany";
import type { TemporaryServer } from "../server/startTemporaryServer";
import { DEMO_LOGINS, pressButton, pressTab, signIn } from "./screenshotTest";

/** Signs in as the demo coordinator, and opens a tab after the first pull. */
export async function openOfficeTab(page: Page, tabName: string, url?: string): Promise<void> {
  await signIn(page, DEMO_LOGINS.coordinator, url);
  await page.getByText("Synced", { exact: true }).waitFor();
  await pressTab(page, tabName);
}

/** Signs in as the admin of a company that has no other record. */
export async function signInToNewCompany(page: Page, server: TemporaryServer): Promise<void> {
  const { user, temporaryPassword } = await createCompany(server.context, {
    name: "Newfield Metering",
    timeZone: "Europe/Rome",
    admin: { displayName: "Nora Field", email: "nora@example.com" },
  });
  await signIn(page, { email: user.email, password: temporaryPassword });
}

export function fillSearch(page: Page, query: string): Promise<void> {
  return page.getByRole("searchbox").last().fill(query);
}

/** Searches the open list for `address` and opens the last row that names it. */
export async function openSearchResult(page: Page, address: string): Promise<void> {
  await fillSearch(page, address);
  await pressButton(page, new RegExp(String.raw`\b${address}`));
}

/** Also removes the simulated replies, which would arrive without a connection. */
export async function goOffline(page: Page): Promise<void> {
  await page.unrouteAll();
  await page.context().setOffline(true);
}
