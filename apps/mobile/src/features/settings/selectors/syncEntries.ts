import type { ReportDraft } from "@meterway/domain";
import { createSelector } from "@reduxjs/toolkit";
import {
  selectEditedDrafts,
  selectOfficeNotices,
  selectOutboxItems,
  selectUnsentUploads,
} from "../../../store";
import type { MediaUpload, OfficeNotice, SyncItem } from "../../../store";

type SectionName = "rejected" | "waiting" | "drafts" | "notices";

export type SyncEntry = { key: string } & (
  | { kind: "section"; name: SectionName }
  | { kind: "item"; item: SyncItem }
  | { kind: "upload"; upload: MediaUpload }
  | { kind: "draft"; draft: ReportDraft }
  | { kind: "notice"; notice: OfficeNotice }
);

function buildSection(name: SectionName, entries: SyncEntry[]): SyncEntry[] {
  return entries.length === 0 ? [] : [{ key: name, kind: "section", name }, ...entries];
}

/** The rows of Sync Status, with what needs the user's decision first. */
export const selectSyncEntries = createSelector(
  [selectOutboxItems, selectUnsentUploads, selectEditedDrafts, selectOfficeNotices],
  (items, uploads, drafts, notices): SyncEntry[] => {
    const rejectedEntries: SyncEntry[] = [];
    const waitingEntries: SyncEntry[] = [];
    for (const item of items) {
      const entries = item.isRejected ? rejectedEntries : waitingEntries;
      entries.push({ key: item.id, kind: "item", item });
    }
    for (const upload of uploads) {
      const entries = upload.isRejected ? rejectedEntries : waitingEntries;
      entries.push({ key: upload.id, kind: "upload", upload });
    }
    return [
      ...buildSection("rejected", rejectedEntries),
      ...buildSection("waiting", waitingEntries),
      ...buildSection(
        "drafts",
        drafts.map((draft) => ({ key: draft.id, kind: "draft", draft })),
      ),
      ...buildSection(
        "notices",
        notices.map((notice) => ({ key: notice.id, kind: "notice", notice })),
      ),
    ];
  },
);
