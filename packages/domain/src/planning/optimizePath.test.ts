import { optimizePath } from "./optimizePath";

describe("optimizePath", () => {
  it("beats the nearest-neighbor order", () => {
    const stops = [1, -2, 5].map((x) => ({ x, y: 0 }));
    const path = optimizePath(stops, { start: { x: 0, y: 0 } });
    expect(path.map(({ x }) => x)).toEqual([-2, 1, 5]);
  });

  it("finishes next to a fixed end", () => {
    const stops = [2, 1, 3].map((x) => ({ x, y: 0 }));
    const path = optimizePath(stops, { end: { x: 0, y: 0 } });
    expect(path.map(({ x }) => x)).toEqual([3, 2, 1]);
  });

  it("visits a grid in unit steps", () => {
    const grid = Array.from({ length: 36 }, (_, index) => ({
      x: index % 6,
      y: Math.floor(index / 6),
    }));
    const path = optimizePath(grid);
    const stepLengths = path
      .slice(1)
      .map(({ x, y }, index) => Math.hypot(x - path[index].x, y - path[index].y));
    expect(stepLengths).toEqual(Array(35).fill(1));
  });
});
