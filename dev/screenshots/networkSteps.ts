import type { Page, Route } from "@playwright/test";

export const PULL_URL = "**/sync/pull*";
export const CORS_HEADERS = { "access-control-allow-origin": "*" };

function sendServerError(route: Route): Promise<void> {
  const error = { code: "internal_error", message: "Simulated server failure" };
  return route.fulfill({ status: 500, json: { error } });
}

/** Leaves the next request to `urlPattern` unanswered. The result fails it and all later ones. */
export function stallRequest(page: Page, urlPattern: string): () => Promise<void> {
  const stalledRoute = new Promise<Route>((resolve) => void page.route(urlPattern, resolve));
  return async () => {
    await page.route(urlPattern, sendServerError);
    await sendServerError(await stalledRoute);
  };
}
