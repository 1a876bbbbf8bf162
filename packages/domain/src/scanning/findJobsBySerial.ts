import type { Job } from "../records/job";
import type { Site } from "../records/site";
import { compareSerials } from "../rules/serialMatch";
import { isJobClosed } from "../rules/statusFlow";

interface JobAtSite {
  job: Pick<Job, "status">;
  site: Pick<Site, "meterSerial">;
}

/** Returns the entries whose site expects `serial`, open jobs first and otherwise in the given order. */
export function findJobsBySerial<Entry extends JobAtSite>(
  serial: string,
  entries: Entry[],
): Entry[] {
  return entries
    .filter(({ site }) => compareSerials(serial, site.meterSerial) === "match")
    .sort(
      (first, second) =>
        Number(isJobClosed(first.job.status)) - Number(isJobClosed(second.job.status)),
    );
}
