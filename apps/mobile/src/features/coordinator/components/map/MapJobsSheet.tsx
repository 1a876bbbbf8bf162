import { useCallback, useMemo } from "react";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useAppNavigation } from "../../../../shared/navigation";
import { spacing } from "../../../../shared/theme";
import { ItemList, Sheet } from "../../../../shared/ui";
import type { MapEntry } from "../../selectors/mapFilters";
import { sortEntriesByAddress } from "../../selectors/mapSort";
import { MapJobRow } from "./MapJobRow";

/** A virtualized list needs a full-height sheet, which hides the map. */
const MIN_VIRTUALIZED_ROW_COUNT = 10;

interface MapJobsSheetProps {
  title: string;
  subtitle?: string;
  entries: readonly MapEntry[];
  onClose: () => void;
}

/** Lists jobs by address. It is open while it is mounted. */
export function MapJobsSheet({ entries, onClose, ...titles }: MapJobsSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const sortedEntries = useMemo(() => sortEntriesByAddress(entries), [entries]);
  const isVirtualized = entries.length >= MIN_VIRTUALIZED_ROW_COUNT;

  const openJob = useCallback(
    (jobId: string) => {
      onClose();
      navigation.navigate("JobOverview", { jobId });
    },
    [navigation, onClose],
  );

  return (
    <Sheet visible {...titles} body={isVirtualized ? "fixed" : "scroll"} onClose={onClose}>
      {isVirtualized ? (
        <ItemList
          data={sortedEntries}
          keyExtractor={({ job }) => job.id}
          renderItem={({ item }) => <MapJobRow {...item} variant="inset" onOpen={openJob} />}
          contentContainerStyle={styles.list}
        />
      ) : (
        sortedEntries.map((entry) => (
          <MapJobRow key={entry.job.id} {...entry} variant="inset" onOpen={openJob} />
        ))
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.xl },
});
