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
  const wordPatterns = query.split(/\s+/).map(toContainsPattern);
  // `LIKE ALL` cannot use the trigram index, so each word has its own condition and parameter.
  const conditions = wordPatterns.map((_, index) => `search_text LIKE lower($${index + 3})`);
  const ranking = "lower(address) LIKE lower($2) DESC, length(address), address, id";
  const { rows } = await client.query<Site>(
    `SELECT ${sitesTable.selectList} FROM sites WHERE company_id = $1 AND id = ANY(ARRAY(
       SELECT site_id AS id FROM site_lookups WHERE company_id = $1 AND ${conditions.join(" AND ")}
       ORDER BY ${ranking} LIMIT ${MAX_SEARCH_RESULT_COUNT}
     )) ORDER BY ${ranking}`,
    [companyId, toContainsPattern(query), ...wordPatterns],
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
