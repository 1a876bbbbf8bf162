import { groupByKey } from "@meterway/domain";
import type { AutomaticPlan } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormatters } from "../../../../shared/format";
import { spacing } from "../../../../shared/theme";
import { EmptyState, ItemList, SectionLabel } from "../../../../shared/ui";
import { PlannedDayRow } from "./PlannedDayRow";
import { PlanSummary } from "./PlanSummary";

interface PlanPreviewProps {
  plan: AutomaticPlan;
  isRecomputed: boolean;
}

/** Lists each date that receives jobs, followed by its crews. */
export function PlanPreview({ plan, isRecomputed }: PlanPreviewProps): ReactElement {
  const { t } = useTranslation("autoPlan");
  const { formatDate } = useFormatters();
  const daysByDate = groupByKey(
    plan.days.filter((day) => day.addedCount > 0),
    (day) => day.plannedDate,
  );

  if (plan.addedCount === 0) {
    return (
      <EmptyState
        icon="event-busy"
        tone="warning"
        title={t("preview.fullTitle")}
        message={t("preview.fullMessage")}
      />
    );
  }
  return (
    <ItemList
      data={[...daysByDate].flatMap(([date, days]) => [date, ...days])}
      keyExtractor={(item) =>
        typeof item === "string" ? item : `${item.plannedDate} ${item.crewId}`
      }
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === "string" ? (
          <SectionLabel>{formatDate(item, "weekdayDayMonth")}</SectionLabel>
        ) : (
          <PlannedDayRow day={item} />
        )
      }
      ListHeaderComponent={
        <PlanSummary plan={plan} dateCount={daysByDate.size} isRecomputed={isRecomputed} />
      }
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.xl, paddingBottom: 0 },
});
