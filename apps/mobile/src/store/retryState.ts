import { millisecondsInMinute } from "date-fns/constants";
import type { AppErrorDetails } from "../shared/api";
import type { RetryState } from "./schema";

const MAX_RETRY_DELAY_MS = 30 * millisecondsInMinute;
/** Allows for the small clock corrections that every pull makes. */
export const MAX_RETRY_WAIT_MS = MAX_RETRY_DELAY_MS + millisecondsInMinute;

export const INITIAL_RETRY_STATE: RetryState = {
  attempts: 0,
  lastError: null,
  nextAttemptAtMs: null,
  isRejected: false,
};

/** 1, 2, 4, 8, 16 and then 30 minutes. */
export function computeRetryDelayMs(attempts: number): number {
  return Math.min(2 ** (attempts - 1) * millisecondsInMinute, MAX_RETRY_DELAY_MS);
}

/** A wait above the maximum delay means that the clock was set back, and counts as over. */
export function isAttemptDue({ nextAttemptAtMs }: RetryState, nowMs: number): boolean {
  const waitMs = (nextAttemptAtMs ?? nowMs) - nowMs;
  return waitMs <= 0 || waitMs > MAX_RETRY_WAIT_MS;
}

export function markFailed<Row extends RetryState>(
  row: Row,
  lastError: AppErrorDetails,
  nowMs: number,
): Row {
  const attempts = row.attempts + 1;
  return { ...row, attempts, lastError, nextAttemptAtMs: nowMs + computeRetryDelayMs(attempts) };
}

export function markRejected<Row extends RetryState>(row: Row, lastError: AppErrorDetails): Row {
  return { ...row, attempts: row.attempts + 1, lastError, nextAttemptAtMs: null, isRejected: true };
}
