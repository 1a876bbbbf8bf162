import type { Page } from "@playwright/test";

/** A sheet's button comes after the screen's in the document, so the last match is the one on top. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).last().click();
}

export function pressTab(page: Page, name: string): Promise<void> {
  return page.getByRole("tab", { name }).click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole("textbox", { name, exact: true }).fill(text);
}
