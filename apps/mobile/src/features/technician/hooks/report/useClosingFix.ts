import { useEffect, useRef } from "react";
import type { LocationFix } from "../../../../platform/location/LocationProvider";
import { useServices } from "../../../../platform/ServicesProvider";
import { useIsInForeground } from "../useIsInForeground";
import { usePermission } from "../usePermission";

/** Long enough to keep the fix from the door of a cellar that has no reception. */
const MAX_CLOSING_FIX_AGE_MS = 60_000;

interface ClosingFix {
  isLocationDenied: boolean;
  getFreshFix: () => LocationFix | null;
}

/** Watches the position while the editor is open, so that Close never waits. `initialFix` serves until the first arrives. */
export function useClosingFix(hasWorkBegun: boolean, initialFix: LocationFix | null): ClosingFix {
  const { location, device } = useServices();
  const permission = usePermission(location, { canRequest: hasWorkBegun });
  const isInForeground = useIsInForeground();
  const latestFixRef = useRef(initialFix);
  const hasWatchedRef = useRef(false);
  const canWatch = isInForeground && (permission === "granted" || permission === "reduced");

  useEffect(() => {
    if (!canWatch) {
      return;
    }
    // Android's location dialog sends the app to the background, so each refusal starts a new watch.
    const isSilent = hasWatchedRef.current;
    hasWatchedRef.current = true;
    const storeFix = (fix: LocationFix): void => {
      latestFixRef.current = fix;
    };
    const subscription = location.watchPosition(storeFix, { isSilent }).catch(() => null);
    return () => void subscription.then((stopWatching) => stopWatching?.());
  }, [canWatch, location]);

  function getFreshFix(): LocationFix | null {
    const fix = latestFixRef.current;
    return fix && device.getTimeMs() - fix.timestampMs <= MAX_CLOSING_FIX_AGE_MS ? fix : null;
  }

  return { isLocationDenied: permission === "denied", getFreshFix };
}
