import type { Coordinates } from "@meterway/domain";
import type {
  LocationFix,
  LocationPermission,
  LocationProvider,
} from "../../../apps/mobile/src/platform/location/LocationProvider";
import type { DeviceConditions } from "../conditions";

const WATCH_INTERVAL_MS = 400;
const TRACKING_INTERVAL_MS = 3000;

export function createSimulatedLocation(
  conditions: DeviceConditions,
  getPosition: () => Coordinates,
  onTrackedFix: (fix: LocationFix) => void,
): LocationProvider {
  let stopTrackedFixes: (() => void) | undefined;
  const accuracyM = conditions.isLocationPoor ? 65 : 6;
  const getPermission = (): Promise<LocationPermission> =>
    Promise.resolve(conditions.isLocationDenied ? "denied" : "granted");

  function startFixes(onFix: (fix: LocationFix) => void, intervalMs: number): Promise<() => void> {
    if (conditions.isLocationDenied) {
      return Promise.reject(new Error("Location permission is denied"));
    }
    const timer = setInterval(
      () => onFix({ ...getPosition(), accuracyM, timestampMs: Date.now() }),
      intervalMs,
    );
    return Promise.resolve(() => clearInterval(timer));
  }

  return {
    getPermission,
    requestPermission: getPermission,
    watchPosition: (onFix) => startFixes(onFix, WATCH_INTERVAL_MS),
    async startTracking() {
      const stopFixes = await startFixes(onTrackedFix, TRACKING_INTERVAL_MS);
      stopTrackedFixes?.();
      stopTrackedFixes = stopFixes;
    },
    stopTracking: () => Promise.resolve(stopTrackedFixes?.()),
  };
}
