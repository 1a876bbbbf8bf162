import { CodedError, JOB_STATUSES } from "@meterway/domain";
import type { Contract, ContractJobsQuery, ContractJobsResponse, Job } from "@meterway/domain";
import type { Queryable } from "../db/pool";
import { selectJobRelations } from "../jobs/jobRelations";
import { contractsTable, jobsTable } from "../records/tables";

export const CONTRACT_JOBS_PAGE_SIZE = 100;

export async function getContract(
  client: Queryable,
  companyId: string,
  contractId: string,
): Promise<Contract> {
  const [contract] = await contractsTable.selectByIds(client, companyId, [contractId]);
  if (!contract) {
    throw new CodedError("not_found", `No contract with id ${contractId} exists in the company`);
  }
  return contract;
}

/** Selects one page of all of the contract's jobs, latest planned date first. */
export async function selectContractJobs(
  client: Queryable,
  { id, companyId }: Contract,
  { after, status }: ContractJobsQuery,
): Promise<ContractJobsResponse> {
  const pageClause = `ORDER BY planned_date DESC, id DESC LIMIT ${CONTRACT_JOBS_PAGE_SIZE + 1}`;
  // The index is ordered within each status, so the page is merged from one page for each.
  const { rows } = await client.query<Job>(
    `SELECT ${jobsTable.selectList} FROM unnest($3::text[]) AS listed_status, LATERAL (
       SELECT * FROM jobs
       WHERE company_id = $1 AND contract_id = $2 AND status = listed_status AND deleted_at IS NULL
         AND ($4::uuid IS NULL OR (planned_date, id) < (
           (SELECT planned_date FROM jobs WHERE company_id = $1 AND id = $4), $4
         ))
       ${pageClause}
     ) AS jobs ${pageClause}`,
    [companyId, id, status ? [status] : JOB_STATUSES, after],
  );
  const jobs = rows.slice(0, CONTRACT_JOBS_PAGE_SIZE);
  const relations = await selectJobRelations(client, companyId, jobs);
  return { jobs, ...relations, hasMore: rows.length > jobs.length };
}
