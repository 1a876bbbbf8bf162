import type { Job } from "@meterway/domain";
import { useAppSelector } from "../../../../connected/runtime";
import { selectSiteById } from "../../../../store";

export function useJobAddress(job: Job): string {
  return useAppSelector((state) => selectSiteById(state, job.siteId)?.address ?? "");
}
