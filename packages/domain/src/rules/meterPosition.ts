import type { Site } from "../records/site";
import { computeDistanceM, hasCoordinates, isAccuracyPoor } from "../values/coordinates";
import type { Coordinates } from "../values/coordinates";
import { isFarFromMeter } from "./reviewFlags";

export type MeterPositionWarning = "far_from_meter" | "poor_accuracy";

/** Returns why "Meter is here" needs a confirmation before it saves `fix`, or null. */
export function findMeterPositionWarning(
  site: Pick<Site, "lat" | "lng" | "precision">,
  fix: Coordinates & { accuracyM: number | null },
): MeterPositionWarning | null {
  const isExact = site.precision === "exact" && hasCoordinates(site);
  if (isExact && isFarFromMeter(computeDistanceM(fix, site), fix.accuracyM)) {
    return "far_from_meter";
  }
  return isAccuracyPoor(fix.accuracyM) ? "poor_accuracy" : null;
}
