import { listReadingsToConfirm } from "@meterway/domain";
import type { FlaggedReading, ReportDraft } from "@meterway/domain";
import { useState } from "react";

/** A prompt is about the row that was just edited or, on Close, about each unconfirmed row in turn. */
type PromptScope = { kind: "row"; readingIndex: number } | { kind: "all" };

interface ReadingConfirmation {
  promptedReading: FlaggedReading | undefined;
  confirmRow: (readingIndex: number) => void;
  confirmAll: () => Promise<void>;
  keepReading: () => Promise<void>;
  dismissPrompt: () => void;
}

function getReadingKey({ reading }: FlaggedReading): string {
  return `${reading.register}=${reading.value}`;
}

/** Asks once about each lower or implausibly high value. `confirmAll` ends in `onAllConfirmed`. */
export function useReadingConfirmation(
  draft: ReportDraft,
  onAllConfirmed: () => Promise<void>,
): ReadingConfirmation {
  const [scope, setScope] = useState<PromptScope | null>(null);
  const [confirmedKeys, setConfirmedKeys] = useState<string[]>([]);
  const unconfirmedReadings = listReadingsToConfirm(draft).filter(
    (flagged) => !confirmedKeys.includes(getReadingKey(flagged)),
  );
  const promptedReading = unconfirmedReadings.find(
    ({ readingIndex }) => scope?.kind === "all" || scope?.readingIndex === readingIndex,
  );

  function confirmRow(readingIndex: number): void {
    if (unconfirmedReadings.some((flagged) => flagged.readingIndex === readingIndex)) {
      // A prompt dismisses the keyboard, which ends the editing of a row.
      setScope((current) => current ?? { kind: "row", readingIndex });
    }
  }

  async function confirmAll(): Promise<void> {
    if (unconfirmedReadings.length > 0) {
      setScope({ kind: "all" });
    } else {
      await onAllConfirmed();
    }
  }

  async function keepReading(): Promise<void> {
    if (!promptedReading) {
      return;
    }
    setConfirmedKeys([...confirmedKeys, getReadingKey(promptedReading)]);
    if (scope?.kind === "row") {
      setScope(null);
    } else if (unconfirmedReadings.length === 1) {
      setScope(null);
      await onAllConfirmed();
    }
  }

  return {
    promptedReading,
    confirmRow,
    confirmAll,
    keepReading,
    dismissPrompt: () => setScope(null),
  };
}
