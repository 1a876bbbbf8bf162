import { contractJobsResponseSchema } from "@meterway/domain";
import type { Contract, ContractJobsQuery, ContractJobsResponse } from "@meterway/domain";
import { useCallback, useEffect, useMemo, useState } from "react";
import { shallowEqual } from "react-redux";
import { useOnlineQuery } from "../../../../connected/requests/useOnlineQuery";
import type { OnlineQuery } from "../../../../connected/requests/useOnlineQuery";
import { useAppSelector } from "../../../../connected/runtime";
import type { ApiRequest } from "../../../../shared/api";
import { selectHistoryQuery } from "../../selectors/contractJobs";
import type { ContractJobEntry, ContractJobFilter } from "../../selectors/contractJobs";

export interface ContractHistory extends Omit<OnlineQuery<unknown>, "data"> {
  /** The loaded pages, newest first. `filter.query` is not applied. */
  entries: ContractJobEntry[];
  hasMore: boolean;
  loadNextPage: () => void;
  /** Loads the remaining pages until `filter` changes, because the route has no text search. */
  loadAllPages: () => void;
}

interface Paging {
  firstQuery: ContractJobsQuery | null;
  earlierEntries: ContractJobEntry[];
}

const NO_ENTRIES: ContractJobEntry[] = [];

function listPageEntries({ jobs, sites }: ContractJobsResponse): ContractJobEntry[] {
  const sitesById = new Map(sites.map((site) => [site.id, site]));
  return jobs.flatMap((job) => {
    const site = sitesById.get(job.siteId);
    return site ? [{ job, site }] : [];
  });
}

/** Pages through the contract's jobs that are outside the sync scope. */
export function useContractHistory(contract: Contract, filter: ContractJobFilter): ContractHistory {
  const firstQuery = useAppSelector(
    (state) => selectHistoryQuery(state, contract, filter.status),
    shallowEqual,
  );
  const [paging, setPaging] = useState<Paging>();
  const [searchedFilter, setSearchedFilter] = useState<ContractJobFilter>();
  const earlierEntries = paging?.firstQuery === firstQuery ? paging.earlierEntries : NO_ENTRIES;

  const request = useMemo<ApiRequest<ContractJobsResponse> | null>(
    () =>
      firstQuery && {
        method: "GET",
        path: `/contracts/${contract.id}/jobs`,
        query: { ...firstQuery, after: earlierEntries.at(-1)?.job.id ?? firstQuery.after },
        schema: contractJobsResponseSchema,
      },
    [contract.id, earlierEntries, firstQuery],
  );
  const { data: page, ...requestState } = useOnlineQuery(request);
  const hasMore = page?.hasMore ?? false;
  const entries = useMemo(
    () => (page ? [...earlierEntries, ...listPageEntries(page)] : earlierEntries),
    [earlierEntries, page],
  );

  const loadNextPage = useCallback(() => {
    if (hasMore) {
      setPaging({ firstQuery, earlierEntries: entries });
    }
  }, [entries, firstQuery, hasMore]);

  useEffect(() => {
    if (searchedFilter === filter) {
      loadNextPage();
    }
  }, [filter, loadNextPage, searchedFilter]);

  return {
    ...requestState,
    entries,
    hasMore,
    loadNextPage,
    loadAllPages: () => setSearchedFilter(filter),
  };
}
