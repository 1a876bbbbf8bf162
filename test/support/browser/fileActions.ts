import { readFile } from "node:fs/promises";
import type { FileChooser, Page } from "@playwright/test";
import { pressButton } from "../../../dev/browser/pageActions";

type PickedFile = Parameters<FileChooser["setFiles"]>[0];

/** Presses a button that opens the document picker, and picks `file`. */
export async function pickFile(page: Page, buttonName: string | RegExp, file: PickedFile) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** Presses a button that opens the share sheet, and returns the shared file's content. */
export async function readSharedFile(page: Page, buttonName: string | RegExp) {
  const download = page.waitForEvent("download");
  await pressButton(page, buttonName);
  return readFile(await (await download).path());
}
