import { MIN_FREE_STORAGE_BYTES, OFFLINE_SESSION_DAYS } from "@meterway/domain";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { getErrorCode, ignoreError } from "../shared/api";
import type { AppErrorCode } from "../shared/api";
import { advanceClock } from "../store/clock";
import { resetRetryStates } from "../store/commands/outboxCommands";
import { selectPendingItems, selectSendableUploads } from "../store/selectors/syncStatus";
import { coalesceCalls } from "./coalesceCalls";
import type { Puller } from "./Puller";
import { pushOutbox } from "./push";
import type { SessionEvents } from "./session/SessionState";
import type { ShiftTracker } from "./ShiftTracker";
import type { SyncContext } from "./SyncContext";
import { uploadDueFiles } from "./uploads";

interface SyncEngineParts {
  context: SyncContext;
  puller: Puller;
  shiftTracker: ShiftTracker;
  events: SessionEvents;
}

/** Resolves with null if `step` succeeds. */
function captureErrorCode(step: Promise<void>): Promise<AppErrorCode | null> {
  return step.then(() => null, getErrorCode);
}

/** Runs push, pull and uploads. No method rejects: failures are recorded in the store. */
export class SyncEngine {
  private readonly parts: SyncEngineParts;
  private abortController = new AbortController();
  private isAccountDisabled = false;
  private isBackoffResetDue = false;
  private hasLastPullFailed = false;
  private isStopped = false;

  // Two separate queues, so that a slow upload never delays the next push or pull.
  private readonly exchangeRecords = coalesceCalls(() => this.runExchange());
  private readonly uploadFiles = coalesceCalls(async () => {
    await uploadDueFiles(this.parts.context, this.abortController.signal).catch(ignoreError);
    this.endDisabledSessionIfDrained();
  });

  constructor(parts: SyncEngineParts) {
    this.parts = parts;
  }

  /** Resolves after push and pull. The uploads continue. */
  async syncRecords(): Promise<void> {
    if (this.abortController.signal.aborted && !this.isStopped) {
      this.abortController = new AbortController();
    }
    await this.exchangeRecords();
    void this.uploadFiles();
  }

  /** Resolves after the uploads too. */
  async syncAll(): Promise<void> {
    await this.syncRecords();
    await this.uploadFiles();
  }

  /** Makes the next sync send everything that is waiting out a backoff. */
  resetBackoff(): void {
    this.isBackoffResetDue = true;
  }

  /** Cancels the requests in flight without counting them as failed attempts. */
  abortRequests(): void {
    this.abortController.abort();
  }

  stop(): void {
    this.isStopped = true;
    this.abortRequests();
  }

  isOfflineLimitExceeded(): boolean {
    const { store } = this.parts.context;
    const offlineMs = store.getTimeMs() - store.getState().values.clock.lastContactAtMs;
    return offlineMs > OFFLINE_SESSION_DAYS * millisecondsInDay;
  }

  /** Updates what depends on the device alone: the clock, the day, the shift and the free space. */
  async refreshDeviceState(): Promise<void> {
    const { store, services } = this.parts.context;
    const freeByteCount = services.files.getFreeByteCount() ?? Infinity;
    store.setStatus({ isStorageLow: freeByteCount < MIN_FREE_STORAGE_BYTES });
    store.updateToday();
    await store
      .runTransaction((changes, { values }) => {
        const clock = advanceClock(values.clock, services.device.getTimeMs());
        const hasJumped = clock.offsetMs !== values.clock.offsetMs;
        if (hasJumped || clock.timeMs - values.clock.timeMs >= millisecondsInMinute) {
          changes.setValues({ clock });
        }
      })
      .catch(ignoreError);
    await this.parts.shiftTracker.endOutdatedShift().catch(ignoreError);
  }

  private async runExchange(): Promise<void> {
    const { context, puller, shiftTracker } = this.parts;
    const { store } = context;
    const { signal } = this.abortController;
    if (signal.aborted) {
      return;
    }
    await this.refreshDeviceState();

    let pushErrorCode = await captureErrorCode(this.pushItems(signal));
    const pullErrorCode = await captureErrorCode(puller.pullChanges(signal));
    if (pullErrorCode === null) {
      // The pull may have shown that an outage is over, or queued items for a restored server.
      this.isBackoffResetDue ||= this.hasLastPullFailed;
      pushErrorCode = (await captureErrorCode(this.pushItems(signal))) ?? pushErrorCode;
      await shiftTracker.endOutdatedShift().then(shiftTracker.sendShift).catch(ignoreError);
    }

    if (!signal.aborted) {
      this.hasLastPullFailed = pullErrorCode !== null;
      const hasPendingItems = selectPendingItems(store.getState()).length > 0;
      const isUnreachable = pullErrorCode === "network" || pullErrorCode === "invalid_response";
      store.setStatus({
        connection: isUnreachable ? "offline" : "online",
        syncErrorCode: pullErrorCode ?? (hasPendingItems ? pushErrorCode : null),
      });
      await this.updateSession(pullErrorCode);
    }
  }

  private async pushItems(signal: AbortSignal): Promise<void> {
    const { context } = this.parts;
    if (this.isBackoffResetDue) {
      this.isBackoffResetDue = false;
      // On a full disk the reset fails, but due items can still reach the server.
      await resetRetryStates(context.store, (row) => !row.isRejected).catch(ignoreError);
    }
    await pushOutbox(context, signal);
  }

  private async updateSession(pullErrorCode: AppErrorCode | null): Promise<void> {
    const { events, shiftTracker } = this.parts;
    if (pullErrorCode === null) {
      this.isAccountDisabled = false;
      events.onAccountState("active");
    } else if (pullErrorCode === "account_disabled") {
      this.isAccountDisabled = true;
      events.onAccountState("disabled");
      await shiftTracker.endShift().catch(ignoreError);
    } else if (this.isOfflineLimitExceeded()) {
      events.onOfflineLimit();
    }
  }

  /** A disabled user is signed out once nothing is left that the server would still accept. */
  private endDisabledSessionIfDrained(): void {
    const state = this.parts.context.store.getState();
    const rows = [...selectPendingItems(state), ...selectSendableUploads(state)];
    const isGracePeriodOver = rows.some((row) => row.lastError?.code === "account_disabled");
    if (this.isAccountDisabled && (rows.length === 0 || isGracePeriodOver)) {
      this.parts.events.onSessionEnd("disabled");
    }
  }
}
