import { jobRecordsSchema } from "@meterway/domain";
import type { JobRecords } from "@meterway/domain";
import { useMemo } from "react";
import { useOnlineQuery } from "../../../../connected/requests/useOnlineQuery";
import type { OnlineQuery } from "../../../../connected/requests/useOnlineQuery";
import type { ApiRequest } from "../../../../shared/api";

/** The server's records of a site and of all its jobs. A null `siteId` loads nothing. */
export function useSiteRecords(siteId: string | null): OnlineQuery<JobRecords> {
  const request = useMemo<ApiRequest<JobRecords> | null>(
    () =>
      siteId === null
        ? null
        : { method: "GET", path: `/sites/${siteId}/history`, schema: jobRecordsSchema },
    [siteId],
  );
  return useOnlineQuery(request);
}
