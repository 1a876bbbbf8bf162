import { canDeleteJob, hasAssignment } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, IconButton, Row } from "../../../../shared/ui";
import { useJobChanges } from "../../hooks/assignment/useJobChanges";
import type { JobSelection } from "../../hooks/planning/useJobSelection";
import { AssignSheet } from "../assignment/AssignSheet";
import { DeleteJobsSheet } from "../assignment/DeleteJobsSheet";

interface SelectionActionsProps {
  selection: JobSelection;
}

/** The action bar of a list while jobs are selected. */
export function SelectionActions({ selection }: SelectionActionsProps): ReactElement {
  const { t } = useTranslation(["planning", "common"]);
  const { unassignJobs } = useJobChanges();
  const [openSheet, setOpenSheet] = useState<"assign" | "delete" | null>(null);
  const { selectedJobs: jobs, clearSelection } = selection;
  const closeSheet = (): void => setOpenSheet(null);

  async function unassignSelection(): Promise<void> {
    if (await unassignJobs(jobs)) {
      clearSelection();
    }
  }

  return (
    <Row>
      <Button
        label={t(jobs.every(hasAssignment) ? "selection.move" : "selection.assign", {
          count: jobs.length,
        })}
        onPress={() => setOpenSheet("assign")}
        style={styles.mainAction}
      />
      <IconButton
        variant="tonal"
        icon="person-remove"
        label={t("assign.unassign")}
        disabled={!jobs.some(hasAssignment)}
        onPress={unassignSelection}
      />
      <IconButton
        icon="delete-outline"
        label={t("common:actions.delete")}
        disabled={!jobs.some((job) => canDeleteJob(job.status))}
        onPress={() => setOpenSheet("delete")}
      />
      <AssignSheet
        visible={openSheet === "assign"}
        jobs={jobs}
        onSaved={clearSelection}
        onClose={closeSheet}
      />
      <DeleteJobsSheet
        visible={openSheet === "delete"}
        jobs={jobs}
        onDeleted={clearSelection}
        onClose={closeSheet}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  mainAction: { flex: 1 },
});
