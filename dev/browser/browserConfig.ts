import { existsSync } from "node:fs";
import path from "node:path";
import { defineConfig } from "@playwright/test";
import { OUTPUT_DIRECTORY } from "../launcher/paths";
import { getMiddayTimeZone } from "../server/getMiddayTimeZone";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const CHROMIUM_ARGUMENTS = [
  "--disable-gpu",
  "--disable-quic",
  "--no-first-run",
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
];

function findChromium(): string {
  const { CHROMIUM_PATH: configuredPath, PATH: searchPath = "" } = process.env;
  const searchedPaths = searchPath
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const executablePath = (configuredPath ? [configuredPath] : searchedPaths).find(existsSync);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found at ${configuredPath || "any directory of PATH"}. ` +
        "Install it, or set CHROMIUM_PATH to its executable.",
    );
  }
  return executablePath;
}

/** The settings that the browser tests and the screenshots share. */
export const browserConfig = defineConfig({
  globalSetup: require.resolve("./previewExport"),
  outputDir: path.join(OUTPUT_DIRECTORY, "browser-results"),
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: getMiddayTimeZone(),
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
});
