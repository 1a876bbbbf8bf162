import type { Job, Media, Report, Site } from "@meterway/domain";
import type { Queryable } from "../db/pool";
import { selectMedia } from "../media/mediaQueries";
import { reportsTable, sitesTable } from "../records/tables";

/** The records that travel with their jobs. */
export interface JobRelations {
  sites: Site[];
  reports: Report[];
  media: Media[];
}

/** A job's first report sets `reportId`, and only a Reopen clears it. */
function hasReports(job: Job): boolean {
  return job.reportId !== null || job.visitNumber > 1;
}

export async function selectJobRelations(
  client: Queryable,
  companyId: string,
  jobs: Job[],
): Promise<JobRelations> {
  const siteIds = jobs.map(({ siteId }) => siteId);
  const sites = await sitesTable.selectByIds(client, companyId, siteIds);

  const jobIds = jobs.filter(hasReports).map(({ id }) => id);
  if (jobIds.length === 0) {
    return { sites, reports: [], media: [] };
  }
  const reports = await reportsTable.selectWhere(client, companyId, "job_id = ANY($2)", [jobIds]);
  const reportIds = reports.map(({ id }) => id);
  return { sites, reports, media: await selectMedia(client, companyId, "report_id", reportIds) };
}
