import { isJobCompleted } from "@meterway/domain";
import type { Job } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, ProgressBar, Row } from "../../../../shared/ui";

interface WorkdayProgressProps {
  title?: string;
  jobs: readonly Job[];
}

/** "6 of 14" above a progress bar. */
export function WorkdayProgress({ title, jobs }: WorkdayProgressProps): ReactElement {
  const { t } = useTranslation("planning");
  const totalCount = jobs.length;
  const completedCount = jobs.filter((job) => isJobCompleted(job.status)).length;
  const failedCount = jobs.filter((job) => job.status === "failed").length;
  const label = t("board.progress", { closedCount: completedCount + failedCount, totalCount });

  return (
    <View style={styles.progress}>
      <Row justify="space-between">
        {title ? (
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
        ) : null}
        {totalCount > 0 && <AppText variant="secondary">{label}</AppText>}
      </Row>
      {totalCount > 0 && (
        <ProgressBar
          label={label}
          completedCount={completedCount}
          failedCount={failedCount}
          totalCount={totalCount}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  title: { flex: 1 },
});
