import { canMoveJob } from "@meterway/domain";
import type { Job } from "@meterway/domain";
import { memo } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../../../shared/theme";
import { IconButton, NumberTile } from "../../../../shared/ui";
import { useDragRegion } from "../../hooks/planning/useDrag";
import { useJobAddress } from "../../hooks/planning/useJobAddress";
import { DropHint } from "./DropHint";
import { JobCheckbox } from "./JobCheckbox";
import type { JobCheckboxProps } from "./JobCheckbox";
import { PlanningJobRow } from "./PlanningJobRow";

interface WorkdayRowProps extends JobCheckboxProps {
  index: number;
  isLast: boolean;
  /** Shows the move buttons instead of the checkbox. */
  isReordering: boolean;
  onMove: (job: Job, targetIndex: number) => Promise<void>;
}

export const WorkdayRow = memo(function WorkdayRow({
  job,
  index,
  isLast,
  isReordering,
  isSelected,
  onToggle,
  onMove,
}: WorkdayRowProps): ReactElement {
  const { t } = useTranslation("planning");
  const address = useJobAddress(job);
  const { viewRef, isDragged, isHovered } = useDragRegion({
    job,
    target: { kind: "index", index },
  });

  return (
    <View ref={viewRef} collapsable={false} style={styles.target}>
      <PlanningJobRow
        job={job}
        isHighlighted={isSelected}
        disabled={isDragged}
        leading={<NumberTile value={index + 1} />}
      >
        {!isReordering && <JobCheckbox job={job} isSelected={isSelected} onToggle={onToggle} />}
        {isReordering && canMoveJob(job) && (
          <>
            <IconButton
              variant="plain"
              icon="arrow-upward"
              label={t("workday.moveUp", { address })}
              disabled={index === 0}
              onPress={() => onMove(job, index - 1)}
            />
            <IconButton
              variant="plain"
              icon="arrow-downward"
              label={t("workday.moveDown", { address })}
              disabled={isLast}
              onPress={() => onMove(job, index + 1)}
            />
          </>
        )}
        {isHovered && !isDragged && (
          <DropHint label={t("workday.dropAt", { position: index + 1 })} />
        )}
      </PlanningJobRow>
    </View>
  );
});

const styles = StyleSheet.create({
  // The gap between rows is part of the target, so that a drop there is not lost.
  target: { paddingBottom: spacing.sm },
});
