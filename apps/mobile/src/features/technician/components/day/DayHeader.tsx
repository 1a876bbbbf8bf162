import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAppSelector } from "../../../../connected/runtime";
import { SyncCountChip } from "../../../../connected/status/SyncCountChip";
import { useFormatters } from "../../../../shared/format";
import { AppText, HeaderCard, ProgressBar, Row } from "../../../../shared/ui";
import { selectToday } from "../../../../store";
import { selectDayProgress } from "../../selectors/stops";
import { ShiftSwitch } from "./ShiftSwitch";

export function DayHeader(): ReactElement {
  const { t } = useTranslation(["myDay", "common"]);
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const { totalCount, closedCount, completedCount } = useAppSelector(selectDayProgress);
  const progressText = t("progress", { closedCount, totalCount });

  return (
    <HeaderCard
      eyebrow={formatDate(today, "weekdayDayMonth")}
      title={t("common:tabs.myDay")}
      actions={<SyncCountChip />}
    >
      {totalCount > 0 && (
        <Row gap={10}>
          <ProgressBar
            label={progressText}
            completedCount={completedCount}
            failedCount={closedCount - completedCount}
            totalCount={totalCount}
            style={styles.progressBar}
          />
          <AppText variant="secondaryStrong">{progressText}</AppText>
        </Row>
      )}
      <ShiftSwitch />
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  progressBar: { flex: 1 },
});
