import type { StoreServices } from "../../store/LocalStore";
import { getUserDatabaseName, LocalStore } from "../../store/LocalStore";
import { deleteUnreferencedFiles } from "../../store/mediaFiles";
import { SENT_ITEM_RETENTION_MS } from "../../store/pruning";
import type { Account } from "../../store/schema";
import { selectUnsyncedWorkCount } from "../../store/selectors/syncStatus";
import { loadDeviceSettings, saveDeviceSettings } from "./DeviceSettings";

/** Starts the retention period of a store whose user may never sign in on this phone again. */
export async function recordClosedStore(
  { storage, device }: StoreServices,
  account: Account,
): Promise<void> {
  const { closedStores } = await loadDeviceSettings(storage);
  const otherStores = closedStores.filter((closed) => closed.account.user.id !== account.user.id);
  await saveDeviceSettings(storage, {
    closedStores: [...otherStores, { account, closedAtMs: device.getTimeMs() }],
  });
}

async function deleteStoreIfSynced(services: StoreServices, account: Account): Promise<void> {
  const store = await LocalStore.open(services, account);
  if (selectUnsyncedWorkCount(store.getState()) === 0) {
    await services.storage.openDatabase(getUserDatabaseName(account.user.id)).clear();
    const emptyStore = await LocalStore.open(services, account);
    await deleteUnreferencedFiles(emptyStore);
  }
}

/** Deletes the closed stores past their retention period. One with unsent work stays for its user. */
export async function deleteExpiredStores(services: StoreServices): Promise<void> {
  const { storage, device } = services;
  const { closedStores, session } = await loadDeviceSettings(storage);
  const expiredStores = closedStores.filter(
    ({ account, closedAtMs }) =>
      account.user.id !== session?.account.user.id &&
      Math.abs(device.getTimeMs() - closedAtMs) > SENT_ITEM_RETENTION_MS,
  );
  if (expiredStores.length === 0) {
    return;
  }
  for (const { account } of expiredStores) {
    await deleteStoreIfSynced(services, account);
  }
  await saveDeviceSettings(storage, {
    closedStores: closedStores.filter((closed) => !expiredStores.includes(closed)),
  });
}
