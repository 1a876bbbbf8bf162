import { exportCountResponseSchema } from "@meterway/domain";
import type { ExportCountResponse, ExportQuery } from "@meterway/domain";
import { useEffect, useMemo } from "react";
import { useOnlineQuery } from "../../../../connected/requests/useOnlineQuery";
import { useAppSelector, useCommands } from "../../../../connected/runtime";
import type { ApiRequest, AppErrorCode } from "../../../../shared/api";
import { selectPendingItems, selectSyncErrorCode } from "../../../../store";

export type ExportCount =
  | { status: "pushing" | "counting" }
  | { status: "ready"; jobCount: number }
  | { status: "failed"; errorCode: AppErrorCode; retry: () => void };

/**
 * Counts the jobs that `query` would export. The server writes the file, so the outbox is pushed
 * first: it may hold approvals or the contract itself. A null `query` counts nothing.
 */
export function useExportCount(contractId: string, query: ExportQuery | null): ExportCount {
  const { retryNow } = useCommands();
  const hasPendingItems = useAppSelector((state) => selectPendingItems(state).length > 0);
  const syncErrorCode = useAppSelector(selectSyncErrorCode);

  useEffect(() => {
    if (hasPendingItems) {
      void retryNow();
    }
  }, [hasPendingItems, retryNow]);

  const request = useMemo<ApiRequest<ExportCountResponse> | null>(
    () =>
      query && !hasPendingItems
        ? {
            method: "GET",
            path: `/contracts/${contractId}/export-count`,
            query,
            schema: exportCountResponseSchema,
          }
        : null,
    [contractId, hasPendingItems, query],
  );
  const { data, errorCode, retry } = useOnlineQuery(request);

  if (hasPendingItems) {
    return syncErrorCode
      ? { status: "failed", errorCode: syncErrorCode, retry: () => void retryNow() }
      : { status: "pushing" };
  }
  if (errorCode) {
    return { status: "failed", errorCode, retry };
  }
  return data ? { status: "ready", jobCount: data.jobCount } : { status: "counting" };
}
