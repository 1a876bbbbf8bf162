import { POSITION_INTERVAL_MS } from "@meterway/domain";
import type { PositionRequest } from "@meterway/domain";
import { Mutex } from "async-mutex";
import type { LocationFix, TrackingNotification } from "../platform/location/LocationProvider";
import { emptyResponseSchema, getErrorCode, ignoreError } from "../shared/api";
import type { Shift } from "../store/schema";
import { selectCurrentUser, selectShift, selectToday } from "../store/selectors/account";
import { coalesceCalls } from "./coalesceCalls";
import type { SyncContext } from "./SyncContext";

/** Keeps location tracking and the server in step with the stored shift. */
export class ShiftTracker {
  private readonly context: SyncContext;
  private readonly sendPosition: (position: PositionRequest) => Promise<void>;
  private readonly positionMutex = new Mutex();
  private readonly trackingMutex = new Mutex();

  /** Tells the server of a shift change that it has not acknowledged. */
  readonly sendShift = coalesceCalls(async () => {
    const { store, api } = this.context;
    const { shift, isShiftSent } = store.getState().values;
    if (isShiftSent || selectCurrentUser(store.getState()).role !== "technician") {
      return;
    }
    const body = { onShift: selectShift(store.getState()) !== null };
    await api.request({ method: "PUT", path: "/shift", body, schema: emptyResponseSchema });
    await store.runTransaction((changes, { values }) => {
      changes.setValues({ isShiftSent: values.shift === shift });
    });
  });

  constructor(context: SyncContext, sendPosition: (position: PositionRequest) => Promise<void>) {
    this.context = context;
    this.sendPosition = sendPosition;
  }

  async startShift(notification: TrackingNotification): Promise<void> {
    const { store, services } = this.context;
    store.updateToday();
    if (!selectShift(store.getState())) {
      const date = selectToday(store.getState());
      await this.storeShift({ startedAt: store.getTimestamp(), date, notification });
    }
    await services.location.requestPermission().catch(ignoreError);
    await this.updateTracking();
  }

  async endShift(): Promise<void> {
    // Tracking stops first, so that it also stops when the disk is full.
    await this.stopTracking();
    if (this.context.store.getState().values.shift) {
      await this.storeShift(null);
    }
  }

  /** Ends a shift that has passed the company's midnight, or whose user is no longer a technician. */
  async endOutdatedShift(): Promise<void> {
    const state = this.context.store.getState();
    const isCurrent = selectShift(state) && selectCurrentUser(state).role === "technician";
    if (state.values.shift && !isCurrent) {
      await this.endShift();
    }
  }

  /** Call it in the foreground only. It does not reject: the next foreground tries again. */
  updateTracking(): Promise<void> {
    const { store, services } = this.context;
    const shift = selectShift(store.getState());
    if (!shift) {
      return this.stopTracking();
    }
    return this.trackingMutex
      .runExclusive(async () => {
        const permission = await services.location.getPermission();
        const isPermitted = permission === "granted" || permission === "reduced";
        if (isPermitted) {
          await services.location.startTracking(shift.notification);
        }
        store.setStatus({ isTrackingLocation: isPermitted });
      })
      .catch(() => store.setStatus({ isTrackingLocation: false }));
  }

  /** Shares `fix` if the user is on shift and the interval has passed. A failed one is dropped. */
  reportFix(fix: LocationFix): Promise<void> {
    const { store } = this.context;
    store.setStatus({ latestFix: fix });
    return this.positionMutex.runExclusive(async () => {
      if (!selectShift(store.getState())) {
        return this.stopTracking();
      }
      const { lastPositionAtMs } = store.getState().values;
      const elapsedMs = Math.abs(store.getTimeMs() - (lastPositionAtMs ?? -Infinity));
      if (elapsedMs >= POSITION_INTERVAL_MS) {
        await this.shareFix(fix).catch(ignoreError);
      }
    });
  }

  private async shareFix({ lat, lng, accuracyM, timestampMs }: LocationFix): Promise<void> {
    const { store, services } = this.context;
    const ageMs = Math.max(0, services.device.getTimeMs() - timestampMs);
    const at = new Date(store.getTimeMs() - ageMs).toISOString();
    await this.sendShift();
    try {
      await this.sendPosition({ lat, lng, accuracyM, at });
    } catch (error) {
      if (getErrorCode(error) === "not_on_shift") {
        await store.runTransaction((changes) => changes.setValues({ isShiftSent: false }));
      }
      throw error;
    }
    await store.runTransaction((changes) =>
      changes.setValues({ lastPositionAtMs: store.getTimeMs() }),
    );
  }

  private stopTracking(): Promise<void> {
    const { store, services } = this.context;
    return this.trackingMutex.runExclusive(async () => {
      await services.location.stopTracking().catch(ignoreError);
      store.setStatus({ isTrackingLocation: false });
    });
  }

  private storeShift(shift: Shift | null): Promise<void> {
    return this.context.store.runTransaction((changes) => {
      changes.setValues({ shift, isShiftSent: false, lastPositionAtMs: null });
    });
  }
}
