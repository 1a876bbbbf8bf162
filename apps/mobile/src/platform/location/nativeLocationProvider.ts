import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { canRequestPermission } from "../canRequestPermission";
import type { LocationFix, LocationPermission, LocationProvider } from "./LocationProvider";

const LOCATION_TASK_NAME = "meterway-location";
/** Shorter than the reporting interval, so that a slightly early fix does not skip a whole one. */
const TRACKING_INTERVAL_MS = 60_000;
const WATCH_INTERVAL_MS = 1000;

function toFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestampMs: Math.round(timestamp),
  };
}

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  const isReduced = response.android?.accuracy === "coarse" || response.ios?.accuracy === "reduced";
  return response.granted && isReduced ? "reduced" : response.status;
}

/** Call it at module scope: the system unregisters a task that fires while undefined. */
export function defineLocationTask(reportFixes: (fixes: LocationFix[]) => Promise<unknown>): void {
  defineTask<{ locations: Location.LocationObject[] }>(
    LOCATION_TASK_NAME,
    async ({ data, error }) => {
      if (error) {
        console.warn("Background location update failed", error);
        return;
      }
      await reportFixes(data.locations.map(toFix));
    },
  );
}

export const nativeLocationProvider: LocationProvider = {
  async getPermission() {
    const response = await Location.getForegroundPermissionsAsync();
    return canRequestPermission(response) ? "undetermined" : toPermission(response);
  },
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),

  async watchPosition(onFix, options) {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.Highest,
        timeInterval: WATCH_INTERVAL_MS,
        distanceInterval: 0,
        mayShowUserSettingsDialog: !options?.isSilent,
      },
      (location) => onFix(toFix(location)),
    );
    return () => subscription.remove();
  },

  startTracking: ({ title, body }) =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      accuracy: Location.Accuracy.Balanced,
      timeInterval: TRACKING_INTERVAL_MS,
      deferredUpdatesInterval: TRACKING_INTERVAL_MS,
      // With the defaults of the next two options, a stationary technician stops reporting.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),

  async stopTracking() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },
};
