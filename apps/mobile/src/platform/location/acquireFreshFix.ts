import { MAX_EXACT_ACCURACY_M } from "@meterway/domain";
import type { Device } from "../device/Device";
import type { LocationFix, LocationProvider, WatchOptions } from "./LocationProvider";

/** A watch often starts with a cached fix from the previous stop. */
const MAX_FIX_AGE_MS = 15_000;

interface FixServices {
  location: Pick<LocationProvider, "watchPosition">;
  device: Pick<Device, "getTimeMs">;
}

interface FixOptions extends WatchOptions {
  timeoutMs: number;
  /** A fix at least this accurate ends the search. */
  targetAccuracyM?: number;
  abortSignal?: AbortSignal;
  /** Receives each fix that is the best so far. */
  onProgress?: (bestFix: LocationFix) => void;
}

function getAccuracyM(fix: LocationFix | null): number {
  return fix?.accuracyM ?? Infinity;
}

/**
 * Returns the most accurate fresh fix received before the timeout or abort, or null if there was
 * none or location is unavailable. It never rejects and does not request permission.
 */
export function acquireFreshFix(
  { location, device }: FixServices,
  {
    timeoutMs,
    targetAccuracyM = MAX_EXACT_ACCURACY_M,
    abortSignal,
    onProgress,
    isSilent,
  }: FixOptions,
): Promise<LocationFix | null> {
  if (abortSignal?.aborted) {
    return Promise.resolve(null);
  }
  return new Promise((resolve) => {
    let bestFix: LocationFix | null = null;
    let isFinished = false;
    let stopWatching: (() => void) | undefined;
    const timer = setTimeout(finishSearch, timeoutMs);

    function finishSearch(): void {
      isFinished = true;
      clearTimeout(timer);
      abortSignal?.removeEventListener("abort", finishSearch);
      stopWatching?.();
      resolve(bestFix);
    }

    function handleFix(fix: LocationFix): void {
      const isStale = device.getTimeMs() - fix.timestampMs > MAX_FIX_AGE_MS;
      if (isFinished || isStale || getAccuracyM(fix) > getAccuracyM(bestFix)) {
        return;
      }
      bestFix = fix;
      onProgress?.(fix);
      if (getAccuracyM(fix) <= targetAccuracyM) {
        finishSearch();
      }
    }

    abortSignal?.addEventListener("abort", finishSearch);
    location.watchPosition(handleFix, { isSilent }).then((unsubscribe) => {
      stopWatching = unsubscribe;
      if (isFinished) {
        unsubscribe();
      }
    }, finishSearch);
  });
}
