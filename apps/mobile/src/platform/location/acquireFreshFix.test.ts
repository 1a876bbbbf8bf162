import { acquireFreshFix } from "./acquireFreshFix";
import type { LocationFix } from "./LocationProvider";

const TIMEOUT_MS = 10_000;
const device = { getTimeMs: () => Date.now() };

jest.useFakeTimers();

function startSearch(abortSignal?: AbortSignal) {
  const unsubscribe = jest.fn();
  const watchPosition = jest.fn(async (_onFix: (fix: LocationFix) => void) => unsubscribe);
  const result = acquireFreshFix(
    { location: { watchPosition }, device },
    { timeoutMs: TIMEOUT_MS, abortSignal },
  );
  const emitFix = (accuracyM: number | null, ageMs = 0) =>
    watchPosition.mock.calls[0][0]({ lat: 45, lng: 9, accuracyM, timestampMs: Date.now() - ageMs });
  return { result, emitFix, unsubscribe };
}

it("returns an accurate fix before the timeout", async () => {
  const { result, emitFix } = startSearch();

  emitFix(8);

  expect(await result).toMatchObject({ accuracyM: 8 });
});

it("ignores an accurate fix that is ten minutes old", async () => {
  const { result, emitFix } = startSearch();

  emitFix(5, 600_000);
  jest.advanceTimersByTime(TIMEOUT_MS);

  expect(await result).toBeNull();
});

it("returns the best of several poor fixes on timeout", async () => {
  const { result, emitFix } = startSearch();

  [90, 45, null, 70].forEach((accuracyM) => emitFix(accuracyM));
  jest.advanceTimersByTime(TIMEOUT_MS);

  expect(await result).toMatchObject({ accuracyM: 45 });
});

it("returns the best fix so far on abort", async () => {
  const controller = new AbortController();
  const { result, emitFix } = startSearch(controller.signal);

  emitFix(60);
  controller.abort();

  expect(await result).toMatchObject({ accuracyM: 60 });
});

it("stops watching on timeout", async () => {
  const { unsubscribe } = startSearch();

  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

it("stops a watch whose subscription arrives after the result", async () => {
  const { result, emitFix, unsubscribe } = startSearch();

  emitFix(8);
  await result;

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

it("returns null when the watch cannot start", async () => {
  const location = { watchPosition: () => Promise.reject(new Error("Location is disabled")) };

  expect(await acquireFreshFix({ location, device }, { timeoutMs: TIMEOUT_MS })).toBeNull();
});
