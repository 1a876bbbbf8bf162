import { renderHook } from "@testing-library/react-native";
import type { MapMarker } from "../../shared/map/MapMarker";
import { useAppendOnlyOrder } from "./useAppendOnlyOrder";

function buildMarker(id: string, { count = 2, lat = 45 } = {}): MapMarker {
  return { kind: "cluster", id, count, coordinates: { lat, lng: 9 }, accessibilityLabel: id };
}

function updateMarkers(markers: MapMarker[]) {
  const { result, rerender } = renderHook(useAppendOnlyOrder, {
    initialProps: [buildMarker("a"), buildMarker("b")],
  });
  rerender(markers);
  return result.current;
}

it("puts a new marker after the mounted ones", () => {
  const markers = updateMarkers([buildMarker("c"), buildMarker("b"), buildMarker("a")]);

  expect(markers.map(({ id }) => id)).toEqual(["a", "b", "c"]);
});

it("treats a marker with a new appearance as new", () => {
  const changedMarker = buildMarker("a", { count: 3 });

  expect(updateMarkers([changedMarker, buildMarker("b")])).toEqual([
    buildMarker("b"),
    changedMarker,
  ]);
});

it("keeps the index of a marker that only moves", () => {
  const markers = [buildMarker("a", { lat: 46 }), buildMarker("b")];

  expect(updateMarkers(markers)).toEqual(markers);
});
