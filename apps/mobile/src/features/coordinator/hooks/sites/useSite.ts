import { jobRecordsSchema } from "@meterway/domain";
import type { JobRecords, Site } from "@meterway/domain";
import { useMemo } from "react";
import { useOnlineQuery } from "../../../../connected/requests/useOnlineQuery";
import type { OnlineQuery } from "../../../../connected/requests/useOnlineQuery";
import { useAppSelector } from "../../../../connected/runtime";
import type { ApiRequest } from "../../../../shared/api";
import { selectSiteById } from "../../../../store";

/** A site from the store, or from the server if it is outside the sync scope. */
export function useSite(siteId: string): OnlineQuery<Site> {
  const storedSite = useAppSelector((state) => selectSiteById(state, siteId));
  const path = storedSite ? null : `/sites/${siteId}/history`;
  const request = useMemo<ApiRequest<JobRecords> | null>(
    () => (path ? { method: "GET", path, schema: jobRecordsSchema } : null),
    [path],
  );
  const query = useOnlineQuery(request);
  return { ...query, data: storedSite ?? query.data?.sites[0] };
}
