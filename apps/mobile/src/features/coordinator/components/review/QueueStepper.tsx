import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "../../../../shared/theme";
import { FilterChip, ProgressBar, Row } from "../../../../shared/ui";
import type { ReviewQueue } from "../../hooks/review/useReviewQueue";

interface QueueStepperProps {
  queue: ReviewQueue;
}

export function QueueStepper({ queue }: QueueStepperProps): ReactElement {
  const { t } = useTranslation("review");
  const { index, reportCount, showReport } = queue;

  return (
    <Row gap={spacing.md} style={styles.row}>
      <FilterChip
        iconOnly
        icon="chevron-left"
        label={t("queue.previous")}
        disabled={index === 0}
        onPress={() => showReport(index - 1)}
      />
      <ProgressBar
        completedCount={index + 1}
        totalCount={reportCount}
        label={t("queue.position", { position: index + 1, total: reportCount })}
        style={styles.progress}
      />
      <FilterChip
        iconOnly
        icon="chevron-right"
        label={t("queue.next")}
        disabled={index === reportCount - 1}
        onPress={() => showReport(index + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.sm },
  progress: { flex: 1 },
});
