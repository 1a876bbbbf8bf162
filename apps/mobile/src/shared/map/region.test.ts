import {
  createRegionAround,
  createRegionAtZoom,
  fitRegion,
  getBoundingBox,
  getZoomLevel,
} from "./region";

const CENTER = { lat: 45.4642, lng: 9.19 };

describe("fitRegion", () => {
  it("returns null for no points", () => {
    expect(fitRegion([])).toBeNull();
  });

  it("shows a single point at street level", () => {
    expect(fitRegion([CENTER])).toEqual(createRegionAround(CENTER));
  });

  it("pads the outermost points", () => {
    const region = fitRegion([
      { lat: 45, lng: 9 },
      { lat: 46, lng: 11 },
    ]);

    expect(region && getBoundingBox(region)).toEqual([8.75, 44.8, 11.25, 46.2]);
  });
});

it.each([3, 12, 19])("reads zoom level %i back from the region created for it", (zoomLevel) => {
  expect(getZoomLevel(createRegionAtZoom(CENTER, zoomLevel, 390), 390)).toBe(zoomLevel);
});
