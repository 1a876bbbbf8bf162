import {
  CodedError,
  hasValues,
  MAX_ATTACHMENT_COUNT,
  MAX_MEDIA_BYTES,
  MAX_PHOTO_COUNT,
  mediaFieldsSchema,
  parseInput,
} from "@meterway/domain";
import type { DraftMedia, MediaKind, MutationOf, ReportDraft } from "@meterway/domain";
import type { LocalFile } from "../../platform/files/FileStore";
import { AppError, throwStorageError } from "../../shared/api";
import type { LocalStore } from "../LocalStore";
import { deleteUnreferencedFiles, getMediaDirectory } from "../mediaFiles";
import type { RootState } from "../reduxStore";
import { INITIAL_RETRY_STATE } from "../retryState";
import { selectRecord, selectSiteById } from "../selectors/records";
import { selectQueuedReportIds, selectSentReportIds } from "../selectors/syncStatus";
import { enqueueMutations } from "./enqueue";

export interface DraftCommands {
  /**
   * Call it on every keystroke. It keeps the stored draft's `media`, which only `addDraftMedia` and
   * `removeDraftMedia` change, and it ignores a draft that has been closed.
   */
  saveDraft: (draft: ReportDraft) => Promise<void>;
  discardDraft: (jobId: string) => Promise<void>;
  /** Moves a temporary file into the job's stored draft, or into `draft` if none is stored yet. */
  addDraftMedia: (draft: ReportDraft, kind: MediaKind, file: LocalFile) => Promise<void>;
  removeDraftMedia: (jobId: string, mediaId: string) => Promise<void>;
  /** Queues the report and its files and removes the draft, in one transaction. */
  closeReport: (draft: ReportDraft, mutation: MutationOf<"report">) => Promise<void>;
}

const MAX_MEDIA_COUNTS: Record<MediaKind, number> = {
  photo: MAX_PHOTO_COUNT,
  file: MAX_ATTACHMENT_COUNT,
};
const FILE_EXTENSION_PATTERN = /\.[a-z0-9]{1,8}$/i;

function isClosed(state: RootState, draft: ReportDraft): boolean {
  return selectQueuedReportIds(state).has(draft.id) || selectSentReportIds(state).has(draft.id);
}

function assertMediaAllowed(state: RootState, draft: ReportDraft, kind: MediaKind): void {
  if (isClosed(state, draft)) {
    throw new CodedError("report_locked", `Report ${draft.id} is closed`);
  }
  const maxCount = MAX_MEDIA_COUNTS[kind];
  if (draft.media.filter((media) => media.kind === kind).length >= maxCount) {
    throw new CodedError("invalid_report", `A report holds at most ${maxCount} of kind ${kind}`);
  }
}

/** Closing an outdated copy of the draft would drop a photo or list a deleted one. */
function assertMediaListed(media: DraftMedia[], { payload }: MutationOf<"report">): void {
  const listedIds = [...payload.photoIds, ...payload.attachmentIds];
  if (listedIds.length !== media.length || media.some(({ id }) => !listedIds.includes(id))) {
    throw new CodedError("invalid_report", "photoIds and attachmentIds differ from draft.media");
  }
}

async function importFile(
  store: LocalStore,
  kind: MediaKind,
  file: LocalFile,
): Promise<DraftMedia> {
  const { files, device } = store.services;
  const name = parseInput(mediaFieldsSchema.shape.name, file.name);
  const bytes = await files.getByteCount(file.uri).catch(throwStorageError);
  if (bytes === null) {
    throw new AppError("file_missing", `File ${file.uri} does not exist`);
  }
  if (bytes > MAX_MEDIA_BYTES) {
    const message = `File has ${bytes} bytes; the maximum is ${MAX_MEDIA_BYTES}`;
    throw new CodedError("file_too_large", message);
  }
  const id = device.createId();
  const extension = FILE_EXTENSION_PATTERN.exec(name)?.[0] ?? "";
  const localUri = `${getMediaDirectory(store.getState())}/${id}${extension}`;
  await files.moveToDocuments(file.uri, localUri).catch(throwStorageError);
  return { id, kind, name, mime: file.mime, bytes, localUri };
}

export function createDraftCommands(store: LocalStore): DraftCommands {
  /** By draft id. Queued saves all take the newest text, so a burst of keystrokes writes once. */
  const unsavedDrafts = new Map<string, ReportDraft>();

  return {
    async saveDraft(draft) {
      unsavedDrafts.set(draft.id, draft);
      await store.runTransaction((changes, state) => {
        const stored = state.tables.draft.get(draft.jobId);
        const newest = unsavedDrafts.get(draft.id) ?? draft;
        const merged = stored?.id === draft.id ? { ...newest, media: stored.media } : newest;
        if (!isClosed(state, draft) && !(stored && hasValues(stored, merged))) {
          changes.putRow("draft", draft.jobId, merged);
        }
      });
      if (unsavedDrafts.get(draft.id) === draft) {
        unsavedDrafts.delete(draft.id);
      }
    },

    async discardDraft(jobId) {
      await store.runTransaction((changes) => changes.removeRow("draft", jobId));
      await deleteUnreferencedFiles(store);
    },

    async addDraftMedia(draft, kind, file) {
      await store.runTransaction(async (changes, state) => {
        const stored = state.tables.draft.get(draft.jobId);
        const current = stored?.id === draft.id ? stored : draft;
        assertMediaAllowed(state, current, kind);
        const media = [...current.media, await importFile(store, kind, file)];
        changes.putRow("draft", draft.jobId, { ...current, media });
      });
    },

    async removeDraftMedia(jobId, mediaId) {
      await store.runTransaction((changes, state) => {
        const draft = state.tables.draft.get(jobId);
        if (draft) {
          const media = draft.media.filter(({ id }) => id !== mediaId);
          changes.putRow("draft", jobId, { ...draft, media });
        }
      });
      await deleteUnreferencedFiles(store);
    },

    closeReport: (draft, mutation) =>
      store.runTransaction((changes, state) => {
        if (isClosed(state, draft)) {
          return undefined;
        }
        const { id: reportId, jobId } = draft;
        const stored = state.tables.draft.get(jobId);
        const { media } = stored?.id === reportId ? stored : draft;
        assertMediaListed(media, mutation);

        const site = selectSiteById(state, selectRecord(state, "job", jobId)?.siteId);
        const uploadFields = { reportId, jobId, subject: site?.address ?? "", remotePath: null };
        for (const file of media) {
          changes.putRow("upload", file.id, { ...file, ...uploadFields, ...INITIAL_RETRY_STATE });
        }
        changes.removeRow("draft", jobId);
        return enqueueMutations(store, changes, [mutation], { ...draft, media });
      }),
  };
}
