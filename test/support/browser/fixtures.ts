import { expect } from "@playwright/test";
import type { Page } from "@playwright/test";
import { demoTest } from "../../../dev/browser/demoTest";
import { TestClient } from "../server/TestClient";
import { createTestCompany } from "../server/testCompany";
import type { TestCompany } from "../server/testCompany";

export { expect };
export { fillField, pressButton, pressTab } from "../../../dev/browser/pageActions";
export { signIn } from "../../../dev/browser/signIn";
export { DEMO_LOGINS } from "../../../dev/demo/logins";

interface Fixtures {
  signInToApi: (login: { email: string; password: string }) => Promise<TestClient>;
  /** A second company with no jobs, on the same server as the demo company. */
  company: TestCompany;
  /** Another phone: it shares no storage with `page`. */
  secondPage: Page;
}

/** Fails the test if `page` throws an uncaught error. */
async function provideCheckedPage(page: Page, provideFixture: (page: Page) => Promise<void>) {
  const uncaughtErrors: Error[] = [];
  page.on("pageerror", (error) => uncaughtErrors.push(error));
  await provideFixture(page);
  expect(uncaughtErrors).toEqual([]);
}

export const test = demoTest.extend<Fixtures>({
  signInToApi: ({ server }, provideFixture) =>
    provideFixture(({ email, password }) => TestClient.signIn(server.url, email, password)),
  company: async ({ server, timezoneId }, provideFixture) =>
    provideFixture(await createTestCompany(server, { timeZone: timezoneId })),
  page: ({ page }, provideFixture) => provideCheckedPage(page, provideFixture),
  secondPage: async ({ browser }, provideFixture) => {
    const context = await browser.newContext();
    await provideCheckedPage(await context.newPage(), provideFixture);
    await context.close();
  },
});

/** Returns what `signIn` needs for a member of the `company` fixture. */
export function getLogin({ user, password }: TestClient) {
  return { email: user.email, password };
}
