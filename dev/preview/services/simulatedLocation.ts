import type { Coordinates } from "@meterway/domain";
import type {
  LocationFix,
  LocationPermission,
  LocationProvider,
} from "../../../apps/mobile/src/platform/location/LocationProvider";
import type { DeviceConditions } from "../conditions";

const WATCH_INTERVAL_MS = 400;
const TRACKING_INTERVAL_MS = 3000;
/** About one kilometre of latitude. */
const DISTANT_OFFSET_DEGREES = 0.009;

export function createSimulatedLocation(
  { location: condition }: DeviceConditions,
  getPosition: () => Coordinates,
  onTrackedFix: (fix: LocationFix) => void,
): LocationProvider {
  let stopTrackedFixes: (() => void) | undefined;
  const accuracyM = condition === "poor" ? 65 : 6;
  const latOffset = condition === "distant" ? DISTANT_OFFSET_DEGREES : 0;
  const getPermission = (): Promise<LocationPermission> =>
    Promise.resolve(condition === "denied" || condition === "reduced" ? condition : "granted");

  function startFixes(onFix: (fix: LocationFix) => void, intervalMs: number): Promise<() => void> {
    if (condition === "denied") {
      return Promise.reject(new Error("Location permission is denied"));
    }
    const timer = setInterval(() => {
      if (condition !== "none") {
        const { lat, lng } = getPosition();
        onFix({ lat: lat + latOffset, lng, accuracyM, timestampMs: Date.now() });
      }
    }, intervalMs);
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
