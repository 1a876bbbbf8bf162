import { canMoveJob } from "@meterway/domain";
import type { Job } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { radius, sizes } from "../../../../shared/theme";
import { SelectionMark, Touchable } from "../../../../shared/ui";
import { useJobAddress } from "../../hooks/planning/useJobAddress";
import type { JobSelection } from "../../hooks/planning/useJobSelection";

export interface JobCheckboxProps {
  job: Job;
  isSelected: boolean;
  onToggle: JobSelection["toggleJobs"];
}

/** A closed job has none. */
export function JobCheckbox({ job, isSelected, onToggle }: JobCheckboxProps): ReactElement | null {
  const { t } = useTranslation("planning");
  const address = useJobAddress(job);
  if (!canMoveJob(job)) {
    return null;
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={t("selection.selectJob", { address })}
      aria-checked={isSelected}
      onPress={() => onToggle([job])}
      style={styles.checkbox}
    >
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    alignItems: "center",
    alignSelf: "stretch",
    justifyContent: "center",
    width: sizes.touchTarget,
    borderRadius: radius.banner,
  },
});
