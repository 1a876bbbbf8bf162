import type { ReportDraft } from "@meterway/domain";
import { useCallback, useEffect, useState } from "react";
import { useAppSelector, useCommands } from "../../../../connected/runtime";
import { selectDraftByJobId } from "../../../../store";

export type SaveStatus = "saving" | "saved" | "failed";
export type DraftUpdater = (changes: Partial<Omit<ReportDraft, "media">>) => void;

interface DraftState {
  draft: ReportDraft;
  /** The result of the last save that settled, so that it does not flicker with each keystroke. */
  saveStatus: SaveStatus;
  updateDraft: DraftUpdater;
  retrySave: () => void;
}

/** Holds the entries in React state and saves each change, so that typing never waits for the disk. */
export function useDraftState(initialDraft: ReportDraft): DraftState {
  const { saveDraft } = useCommands();
  const [entries, setEntries] = useState(initialDraft);
  const [saveStatus, setSaveStatus] = useState<SaveStatus>("saving");
  const storedMedia = useAppSelector((state) => selectDraftByJobId(state, entries.jobId)?.media);

  const saveEntries = useCallback(() => {
    saveDraft(entries).then(
      () => setSaveStatus("saved"),
      () => setSaveStatus("failed"),
    );
  }, [entries, saveDraft]);
  useEffect(saveEntries, [saveEntries]);

  return {
    draft: { ...entries, media: storedMedia ?? [] },
    saveStatus,
    updateDraft: (changes) => setEntries((current) => ({ ...current, ...changes })),
    retrySave: saveEntries,
  };
}
