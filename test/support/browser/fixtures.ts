import { expect } from "@playwright/test";
import { demoTest } from "../../../dev/browser/demoTest";
import { TestClient } from "../server/TestClient";
import { createTestCompany } from "../server/testCompany";
import type { TestCompany } from "../server/testCompany";

export { expect };
export { signIn } from "../../../dev/browser/signIn";
export { DEMO_LOGINS } from "../../../dev/demo/logins";

interface Fixtures {
  signInToApi: (login: { email: string; password: string }) => Promise<TestClient>;
  /** A second company with no jobs, on the same server as the demo company. */
  company: TestCompany;
}

export const test = demoTest.extend<Fixtures>({
  signInToApi: ({ server }, provideFixture) =>
    provideFixture(({ email, password }) => TestClient.signIn(server.url, email, password)),
  company: async ({ server, timezoneId }, provideFixture) =>
    provideFixture(await createTestCompany(server, { timeZone: timezoneId })),
  page: async ({ page }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await provideFixture(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Returns what `signIn` needs for a member of the `company` fixture. */
export function getLogin({ user, password }: TestClient) {
  return { email: user.email, password };
}
