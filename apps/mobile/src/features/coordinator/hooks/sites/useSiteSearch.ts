import {
  createSiteMatcher,
  getAddressKeys,
  MIN_SITE_QUERY_LENGTH,
  siteSearchResponseSchema,
  sortByKey,
} from "@meterway/domain";
import type { Site, SiteSearchResponse } from "@meterway/domain";
import { useMemo } from "react";
import { useOnlineQuery } from "../../../../connected/requests/useOnlineQuery";
import { useAppSelector } from "../../../../connected/runtime";
import type { ApiRequest } from "../../../../shared/api";
import { selectIsOffline, selectSites, selectSitesById } from "../../../../store";
import { useDebouncedValue } from "../useDebouncedValue";

const MAX_STORED_RESULT_COUNT = 200;

export interface SiteSearch {
  /** The stored matches, then those that only the server has, so that no row moves. */
  sites: Site[];
  isTruncated: boolean;
  serverStatus: "done" | "searching" | "offline" | "failed";
  retry: () => void;
}

function buildSearchRequest(query: string): ApiRequest<SiteSearchResponse> | null {
  return query.length < MIN_SITE_QUERY_LENGTH
    ? null
    : { method: "GET", path: "/sites", query: { query }, schema: siteSearchResponseSchema };
}

/** By address, with those first that match without their serial or supply point. */
function rankSites(sites: Site[], query: string): Site[] {
  const matchesQuery = createSiteMatcher(query);
  return sortByKey(sites, ({ address }) => {
    const rank = matchesQuery({ address, meterSerial: null, supplyPointId: null }) ? 0 : 1;
    return `${rank} ${getAddressKeys(address).sortKey}`;
  });
}

export function useSiteSearch(query: string): SiteSearch {
  const storedSites = useAppSelector(selectSites);
  const storedSitesById = useAppSelector(selectSitesById);
  const isOffline = useAppSelector(selectIsOffline);
  const debouncedQuery = useDebouncedValue(query);
  const request = useMemo(
    () => (isOffline ? null : buildSearchRequest(debouncedQuery)),
    [debouncedQuery, isOffline],
  );
  const { data, errorCode, isLoading, retry } = useOnlineQuery(request);
  const storedMatches = useMemo(
    () => storedSites.filter(createSiteMatcher(debouncedQuery)),
    [debouncedQuery, storedSites],
  );
  const isDebouncing = query !== debouncedQuery;
  const serverMatches = isDebouncing ? [] : (data?.sites ?? []);

  function getServerStatus(): SiteSearch["serverStatus"] {
    if (isOffline) {
      return "offline";
    }
    if (isLoading || isDebouncing) {
      return "searching";
    }
    return errorCode ? "failed" : "done";
  }

  return {
    sites: [
      ...rankSites(storedMatches.slice(0, MAX_STORED_RESULT_COUNT), debouncedQuery),
      ...serverMatches.filter((site) => !storedSitesById.has(site.id)),
    ],
    isTruncated: storedMatches.length > MAX_STORED_RESULT_COUNT,
    serverStatus: getServerStatus(),
    retry,
  };
}
