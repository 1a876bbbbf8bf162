import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAppSelector } from "../../../../connected/runtime";
import { Chip } from "../../../../shared/ui";
import { selectStaffedAssigneeIds } from "../../selectors/company";

interface UnstaffedChipProps {
  /** The id of a crew or user. */
  assigneeId: string;
}

/** Warns that no active technician receives the jobs of `assigneeId`. */
export function UnstaffedChip({ assigneeId }: UnstaffedChipProps): ReactElement | null {
  const { t } = useTranslation("planning");
  const isStaffed = useAppSelector((state) => selectStaffedAssigneeIds(state).has(assigneeId));
  if (isStaffed) {
    return null;
  }
  return (
    <Chip tone="warning" icon="person-off" label={t("assignee.unstaffed")} style={styles.chip} />
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: "flex-start", maxWidth: "100%" },
});
