import { computeRetryDelayMs, INITIAL_RETRY_STATE, isAttemptDue } from "./retryState";

it("doubles the delay from 1 up to 30 minutes", () => {
  const minutes = [1, 2, 3, 4, 5, 6, 2000].map(
    (attempts) => computeRetryDelayMs(attempts) / 60_000,
  );
  expect(minutes).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

it.each([
  [0, true],
  [30, false],
  [600, true],
])("with the next attempt %d minutes away, isAttemptDue is %s", (minutes, expected) => {
  expect(isAttemptDue({ ...INITIAL_RETRY_STATE, nextAttemptAtMs: minutes * 60_000 }, 0)).toBe(
    expected,
  );
});
