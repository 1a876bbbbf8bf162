import type { Page } from "@playwright/test";

const BUNDLED_RESOURCE_TYPES = ["document", "script", "stylesheet", "font"];

/**
 * Restarts the app in an offline context. A phone holds the app's own files, so Playwright
 * supplies those; API requests still fail.
 */
export async function reloadOffline(page: Page) {
  await page.route("**", async (route) => {
    if (BUNDLED_RESOURCE_TYPES.includes(route.request().resourceType())) {
      await route.fulfill({ response: await route.fetch() });
    } else {
      await route.continue();
    }
  });
  await page.reload();
}
