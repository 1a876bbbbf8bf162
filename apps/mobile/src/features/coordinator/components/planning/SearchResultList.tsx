import { parseAddress } from "@meterway/domain";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import type { ReactElement } from "react";
import { joinDetails } from "../../../../shared/format";
import { ItemList } from "../../../../shared/ui";
import type { JobSelection } from "../../hooks/planning/useJobSelection";
import type { JobEntry } from "../../selectors/planningSort";
import type { SearchFilters, StreetItem } from "../../selectors/planningSearch";
import { GroupCheckbox } from "./GroupCheckbox";
import { NoSearchResults } from "./NoSearchResults";
import { SearchResultRow } from "./SearchResultRow";

type Item = StreetItem | JobEntry;

interface SearchResultListProps {
  items: Item[];
  /** The list returns to its top when they change. */
  filters: SearchFilters;
  selection: JobSelection;
  onClearFilters: () => void;
}

export function SearchResultList({
  items,
  filters,
  selection,
  onClearFilters,
}: SearchResultListProps): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  function renderItem(item: Item): ReactElement {
    if ("job" in item) {
      return (
        <SearchResultRow
          job={item.job}
          isSelected={selection.selectedIds.has(item.job.id)}
          onToggle={selection.toggleJobs}
        />
      );
    }
    const { street, town } = parseAddress(item.entries[0].site.address);
    return (
      <GroupCheckbox
        label={joinDetails(street, town)}
        jobs={item.entries.map(({ job }) => job)}
        selection={selection}
      />
    );
  }

  return (
    <ItemList
      ref={listRef}
      data={items}
      keyExtractor={(item) => ("job" in item ? item.job.id : item.streetKey)}
      getItemType={(item) => ("job" in item ? "job" : "street")}
      renderItem={({ item }) => renderItem(item)}
      ListEmptyComponent={<NoSearchResults filters={filters} onClearFilters={onClearFilters} />}
    />
  );
}
