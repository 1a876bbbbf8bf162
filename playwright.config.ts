import { defineConfig } from "@playwright/test";
import { browserConfig } from "./dev/browser/browserConfig";

export default defineConfig(browserConfig, {
  testDir: "test/browser",
  testMatch: "*.spec.ts",
  forbidOnly: Boolean(process.env.CI),
});
