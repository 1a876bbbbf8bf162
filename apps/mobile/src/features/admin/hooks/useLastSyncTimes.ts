import { useIsFocused } from "@react-navigation/native";
import { useMemo } from "react";
import { useOnlineQuery } from "../../../connected/requests/useOnlineQuery";
import { USER_ACTIVITY_REQUEST } from "../accountRequests";

/** By user id; null for a user who has never synced. Empty while loading or offline. */
export function useLastSyncTimes(): ReadonlyMap<string, string | null> {
  const isFocused = useIsFocused();
  const { data } = useOnlineQuery(isFocused ? USER_ACTIVITY_REQUEST : null);
  return useMemo(
    () => new Map(data?.activity.map(({ userId, lastSyncAt }) => [userId, lastSyncAt])),
    [data],
  );
}
