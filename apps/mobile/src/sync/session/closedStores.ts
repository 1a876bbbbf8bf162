import { millisecondsInDay } from "date-fns/constants";
import { advanceClock } from "../../store/clock";
import { deleteStoreIfSynced } from "../../store/erasure";
import type { LocalStore, StoreServices } from "../../store/LocalStore";
import { loadDeviceSettings, saveDeviceSettings } from "./DeviceSettings";
import type { ClosedStore } from "./DeviceSettings";

/** Longer than an open store's retention: only its user's next sign-in can reveal a restore. */
export const CLOSED_STORE_RETENTION_DAYS = 30;

/** Starts the retention period of a store whose user may never sign in on this phone again. */
export async function recordClosedStore(store: LocalStore): Promise<void> {
  const { storage, device } = store.services;
  const { account, clock } = store.getState().values;
  const { closedStores } = await loadDeviceSettings(storage);
  const otherStores = closedStores.filter((closed) => closed.account.user.id !== account.user.id);
  await saveDeviceSettings(storage, {
    closedStores: [...otherStores, { account, clock: advanceClock(clock, device.getTimeMs()) }],
  });
}

function isExpired({ clock }: ClosedStore, deviceTimeMs: number): boolean {
  const elapsedMs = advanceClock(clock, deviceTimeMs).timeMs - clock.timeMs;
  return elapsedMs > CLOSED_STORE_RETENTION_DAYS * millisecondsInDay;
}

/** Deletes the closed stores past their retention period. The next call repeats a failed deletion. */
export async function deleteExpiredStores(services: StoreServices): Promise<void> {
  const { storage, device } = services;
  const { closedStores, session } = await loadDeviceSettings(storage);
  const expiredStores = closedStores.filter(
    (closed) =>
      closed.account.user.id !== session?.account.user.id && isExpired(closed, device.getTimeMs()),
  );
  if (expiredStores.length === 0) {
    return;
  }
  const results = await Promise.allSettled(
    expiredStores.map(({ account }) => deleteStoreIfSynced(services, account)),
  );
  const handledStores = expiredStores.filter((_, index) => results[index]?.status === "fulfilled");
  await saveDeviceSettings(storage, {
    closedStores: closedStores.filter((closed) => !handledStores.includes(closed)),
  });
}
