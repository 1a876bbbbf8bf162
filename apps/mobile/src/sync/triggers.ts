import { ignoreError } from "../shared/api";
import type { LocalStore } from "../store/LocalStore";
import type { RootState } from "../store/reduxStore";
import { MAX_RETRY_WAIT_MS } from "../store/retryState";
import { selectCurrentUser, selectToday } from "../store/selectors/account";
import { selectPendingItems, selectSendableUploads } from "../store/selectors/syncStatus";
import type { RealtimeConnection } from "./RealtimeConnection";
import type { ShiftTracker } from "./ShiftTracker";
import type { SyncContext } from "./SyncContext";
import type { SyncEngine } from "./SyncEngine";

export const POLL_INTERVAL_MS = 60_000;
const BACKGROUND_INTERVAL_MINUTES = 15;
/** The `job:changed` events within this time cause one pull. */
const CHANGE_COALESCING_MS = 100;

interface TriggerParts {
  context: SyncContext;
  engine: SyncEngine;
  realtime: RealtimeConnection;
  shiftTracker: ShiftTracker;
}

type Unsubscribe = () => void;

function watchState(
  store: LocalStore,
  select: (state: RootState) => unknown,
  onChange: () => void,
): Unsubscribe {
  let previous = select(store.getState());
  return store.redux.subscribe(() => {
    const current = select(store.getState());
    if (current !== previous) {
      previous = current;
      onChange();
    }
  });
}

/** Calls `onDue` whenever the backoff of an item or upload ends. */
function startRetryTimer(store: LocalStore, onDue: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const scheduleRetry = (): void => {
    clearTimeout(timer);
    const state = store.getState();
    const nowMs = store.getTimeMs();
    const delayMs = [...selectPendingItems(state), ...selectSendableUploads(state)]
      .map((row) => (row.nextAttemptAtMs ?? nowMs) - nowMs)
      .reduce((shortest, waitMs) => (waitMs > 0 ? Math.min(shortest, waitMs) : shortest), Infinity);
    if (delayMs <= MAX_RETRY_WAIT_MS) {
      timer = setTimeout(() => {
        onDue();
        scheduleRetry();
      }, delayMs);
    }
  };
  const stopWatchingItems = watchState(store, selectPendingItems, scheduleRetry);
  const stopWatchingUploads = watchState(store, selectSendableUploads, scheduleRetry);
  scheduleRetry();
  return () => {
    stopWatchingItems();
    stopWatchingUploads();
    clearTimeout(timer);
  };
}

/** Starts the socket, the timers and the subscriptions that cause a sync, and runs the first one. */
export function startTriggers({
  context,
  engine,
  realtime,
  shiftTracker,
}: TriggerParts): Unsubscribe {
  const { store, services } = context;
  let changeTimer: ReturnType<typeof setTimeout> | undefined;

  const requestSync = (): void => void engine.syncRecords();
  const handleReconnect = (): void => {
    engine.resetBackoff();
    realtime.reconnect();
    requestSync();
  };
  const handleForeground = (): void => {
    store.updateToday();
    void shiftTracker.updateTracking();
    realtime.reconnect();
    requestSync();
  };
  const handleJobChanged = (): void => {
    changeTimer ??= setTimeout(() => {
      changeTimer = undefined;
      requestSync();
    }, CHANGE_COALESCING_MS);
  };
  const pollTimer = setInterval(() => {
    const { status, values } = store.getState();
    const isShiftUnsent =
      !values.isShiftSent && selectCurrentUser(store.getState()).role === "technician";
    if (!status.isSocketConnected || status.syncErrorCode !== null || isShiftUnsent) {
      requestSync();
    } else {
      void engine.refreshDeviceState();
    }
  }, POLL_INTERVAL_MS);

  const subscriptions = [
    watchState(store, (state) => state.values.outboxSequence, requestSync),
    watchState(store, (state) => state.values.shift, requestSync),
    watchState(store, selectToday, requestSync),
    watchState(
      store,
      (state) => selectCurrentUser(state).role,
      () => void realtime.loadPositions(),
    ),
    startRetryTimer(store, requestSync),
    // A lost connection causes a sync too: its failure is what shows the app as offline.
    services.connectivity.subscribe((isConnected) =>
      isConnected ? handleReconnect() : requestSync(),
    ),
    services.lifecycle.subscribe((isInForeground) => {
      if (isInForeground) {
        handleForeground();
      }
    }),
  ];
  realtime.open({
    onConnect: handleReconnect,
    onJobChanged: handleJobChanged,
    onRefusal: requestSync,
  });
  services.backgroundScheduler.registerSyncTask(BACKGROUND_INTERVAL_MINUTES).catch(ignoreError);
  handleForeground();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearInterval(pollTimer);
    clearTimeout(changeTimer);
    realtime.close();
  };
}
