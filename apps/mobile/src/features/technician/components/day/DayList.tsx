import { useMemo, useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../../connected/requests/useCommandRunner";
import { useAppSelector, useCommands } from "../../../../connected/runtime";
import { ItemList, SectionLabel } from "../../../../shared/ui";
import { buildDayEntries } from "../../selectors/dayEntries";
import type { DayFilter } from "../../selectors/dayEntries";
import { selectDaySections } from "../../selectors/daySections";
import { StopRow } from "./StopRow";

interface DayListProps {
  filter?: DayFilter;
  query?: string;
  /** Scrolls away with the rows. */
  header?: ReactElement;
  emptyState: ReactElement;
}

export function DayList({
  filter = "all",
  query = "",
  header,
  emptyState,
}: DayListProps): ReactElement {
  const { t } = useTranslation("myDay");
  const { syncNow } = useCommands();
  const runCommand = useCommandRunner();
  const sections = useAppSelector(selectDaySections);
  const entries = useMemo(
    () => buildDayEntries(sections, filter, query),
    [sections, filter, query],
  );
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshJobs(): Promise<void> {
    setIsRefreshing(true);
    await runCommand(syncNow);
    setIsRefreshing(false);
  }

  return (
    <ItemList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.kind}
      renderItem={({ item }) =>
        item.kind === "stop" ? (
          <StopRow {...item.stop} />
        ) : (
          <SectionLabel>{t(`sections.${item.key}`, { jobCount: item.jobCount })}</SectionLabel>
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshing={isRefreshing}
      onRefresh={() => void refreshJobs()}
    />
  );
}
