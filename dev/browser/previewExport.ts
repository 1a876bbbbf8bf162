import { once } from "node:events";
import path from "node:path";
import { OUTPUT_DIRECTORY, PREVIEW_DIRECTORY } from "../launcher/paths";
import { spawnExpo } from "../launcher/spawnExpo";

export const PREVIEW_EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, "preview");

/** The address of a running preview, such as that of `npm run dev`. Setting it skips the export. */
export const RUNNING_PREVIEW_URL = process.env.PREVIEW_URL;

/** Playwright's global setup, which must be a default export. */
export default async function exportPreview(): Promise<void> {
  if (RUNNING_PREVIEW_URL !== undefined) {
    return;
  }
  const cliArguments = [
    "export",
    "--platform",
    "web",
    "--no-minify",
    "--output-dir",
    PREVIEW_EXPORT_DIRECTORY,
  ];
  const expo = spawnExpo(PREVIEW_DIRECTORY, cliArguments, {});
  await once(expo, "exit");
  if (expo.exitCode !== 0) {
    throw new Error(`expo export exited with ${String(expo.exitCode ?? expo.signalCode)}`);
  }
}
