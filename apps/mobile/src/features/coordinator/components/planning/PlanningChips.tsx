import type { CalendarDate } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { SyncCountChip } from "../../../../connected/status/SyncCountChip";
import { useAppNavigation } from "../../../../shared/navigation";
import { Chip, FilterChip } from "../../../../shared/ui";
import { selectToday } from "../../../../store";
import { OVERDUE_APPEARANCE } from "../../hooks/planning/useIsOverdue";
import { selectOverdueJobs } from "../../selectors/planning";

interface PlanningChipsProps {
  date: CalendarDate;
  onDateChange: (date: CalendarDate) => void;
}

export function PlanningChips({ date, onDateChange }: PlanningChipsProps): ReactElement {
  const { t } = useTranslation(["planning", "common"]);
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const overdueCount = useAppSelector((state) => selectOverdueJobs(state).length);

  return (
    <>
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
          {...OVERDUE_APPEARANCE}
          label={t("board.overdue", { count: overdueCount })}
          onPress={() => navigation.navigate("JobSearch", { filter: "overdue" })}
        />
      )}
      <SyncCountChip />
    </>
  );
}
