import { test } from "@playwright/test";
import { SERVER_URL_KEY } from "../preview/automation";
import type { TemporaryServer } from "../server/startTemporaryServer";
import { RUNNING_PREVIEW_URL } from "./previewExport";
import { startDemoServer } from "./startDemoServer";

function getPreviewUrl(server: TemporaryServer): string {
  return RUNNING_PREVIEW_URL ?? server.url;
}

/** Gives each test its own server and demo company, in the browser's time zone. */
export const demoTest = test.extend<{ server: TemporaryServer }>({
  server: async ({ timezoneId }, provideFixture) => {
    const server = await startDemoServer({ timeZone: timezoneId });
    await provideFixture(server);
    await server.stop();
  },
  baseURL: ({ server }, provideFixture) => provideFixture(getPreviewUrl(server)),
  storageState: ({ server }, provideFixture) => {
    const localStorage = [{ name: SERVER_URL_KEY, value: server.url }];
    return provideFixture({
      cookies: [],
      origins: [{ origin: getPreviewUrl(server), localStorage }],
    });
  },
});
