import { CodedError } from "@meterway/domain";
import type { Job, JobRecords, Site } from "@meterway/domain";
import type { Queryable } from "../db/pool";
import { selectJobRelations } from "../jobs/jobRelations";
import { jobsTable, sitesTable } from "../records/tables";

const MAX_SEARCH_RESULT_COUNT = 50;
const MAX_HISTORY_JOB_COUNT = 100;

function toContainsPattern(word: string): string {
  return `%${word.replace(/[\\%_]/g, "\\$&")}%`;
}

export async function searchSites(
  client: Queryable,
  companyId: string,
  query: string,
): Promise<Site[]> {
  const { rows } = await client.query<Site>(
    `SELECT ${sitesTable.selectList} FROM sites
     WHERE company_id = $1 AND concat_ws(' ', address, meter_serial, supply_point_id) ILIKE ALL($2)
     ORDER BY address ILIKE $3 DESC, length(address), address, id LIMIT ${MAX_SEARCH_RESULT_COUNT}`,
    [companyId, query.split(/\s+/).map(toContainsPattern), toContainsPattern(query)],
  );
  return rows;
}

export async function selectSiteHistory(
  client: Queryable,
  companyId: string,
  siteId: string,
): Promise<JobRecords> {
  const sites = await sitesTable.selectByIds(client, companyId, [siteId]);
  if (sites.length === 0) {
    throw new CodedError("not_found", `No site with id ${siteId} exists in the company`);
  }
  const { rows: jobs } = await client.query<Job>(
    `SELECT ${jobsTable.selectList} FROM jobs
     WHERE company_id = $1 AND site_id = $2 AND deleted_at IS NULL
     ORDER BY planned_date DESC, id DESC LIMIT ${MAX_HISTORY_JOB_COUNT}`,
    [companyId, siteId],
  );
  return { jobs, ...(await selectJobRelations(client, companyId, jobs)), sites };
}
