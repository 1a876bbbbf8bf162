import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import type { ClockState } from "./schema";

export const CLOCK_TOLERANCE_MS = 10 * millisecondsInMinute;
const MAX_PLAUSIBLE_ELAPSED_MS = 5 * 365 * millisecondsInDay;

/**
 * Returns the corrected time. After an implausible jump of the device's clock, time continues from
 * the last known value, so the day's jobs stay in view and the offline session still runs out.
 */
export function advanceClock(clock: ClockState, deviceTimeMs: number): ClockState {
  const isPlausible = (offsetMs: number): boolean => {
    const elapsedMs = deviceTimeMs + offsetMs - clock.timeMs;
    return -CLOCK_TOLERANCE_MS <= elapsedMs && elapsedMs <= MAX_PLAUSIBLE_ELAPSED_MS;
  };
  // An offset of 0 fits when a wrong clock has been set right.
  const offsetMs = [clock.offsetMs, 0].find(isPlausible) ?? clock.timeMs - deviceTimeMs;
  return { offsetMs, timeMs: deviceTimeMs + offsetMs };
}
