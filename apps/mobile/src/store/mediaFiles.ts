import { ignoreError } from "../shared/api";
import type { LocalStore } from "./LocalStore";
import type { RootState } from "./reduxStore";
import { selectDrafts } from "./selectors/records";
import type { DraftMedia } from "@meterway/domain";

export function getMediaDirectory(state: RootState): string {
  return `media/${state.values.account.user.id}`;
}

/** The files of drafts, of queued reports and of retained reports. */
export function listLocalMedia(state: RootState): DraftMedia[] {
  return [...selectDrafts(state).flatMap((draft) => draft.media), ...state.tables.upload.values()];
}

/**
 * The only code that deletes a user's files. It runs in the write queue, so it cannot meet a file
 * whose row is still being written. The next run repeats a failed one.
 */
export function deleteUnreferencedFiles(store: LocalStore): Promise<void> {
  const { files } = store.services;
  return store
    .runTransaction(async (_changes, state) => {
      const referencedPaths = new Set(listLocalMedia(state).map((media) => media.localUri));
      for (const path of await files.listDocuments(getMediaDirectory(state))) {
        if (!referencedPaths.has(path)) {
          await files.deleteFile(files.resolveUri(path));
        }
      }
    })
    .catch(ignoreError);
}
