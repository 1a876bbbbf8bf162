import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import type { MapHandle } from "../../../apps/mobile/src/platform/map/MapProvider";
import type { MapMarker } from "../../../apps/mobile/src/shared/map/MapMarker";
import { createRegionAround } from "../../../apps/mobile/src/shared/map/region";
import { DrawnMapView } from "./DrawnMapView";
import { TOWN_CENTER } from "./viewport";

const REGION = createRegionAround(TOWN_CENTER);
const MARKER: MapMarker = {
  kind: "job",
  id: "job",
  coordinates: TOWN_CENTER,
  accessibilityLabel: "18 Alder Street",
  status: "planned",
  precision: "exact",
};

it("reports the marker that was pressed", () => {
  const onMarkerPress = jest.fn();
  render(<DrawnMapView initialRegion={REGION} markers={[MARKER]} onMarkerPress={onMarkerPress} />);

  fireEvent.press(screen.getByRole("button", { name: "18 Alder Street" }));

  expect(onMarkerPress).toHaveBeenCalledWith(MARKER);
});

it("reports the new region after animateToRegion", () => {
  const ref = createRef<MapHandle>();
  const onRegionChange = jest.fn();
  render(
    <DrawnMapView ref={ref} initialRegion={REGION} markers={[]} onRegionChange={onRegionChange} />,
  );

  act(() => ref.current?.animateToRegion(createRegionAround({ lat: 45.5, lng: 9.2 })));

  expect(onRegionChange.mock.lastCall[0]).toMatchObject({
    lat: expect.closeTo(45.5, 6),
    lng: expect.closeTo(9.2, 6),
  });
});
