import type { Contract } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCommands } from "../../../../connected/runtime";
import { spacing } from "../../../../shared/theme";
import {
  EmptyState,
  ItemList,
  SectionLabel,
  useKeyboardVisible,
  usePressGuard,
} from "../../../../shared/ui";
import { useContractJobs } from "../../hooks/contracts/useContractJobs";
import { useDebouncedFilters } from "../../hooks/useDebouncedValue";
import { EMPTY_JOB_FILTER } from "../../selectors/contractJobs";
import { ContractJobActions } from "./ContractJobActions";
import { ContractJobFilters } from "./ContractJobFilters";
import { ContractJobRow } from "./ContractJobRow";
import { ContractProgressCard } from "./ContractProgressCard";
import { HistoryFooter } from "./HistoryFooter";

interface ContractJobListProps {
  contract: Contract;
}

export function ContractJobList({ contract }: ContractJobListProps): ReactElement {
  const { t } = useTranslation("contracts");
  const refresh = usePressGuard(useCommands().syncNow);
  const [filter, setFilter] = useState(EMPTY_JOB_FILTER);
  const appliedFilter = useDebouncedFilters(filter);
  const { entries, firstHistoryIndex, history } = useContractJobs(contract, appliedFilter);
  const isSearching = appliedFilter.query !== "";
  // The summary would push the search field and its results behind the keyboard.
  const isSummaryVisible = !useKeyboardVisible() && !isSearching;

  return (
    <ItemList
      data={entries}
      keyExtractor={({ job }) => job.id}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          {index === firstHistoryIndex && <SectionLabel>{t("history.title")}</SectionLabel>}
          <ContractJobRow job={item.job} site={item.site} />
        </View>
      )}
      refreshing={refresh.isPending}
      onRefresh={refresh.handlePress}
      onEndReached={isSearching ? undefined : history.loadNextPage}
      ListHeaderComponent={
        <>
          {isSummaryVisible && <ContractProgressCard contract={contract} />}
          {isSummaryVisible && contract.status === "open" && (
            <ContractJobActions contractId={contract.id} />
          )}
          <ContractJobFilters filter={filter} onChange={setFilter} />
        </>
      }
      ListEmptyComponent={
        history.isLoading || history.errorCode ? null : (
          <EmptyState
            icon="search-off"
            title={t(history.hasMore ? "jobs.noRecentMatches" : "jobs.noMatches")}
            action={{ label: t("jobs.clearFilter"), onPress: () => setFilter(EMPTY_JOB_FILTER) }}
          />
        )
      }
      ListFooterComponent={<HistoryFooter history={history} isSearching={isSearching} />}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm },
});
