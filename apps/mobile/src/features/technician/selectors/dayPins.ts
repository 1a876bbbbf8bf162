import { hasCoordinates, isJobClosed } from "@meterway/domain";
import type { Coordinates } from "@meterway/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectDaySections } from "./daySections";
import type { Stop } from "./daySections";

/** Stops at the same coordinates share a pin, because only the top one could be pressed. */
export interface DayPin {
  id: string;
  coordinates: Coordinates;
  /** The first open stop, or else the first. */
  primaryStop: Stop;
  stops: Stop[];
}

export const selectDayPins = createSelector([selectDaySections], ({ today }): DayPin[] => {
  const pins = new Map<string, DayPin>();
  for (const stop of today) {
    if (hasCoordinates(stop.site)) {
      const { lat, lng } = stop.site;
      const id = `${lat},${lng}`;
      const pin = pins.get(id) ?? { id, coordinates: { lat, lng }, primaryStop: stop, stops: [] };
      pin.stops.push(stop);
      if (isJobClosed(pin.primaryStop.job.status) && !isJobClosed(stop.job.status)) {
        pin.primaryStop = stop;
      }
      pins.set(id, pin);
    }
  }
  return [...pins.values()];
});

export const selectUnmappedStops = createSelector([selectDaySections], ({ today }) =>
  today.filter(({ site }) => !hasCoordinates(site)),
);
