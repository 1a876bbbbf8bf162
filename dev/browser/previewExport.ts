import { once } from "node:events";
import { mkdir } from "node:fs/promises";
import path from "node:path";
import { OUTPUT_DIRECTORY, PREVIEW_DIRECTORY } from "../launcher/paths";
import { spawnExpo } from "../launcher/spawnExpo";

/** The bundle contains the server's address, so the port is fixed for a run. */
export const BROWSER_PORT = Number(process.env.BROWSER_TEST_PORT || 8090);

export const BROWSER_OUTPUT_DIRECTORY = path.join(OUTPUT_DIRECTORY, `browser-${BROWSER_PORT}`);
export const PREVIEW_EXPORT_DIRECTORY = path.join(BROWSER_OUTPUT_DIRECTORY, "preview");

/** Playwright's global setup, which must be a default export. */
export default async function exportPreview(): Promise<void> {
  // Metro caches inlined EXPO_PUBLIC_ values under TMPDIR, so each address needs its own cache.
  const cacheDirectory = path.join(BROWSER_OUTPUT_DIRECTORY, "cache");
  await mkdir(cacheDirectory, { recursive: true });
  const expo = spawnExpo(
    PREVIEW_DIRECTORY,
    ["export", "--platform", "web", "--output-dir", PREVIEW_EXPORT_DIRECTORY],
    { EXPO_PUBLIC_API_URL: `http://127.0.0.1:${BROWSER_PORT}`, TMPDIR: cacheDirectory },
  );
  await once(expo, "exit");
  if (expo.exitCode !== 0) {
    throw new Error(`expo export exited with ${String(expo.exitCode ?? expo.signalCode)}`);
  }
}
