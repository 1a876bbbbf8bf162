import { getAddressKeys, sortByKey } from "@meterway/domain";
import type { Site } from "@meterway/domain";
import { weakMapMemoize } from "@reduxjs/toolkit";
import type { FlashListProps } from "@shopify/flash-list";
import { useCallback, useMemo } from "react";
import type { ReactElement } from "react";
import { useAppNavigation } from "../../../../shared/navigation";
import { ItemList } from "../../../../shared/ui";
import type { MapEntry } from "../../selectors/mapFilters";
import { MapJobRow } from "./MapJobRow";
import type { MapJobRowProps } from "./MapJobRow";

const getSortKey = weakMapMemoize((site: Site) => getAddressKeys(site.address).sortKey);

interface MapJobListProps extends Omit<FlashListProps<MapEntry>, "data" | "renderItem"> {
  entries: readonly MapEntry[];
  rowVariant: MapJobRowProps["variant"];
  /** Called before a job opens. */
  onNavigate?: () => void;
}

/** Jobs by address. Each opens its overview. */
export function MapJobList({
  entries,
  rowVariant,
  onNavigate,
  ...listProps
}: MapJobListProps): ReactElement {
  const navigation = useAppNavigation();
  const sortedEntries = useMemo(
    () => sortByKey(entries, ({ site }) => getSortKey(site)),
    [entries],
  );
  const openJob = useCallback(
    (jobId: string) => {
      onNavigate?.();
      navigation.navigate("JobOverview", { jobId });
    },
    [navigation, onNavigate],
  );

  return (
    <ItemList
      {...listProps}
      data={sortedEntries}
      keyExtractor={({ job }) => job.id}
      renderItem={({ item }) => <MapJobRow {...item} variant={rowVariant} onOpen={openJob} />}
    />
  );
}
