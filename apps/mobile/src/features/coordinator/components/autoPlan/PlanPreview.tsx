import { groupByKey } from "@meterway/domain";
import type { AutomaticPlan, CalendarDate, PlannedDay } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { spacing } from "../../../../shared/theme";
import { Chip, EmptyState, ItemList, ListRow, SectionLabel } from "../../../../shared/ui";
import { useAssigneeName } from "../../hooks/assignment/useAssigneeName";
import { PlanSummary } from "./PlanSummary";

interface PlanPreviewProps {
  plan: AutomaticPlan;
  isRecomputed: boolean;
}

/** Lists each date that receives jobs, followed by its crews. */
export function PlanPreview({ plan, isRecomputed }: PlanPreviewProps): ReactElement {
  const { t } = useTranslation("autoPlan");
  const { formatDate, formatDistance } = useFormatters();
  const getAssigneeName = useAssigneeName();
  const daysByDate = groupByKey(
    plan.days.filter((day) => day.addedCount > 0),
    (day) => day.plannedDate,
  );

  function renderItem(item: CalendarDate | PlannedDay): ReactElement {
    if (typeof item === "string") {
      return <SectionLabel>{formatDate(item, "weekdayDayMonth")}</SectionLabel>;
    }
    return (
      <ListRow
        variant="inset"
        title={getAssigneeName({ crewId: item.crewId, assigneeId: null })}
        subtitle={joinDetails(
          t("preview.total", { count: item.jobs.length }),
          item.distanceM > 0 && formatDistance(item.distanceM),
        )}
        trailing={<Chip tone="primary" label={t("preview.added", { count: item.addedCount })} />}
      />
    );
  }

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
      renderItem={({ item }) => renderItem(item)}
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
