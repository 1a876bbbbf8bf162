import type { Page } from "@playwright/test";

export const PULL_URL = "**/sync/pull*";
export const CORS_HEADERS = { "access-control-allow-origin": "*" };

/** Delays every pull. The returned function makes them fail with status 503. */
export async function suspendPulls(page: Page): Promise<() => void> {
  let failPulls = (): void => undefined;
  const failure = new Promise<void>((resolve) => (failPulls = resolve));
  await page.route(PULL_URL, async (route) => {
    await failure;
    await route.fulfill({ status: 503, headers: CORS_HEADERS });
  });
  return failPulls;
}
