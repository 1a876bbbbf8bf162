import { canMoveJob } from "@meterway/domain";
import type { Job } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DISABLED_OPACITY, radius, sizes, spacing } from "../../../../shared/theme";
import { AppText, SelectionMark, Touchable } from "../../../../shared/ui";
import type { JobSelection } from "../../hooks/planning/useJobSelection";

interface GroupCheckboxProps {
  label: string;
  jobs: readonly Job[];
  selection: JobSelection;
}

/** Selects or deselects all open jobs among `jobs` in one press. */
export function GroupCheckbox({ label, jobs, selection }: GroupCheckboxProps): ReactElement {
  const { t } = useTranslation("planning");
  const openJobs = jobs.filter(canMoveJob);
  const isDisabled = openJobs.length === 0;
  const isSelected = !isDisabled && openJobs.every((job) => selection.selectedIds.has(job.id));

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => selection.toggleJobs(openJobs)}
      style={styles.row}
    >
      <AppText variant="calloutStrong" numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="secondary">
        {openJobs.length === jobs.length
          ? t("jobCount", { count: jobs.length })
          : t("selection.openCount", { openCount: openJobs.length, totalCount: jobs.length })}
      </AppText>
      <View style={isDisabled && styles.disabled}>
        <SelectionMark isSelected={isSelected} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radius.tile,
  },
  label: { flex: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
