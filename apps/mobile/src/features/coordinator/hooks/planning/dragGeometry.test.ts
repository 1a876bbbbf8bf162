import { computeScrollStep, findAreaAt, MAX_SCROLL_STEP, SCROLL_EDGE_HEIGHT } from "./dragGeometry";

const viewport = { x: 100, y: 200, width: 200, height: 400 };

describe("findAreaAt", () => {
  const scrolledCard = { bounds: { x: 100, y: 120, width: 200, height: 150 }, viewport };
  const nextCard = { bounds: { x: 100, y: 270, width: 200, height: 150 }, viewport };
  const day = { bounds: { x: 120, y: 130, width: 40, height: 50 }, viewport: null };
  const areas = [scrolledCard, nextCard, day];

  it("finds the area that contains the point", () => {
    expect(findAreaAt(areas, { x: 150, y: 220 })).toBe(scrolledCard);
  });

  it("ignores the part of an area that has scrolled out of its viewport", () => {
    expect(findAreaAt(areas, { x: 150, y: 150 })).toBe(day);
  });

  it("gives a shared edge to the area that starts there", () => {
    expect(findAreaAt(areas, { x: 150, y: 270 })).toBe(nextCard);
  });

  it("finds nothing outside every area", () => {
    expect(findAreaAt(areas, { x: 50, y: 220 })).toBeUndefined();
  });
});

describe("computeScrollStep", () => {
  it.each([
    ["at the top edge", { x: 150, y: 200 }, -MAX_SCROLL_STEP],
    ["in the middle", { x: 150, y: 400 }, 0],
    [
      "halfway into the bottom edge",
      { x: 150, y: 600 - SCROLL_EDGE_HEIGHT / 2 },
      MAX_SCROLL_STEP / 2,
    ],
    ["above the viewport", { x: 150, y: 190 }, 0],
    ["beside the viewport", { x: 50, y: 200 }, 0],
  ])("returns the step for a point %s", (_name, point, expected) => {
    expect(computeScrollStep(viewport, point)).toBe(expected);
  });
});
