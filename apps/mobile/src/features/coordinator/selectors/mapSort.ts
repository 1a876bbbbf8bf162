import { getAddressKeys, sortByKey } from "@meterway/domain";
import type { Site } from "@meterway/domain";
import { weakMapMemoize } from "@reduxjs/toolkit";
import type { MapEntry } from "./mapFilters";

const getSortKey = weakMapMemoize((site: Site) => getAddressKeys(site.address).sortKey);

export function sortEntriesByAddress(entries: readonly MapEntry[]): MapEntry[] {
  return sortByKey(entries, ({ site }) => getSortKey(site));
}
