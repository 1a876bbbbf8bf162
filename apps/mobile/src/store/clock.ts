import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import type { ClockState } from "./schema";

export const CLOCK_TOLERANCE_MS = 10 * millisecondsInMinute;
const MAX_PLAUSIBLE_ELAPSED_MS = 5 * 365 * millisecondsInDay;

/**
 * Returns the corrected time. After an implausible jump of the device's clock, time continues from
 * the last known value, so the day's jobs stay in view and the offline session still runs out.
 */
export function advanceClock(clock: ClockState, deviceTimeMs: number): ClockState {
  const isPlausible = (timeMs: number, earliestMs: number): boolean =>
    earliestMs - CLOCK_TOLERANCE_MS <= timeMs && timeMs <= clock.timeMs + MAX_PLAUSIBLE_ELAPSED_MS;

  const correctedTimeMs = deviceTimeMs + clock.offsetMs;
  if (isPlausible(correctedTimeMs, clock.timeMs)) {
    return { ...clock, timeMs: correctedTimeMs };
  }
  const wasSetRight = isPlausible(deviceTimeMs, clock.lastContactAtMs);
  const timeMs = wasSetRight ? deviceTimeMs : clock.timeMs;
  return { ...clock, timeMs, offsetMs: timeMs - deviceTimeMs };
}
