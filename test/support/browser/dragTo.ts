import { expect } from "@playwright/test";
import type { Locator, Page } from "@playwright/test";

const MOVE_STEP_COUNT = 8;

/** Holds the mouse on a job's button until the drag has started, which disables that button. */
export async function startDrag(page: Page, source: Locator): Promise<void> {
  await source.hover();
  await page.mouse.down();
  await expect(source).toBeDisabled();
}

/** Moves the dragged job to the centre of `target`, which must be on screen. */
export async function moveDrag(page: Page, target: Locator): Promise<void> {
  const box = await target.boundingBox();
  if (!box) {
    throw new Error("target has no bounding box");
  }
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2, { steps: MOVE_STEP_COUNT });
}

/** Drags the job whose button is `source`, and drops it on `target`. */
export async function dragTo(page: Page, source: Locator, target: Locator): Promise<void> {
  await target.scrollIntoViewIfNeeded();
  await startDrag(page, source);
  await moveDrag(page, target);
  await page.mouse.up();
}
