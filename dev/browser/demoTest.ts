import { test } from "@playwright/test";
import type { TemporaryServer } from "../server/startTemporaryServer";
import { startDemoServer } from "./startDemoServer";

/** Gives each test its own server and demo company, in the browser's time zone. */
export const demoTest = test.extend<{ server: TemporaryServer }>({
  server: async ({ timezoneId }, provideFixture) => {
    const server = await startDemoServer({ timeZone: timezoneId });
    await provideFixture(server);
    await server.stop();
  },
  baseURL: ({ server }, provideFixture) => provideFixture(server.url),
});
