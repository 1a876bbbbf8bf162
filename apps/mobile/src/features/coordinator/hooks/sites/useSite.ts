import type { Site } from "@meterway/domain";
import type { OnlineQuery } from "../../../../connected/requests/useOnlineQuery";
import { useAppSelector } from "../../../../connected/runtime";
import { selectSiteById } from "../../../../store";
import { useSiteRecords } from "./useSiteRecords";

/** A site from the store, or from the server if it is outside the sync scope. */
export function useSite(siteId: string): OnlineQuery<Site> {
  const storedSite = useAppSelector((state) => selectSiteById(state, siteId));
  const query = useSiteRecords(storedSite ? null : siteId);
  return { ...query, data: storedSite ?? query.data?.sites[0] };
}
