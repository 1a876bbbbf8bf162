/** Lets a busy indicator reach the screen before a computation blocks the JavaScript thread. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
