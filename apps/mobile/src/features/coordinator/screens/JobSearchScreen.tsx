import { MAX_ADDRESS_LENGTH } from "@meterway/domain";
import { useMemo, useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../connected/runtime";
import type { ScreenPropsOf } from "../../../shared/navigation";
import { Screen, SearchField, StackHeader } from "../../../shared/ui";
import { selectToday, selectUsersById } from "../../../store";
import { AssignButton } from "../components/assignment/AssignButton";
import { SearchFilterChips } from "../components/planning/SearchFilterChips";
import { SearchResultList } from "../components/planning/SearchResultList";
import { SelectAllChip } from "../components/planning/SelectAllChip";
import { SelectionActions } from "../components/planning/SelectionActions";
import { useJobSelection } from "../hooks/planning/useJobSelection";
import { useDebouncedFilters } from "../hooks/useDebouncedValue";
import { selectJobEntries } from "../selectors/planningEntries";
import { NO_FILTERS, searchJobs } from "../selectors/planningSearch";
import type { SearchFilters } from "../selectors/planningSearch";

export function JobSearchScreen({ route }: ScreenPropsOf<"JobSearch">): ReactElement {
  const { t } = useTranslation("planning");
  const entries = useAppSelector(selectJobEntries);
  const today = useAppSelector(selectToday);
  const users = useAppSelector(selectUsersById);
  const [filters, setFilters] = useState({ ...NO_FILTERS, category: route.params.filter ?? null });
  const appliedFilters = useDebouncedFilters(filters);
  const results = useMemo(
    () => searchJobs(entries, appliedFilters, { today, users }),
    [entries, appliedFilters, today, users],
  );
  const selection = useJobSelection(results.jobs);
  const updateFilters = (changes: Partial<SearchFilters>): void =>
    setFilters({ ...filters, ...changes });

  function renderActions(): ReactElement | null {
    if (selection.selectedJobs.length > 0) {
      return <SelectionActions selection={selection} />;
    }
    if (appliedFilters.category === "overdue" && results.jobs.length > 0) {
      return (
        <AssignButton
          label={t("search.replan", { count: results.jobs.length })}
          jobs={results.jobs}
        />
      );
    }
    return null;
  }

  const header = (
    <>
      <StackHeader
        title={t("search.title")}
        subtitle={t("jobCount", { count: results.jobs.length })}
        trailing={<SelectAllChip selection={selection} />}
      />
      <SearchField
        placeholder={t("search.placeholder")}
        maxLength={MAX_ADDRESS_LENGTH}
        value={filters.query}
        onChangeText={(query) => updateFilters({ query })}
      />
      <SearchFilterChips filters={filters} onChange={updateFilters} />
    </>
  );

  return (
    <Screen body="fixed" header={header} actionBar={renderActions()}>
      <SearchResultList
        items={results.items}
        filters={appliedFilters}
        selection={selection}
        onClearFilters={() => setFilters(NO_FILTERS)}
      />
    </Screen>
  );
}
