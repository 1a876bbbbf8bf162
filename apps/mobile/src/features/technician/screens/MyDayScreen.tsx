import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../connected/runtime";
import { WarningBanners } from "../../../connected/status/WarningBanners";
import { EmptyState, Screen } from "../../../shared/ui";
import { DayHeader } from "../components/day/DayHeader";
import { DayList } from "../components/day/DayList";
import { DayStatus } from "../components/day/DayStatus";
import { DayToolbar } from "../components/day/DayToolbar";
import type { DayFilter } from "../selectors/dayEntries";
import { selectDaySections } from "../selectors/daySections";

export function MyDayScreen(): ReactElement {
  const { t } = useTranslation("myDay");
  const sections = useAppSelector(selectDaySections);
  const [chosenFilter, setChosenFilter] = useState<DayFilter>("all");
  const hasJobs = Object.values(sections).some((stops) => stops.length > 0);
  const hasJobsToday = sections.today.length > 0;
  const filter = hasJobsToday ? chosenFilter : "all";

  const header = (
    <>
      <DayHeader />
      <WarningBanners />
      {hasJobs && <DayStatus />}
      {hasJobsToday && <DayToolbar filter={filter} onFilterChange={setChosenFilter} />}
    </>
  );
  const emptyState =
    filter === "all" ? (
      <DayStatus />
    ) : (
      <EmptyState
        icon="filter-list"
        title={t(`noFilterMatch.${filter}`)}
        action={{ label: t("noFilterMatch.showAll"), onPress: () => setChosenFilter("all") }}
      />
    );

  return (
    <Screen body="fixed">
      <DayList filter={filter} header={header} emptyState={emptyState} />
    </Screen>
  );
}
