/** Leaves room for the error or the last reading below an input. */
export const REVEAL_MARGIN = 48;

interface InputBounds {
  /** From the top of the scrolling content. */
  top: number;
  height: number;
}

/** Returns the smallest scroll offset that shows the whole input, or its top if it does not fit. */
export function computeRevealOffset({ top, height }: InputBounds, viewportHeight: number): number {
  return Math.min(top, top + height + REVEAL_MARGIN - viewportHeight);
}
