import { getUserDatabaseName, LocalStore } from "./LocalStore";
import type { StoreServices } from "./LocalStore";
import { deleteUnreferencedFiles } from "./mediaFiles";
import { TABLE_NAMES } from "./schema";
import type { Account } from "./schema";
import { selectUnsyncedWorkCount } from "./selectors/syncStatus";

/** Removes everything except the retained items and files, which a restore may need. */
export async function eraseStore(store: LocalStore): Promise<void> {
  // The cursor goes first, so that an interrupted erasure is followed by a full sync.
  await store.runTransaction((changes, { values }) => {
    changes.setValues({ pullProgress: { ...values.pullProgress, cursor: null, lastSyncAt: null } });
  });
  await store.runTransaction((changes, { tables }) => {
    for (const table of TABLE_NAMES.filter((name) => name !== "sentItem" && name !== "upload")) {
      changes.removeMatchingRows(tables, table, () => true);
    }
    changes.removeMatchingRows(tables, "upload", (upload) => upload.remotePath === null);
  });
  await deleteUnreferencedFiles(store);
}

/** Deletes the database and the files of a store that is not open, unless it holds unsent work. */
export async function deleteStoreIfSynced(
  services: StoreServices,
  account: Account,
): Promise<void> {
  const store = await LocalStore.open(services, account);
  if (selectUnsyncedWorkCount(store.getState()) === 0) {
    await services.storage.openDatabase(getUserDatabaseName(account.user.id)).clear();
    const emptyStore = await LocalStore.open(services, account);
    await deleteUnreferencedFiles(emptyStore);
  }
}
