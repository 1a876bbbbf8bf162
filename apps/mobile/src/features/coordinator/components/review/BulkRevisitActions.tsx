import type { ReactElement } from "react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useCommands } from "../../../../connected/runtime";
import { Button, IconButton, Row } from "../../../../shared/ui";
import type { RevisitSelection } from "../../hooks/review/useRevisitSelection";
import type { ReviewEntry } from "../../selectors/reviewEntries";
import { ReopenSheet } from "./ReopenSheet";

interface BulkRevisitActionsProps {
  /** The failed jobs that the list shows. */
  entries: ReviewEntry[];
  selection: RevisitSelection;
}

export function BulkRevisitActions({ entries, selection }: BulkRevisitActionsProps): ReactElement {
  const { t } = useTranslation("review");
  const { submitMutations } = useCommands();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { jobIds, jobs, setJobIds } = selection;

  if (jobIds === null) {
    return (
      <Button
        icon="event-repeat"
        label={t("selection.start")}
        onPress={() => setJobIds(new Set())}
      />
    );
  }
  const shownJobIds = entries.map(({ job }) => job.id);
  const isAllSelected = shownJobIds.every((jobId) => jobIds.has(jobId));

  return (
    <Row>
      <IconButton icon="close" label={t("selection.cancel")} onPress={() => setJobIds(null)} />
      <Button
        variant="tonal"
        label={t(isAllSelected ? "selection.selectNone" : "selection.selectAll")}
        onPress={() => setJobIds(new Set(isAllSelected ? [] : [...jobIds, ...shownJobIds]))}
        style={styles.secondaryButton}
      />
      <Button
        label={t("selection.revisit", { count: jobs.length })}
        disabled={jobs.length === 0}
        onPress={() => setIsSheetOpen(true)}
        style={styles.mainButton}
      />
      {isSheetOpen && (
        <ReopenSheet
          purpose="revisit"
          jobs={jobs}
          submitMutations={submitMutations}
          onSaved={() => setJobIds(null)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  secondaryButton: { flex: 3 },
  mainButton: { flex: 4 },
});
