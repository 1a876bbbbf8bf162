import { useIsFocused } from "@react-navigation/native";
import { useMemo } from "react";
import { useOnlineQuery } from "../../../connected/requests/useOnlineQuery";
import { USER_ACTIVITY_REQUEST } from "../accountRequests";

interface LastSyncTimes {
  /** Null for a user who has never synced. Empty until the server has answered. */
  timesByUserId: ReadonlyMap<string, string | null>;
  isLoading: boolean;
}

export function useLastSyncTimes(): LastSyncTimes {
  const isFocused = useIsFocused();
  const { data, isLoading } = useOnlineQuery(isFocused ? USER_ACTIVITY_REQUEST : null);
  const timesByUserId = useMemo(
    () => new Map(data?.activity.map(({ userId, lastSyncAt }) => [userId, lastSyncAt])),
    [data],
  );
  return { timesByUserId, isLoading };
}
