import { addCalendarDays, DAYS_PER_WEEK } from "@meterway/domain";
import type { CalendarDate } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAppSelector } from "../../../../connected/runtime";
import { SyncCountChip } from "../../../../connected/status/SyncCountChip";
import { WarningBanners } from "../../../../connected/status/WarningBanners";
import { useFormatters } from "../../../../shared/format";
import { useAppNavigation } from "../../../../shared/navigation";
import { spacing } from "../../../../shared/theme";
import { Chip, ChipRow, FilterChip, HeaderCard, IconButton, Row } from "../../../../shared/ui";
import { selectToday } from "../../../../store";
import { selectOverdueJobs } from "../../selectors/planning";
import { WeekStrip } from "./WeekStrip";

interface PlanningHeaderProps {
  date: CalendarDate;
  /** The week grid has its own strip above its columns. */
  hasWeekStrip: boolean;
  onDateChange: (date: CalendarDate) => void;
}

export function PlanningHeader({
  date,
  hasWeekStrip,
  onDateChange,
}: PlanningHeaderProps): ReactElement {
  const { t } = useTranslation(["planning", "common"]);
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const overdueCount = useAppSelector((state) => selectOverdueJobs(state).length);

  const actions = (
    <>
      <Row gap={0}>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t("board.previousWeek")}
          onPress={() => onDateChange(addCalendarDays(date, -DAYS_PER_WEEK))}
        />
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t("board.nextWeek")}
          onPress={() => onDateChange(addCalendarDays(date, DAYS_PER_WEEK))}
        />
      </Row>
      <IconButton
        variant="primary"
        icon="add"
        label={t("board.newJob")}
        onPress={() =>
          navigation.navigate("JobEditor", { plannedDate: date < today ? today : date })
        }
      />
    </>
  );

  return (
    <>
      <HeaderCard
        eyebrow={formatDate(date, "monthYear")}
        title={t("common:tabs.planning")}
        actions={actions}
      >
        {hasWeekStrip && <WeekStrip date={date} onDateChange={onDateChange} style={styles.strip} />}
      </HeaderCard>
      <ChipRow overflow="scroll">
        <FilterChip
          iconOnly
          icon="search"
          label={t("search.title")}
          onPress={() => navigation.navigate("JobSearch", {})}
        />
        {date !== today && (
          <FilterChip label={t("common:calendar.today")} onPress={() => onDateChange(today)} />
        )}
        {overdueCount > 0 && (
          <Chip
            tone="error"
            icon="history"
            label={t("board.overdue", { count: overdueCount })}
            onPress={() => navigation.navigate("JobSearch", { filter: "overdue" })}
          />
        )}
        <SyncCountChip />
      </ChipRow>
      <WarningBanners />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.sm, marginBottom: -spacing.xs },
});
