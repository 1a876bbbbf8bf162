import { useCallback, useState } from "react";
import type { ReactElement } from "react";
import { useAppSelector, useAppStore, useCommands } from "../../../connected/runtime";
import { FirstSyncGate } from "../../../connected/status/FirstSyncGate";
import { useAppNavigation } from "../../../shared/navigation";
import { ItemList, Screen, useKeyboardVisible, usePressGuard } from "../../../shared/ui";
import { BulkRevisitActions } from "../components/review/BulkRevisitActions";
import { ReviewEmptyState } from "../components/review/ReviewEmptyState";
import { ReviewFilters } from "../components/review/ReviewFilters";
import { ReviewHeader } from "../components/review/ReviewHeader";
import { ReviewListActions } from "../components/review/ReviewListActions";
import { ReviewRow } from "../components/review/ReviewRow";
import { useRevisitSelection } from "../hooks/review/useRevisitSelection";
import { selectFilteredReviewEntries } from "../selectors/reviewEntries";
import type { ReviewFilter, ReviewStatus } from "../selectors/reviewEntries";

export function ReviewListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const store = useAppStore();
  const refresh = usePressGuard(useCommands().syncNow);
  const selection = useRevisitSelection();
  const [filter, setFilter] = useState<ReviewFilter>({ status: "completed", tag: null, query: "" });
  const entries = useAppSelector((state) => selectFilteredReviewEntries(state, filter));
  const [firstEntry] = entries;
  // The summary would push the search results behind the keyboard.
  const isSummaryVisible = !useKeyboardVisible();

  // Reads the store instead of `entries`, so that a change to one job re-renders no other row.
  const openReport = useCallback(
    (jobId: string) => {
      const jobIds = selectFilteredReviewEntries(store.getState(), filter).map(({ job }) => job.id);
      navigation.navigate("ReportReview", { jobId, jobIds });
    },
    [filter, navigation, store],
  );

  function selectStatus(status: ReviewStatus): void {
    selection.setJobIds(null);
    setFilter({ ...filter, status, tag: null });
  }

  function renderActions(): ReactElement | null {
    if (filter.status === "failed" && (firstEntry || selection.jobIds)) {
      return <BulkRevisitActions entries={entries} selection={selection} />;
    }
    if (filter.status === "completed" && firstEntry) {
      return (
        <ReviewListActions entries={entries} onStartReview={() => openReport(firstEntry.job.id)} />
      );
    }
    return null;
  }

  return (
    <Screen body="fixed" actionBar={renderActions()}>
      <ItemList
        data={entries}
        keyExtractor={({ job }) => job.id}
        renderItem={({ item: { job, site, report } }) => (
          <ReviewRow
            address={site.address}
            report={report}
            selected={selection.jobIds?.has(job.id)}
            onPress={selection.jobIds ? selection.toggleJob : openReport}
            onLongPress={filter.status === "failed" ? selection.toggleJob : undefined}
          />
        )}
        refreshing={refresh.isPending}
        onRefresh={refresh.handlePress}
        ListHeaderComponent={
          <>
            {isSummaryVisible && (
              <ReviewHeader selectedStatus={filter.status} onSelectStatus={selectStatus} />
            )}
            <ReviewFilters filter={filter} onChange={setFilter} />
          </>
        }
        ListEmptyComponent={
          <FirstSyncGate>
            <ReviewEmptyState
              filter={filter}
              onClearFilter={() => setFilter({ ...filter, tag: null, query: "" })}
            />
          </FirstSyncGate>
        }
      />
    </Screen>
  );
}
