export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

interface HitArea {
  bounds: Rectangle;
  /** The list that clips `bounds`, whose rows are also laid out beyond its edges. */
  viewport: Rectangle | null;
}

export const SCROLL_EDGE_HEIGHT = 56;
export const MAX_SCROLL_STEP = 20;

function containsPoint({ x, y, width, height }: Rectangle, point: Point): boolean {
  return point.x >= x && point.x < x + width && point.y >= y && point.y < y + height;
}

/** Returns the first of `areas` whose visible part contains `point`. */
export function findAreaAt<Area extends HitArea>(
  areas: readonly Area[],
  point: Point,
): Area | undefined {
  return areas.find(
    ({ bounds, viewport }) =>
      containsPoint(bounds, point) && (!viewport || containsPoint(viewport, point)),
  );
}

/** Negative near the top edge of `viewport`, positive near its bottom edge, and 0 elsewhere. */
export function computeScrollStep(viewport: Rectangle, point: Point): number {
  if (!containsPoint(viewport, point)) {
    return 0;
  }
  const topDepth = Math.max(0, viewport.y + SCROLL_EDGE_HEIGHT - point.y);
  const bottomDepth = Math.max(0, point.y - (viewport.y + viewport.height - SCROLL_EDGE_HEIGHT));
  return ((bottomDepth - topDepth) / SCROLL_EDGE_HEIGHT) * MAX_SCROLL_STEP;
}
