import { useCallback, useEffect, useState } from "react";
import { getErrorCode } from "../../shared/api";
import type { ApiRequest, AppErrorCode } from "../../shared/api";
import { selectIsOffline } from "../../store";
import { useApiClient, useAppSelector } from "../runtime";

export interface OnlineQuery<Reply> {
  data: Reply | undefined;
  errorCode: AppErrorCode | undefined;
  isLoading: boolean;
  retry: () => void;
}

interface Settlement<Reply> {
  request: ApiRequest<Reply>;
  data?: Reply;
  errorCode?: AppErrorCode;
}

/**
 * Loads data that is not synced to the phone, again on reconnection. `request` must be memoized;
 * null loads nothing.
 */
export function useOnlineQuery<Reply>(request: ApiRequest<Reply> | null): OnlineQuery<Reply> {
  const api = useApiClient();
  const isOffline = useAppSelector(selectIsOffline);
  const [attemptCount, setAttemptCount] = useState(0);
  const [settlement, setSettlement] = useState<Settlement<Reply>>();

  useEffect(() => {
    if (!request) {
      return;
    }
    let isCurrent = true;
    const settle = (result: Omit<Settlement<Reply>, "request">): void => {
      if (isCurrent) {
        // Data that has loaded stays when the connection drops.
        setSettlement((previous) =>
          result.errorCode && previous?.request === request && previous.data !== undefined
            ? previous
            : { request, ...result },
        );
      }
    };
    api.request(request).then(
      (data) => settle({ data }),
      (error: unknown) => settle({ errorCode: getErrorCode(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [api, request, attemptCount, isOffline]);

  const retry = useCallback(() => {
    setSettlement(undefined);
    setAttemptCount((count) => count + 1);
  }, []);

  const current = settlement?.request === request ? settlement : undefined;
  return {
    data: current?.data,
    errorCode: current?.errorCode,
    isLoading: request !== null && !current,
    retry,
  };
}
