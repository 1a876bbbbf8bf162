import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useAppSelector, useCommands } from "../../../../connected/runtime";
import { acquireFreshFix } from "../../../../platform/location/acquireFreshFix";
import type { LocationFix } from "../../../../platform/location/LocationProvider";
import { useServices } from "../../../../platform/ServicesProvider";
import { selectLatestFix } from "../../../../store";

/** Enough for a distance or a dot on the map, and brief enough to spare the battery. */
export const ROUGH_FIX_OPTIONS = { timeoutMs: 10_000, targetAccuracyM: 100 };
const MAX_DISPLAYED_FIX_AGE_MS = 10 * 60_000;

/**
 * Returns a recent fix, or null. It takes one whenever the screen or the app comes to the front,
 * and never asks the user for anything.
 */
export function useOwnPosition(): LocationFix | null {
  const services = useServices();
  const { setLatestFix } = useCommands();

  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      const refreshFix = (): void =>
        void acquireFreshFix(services, {
          ...ROUGH_FIX_OPTIONS,
          isSilent: true,
          abortSignal: controller.signal,
          onProgress: setLatestFix,
        });
      refreshFix();
      const unsubscribe = services.lifecycle.subscribe((isInForeground) => {
        if (isInForeground) {
          refreshFix();
        }
      });
      return () => {
        unsubscribe();
        controller.abort();
      };
    }, [services, setLatestFix]),
  );

  return useAppSelector((state) => {
    const fix = selectLatestFix(state);
    const oldestTimestampMs = services.device.getTimeMs() - MAX_DISPLAYED_FIX_AGE_MS;
    return fix && fix.timestampMs >= oldestTimestampMs ? fix : null;
  });
}
