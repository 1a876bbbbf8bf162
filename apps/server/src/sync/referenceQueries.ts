import type {
  Conflict,
  ContractProgress,
  Job,
  PullResponse,
  SyncScope,
  TechnicianScope,
} from "@meterway/domain";
import { subDays } from "date-fns/subDays";
import type { Queryable } from "../db/pool";
import { conflictsTable, contractsTable, crewsTable, usersTable } from "../records/tables";

const SYNCED_CONFLICT_DAYS = 30;
const MAX_SYNCED_CONFLICT_COUNT = 1000;

/** The small collections, which are sent whole rather than in pages. */
export type ReferenceRecords = Pick<
  PullResponse,
  "contracts" | "crews" | "users" | "conflicts" | "contractProgress"
>;

export interface ReferenceQuery {
  client: Queryable;
  companyId: string;
  afterSeq: number;
  now: Date;
}

/** Selects the newest conflicts of `userId`, or of every user if it is null. */
async function selectConflicts(query: ReferenceQuery, userId: string | null): Promise<Conflict[]> {
  const { rows } = await query.client.query<Conflict>(
    `SELECT ${conflictsTable.selectList} FROM conflicts
     WHERE company_id = $1 AND change_seq > $2 AND created_at > $3
       AND ($4::uuid IS NULL OR user_id = $4)
     ORDER BY change_seq DESC LIMIT ${MAX_SYNCED_CONFLICT_COUNT}`,
    [query.companyId, query.afterSeq, subDays(query.now, SYNCED_CONFLICT_DAYS), userId],
  );
  return rows;
}

async function selectContractProgress(query: ReferenceQuery): Promise<ContractProgress[]> {
  const { rows } = await query.client.query<ContractProgress>(
    `SELECT contract_id AS "contractId", total_count AS "totalCount",
       completed_count AS "completedCount", failed_count AS "failedCount"
     FROM contract_progress WHERE company_id = $1 AND change_seq > $2`,
    [query.companyId, query.afterSeq],
  );
  return rows;
}

async function selectForOffice(query: ReferenceQuery): Promise<ReferenceRecords> {
  const { client, companyId, afterSeq } = query;
  const [contracts, crews, users, conflicts, contractProgress] = await Promise.all([
    contractsTable.selectWhere(client, companyId, "change_seq > $2", [afterSeq]),
    crewsTable.selectWhere(client, companyId, "change_seq > $2", [afterSeq]),
    usersTable.selectWhere(client, companyId, "change_seq > $2", [afterSeq]),
    selectConflicts(query, null),
    selectContractProgress(query),
  ]);
  return { contracts, crews, users, conflicts, contractProgress };
}

/** A technician receives only their own user, crews and conflicts, and the contracts of their jobs. */
async function selectForTechnician(
  query: ReferenceQuery,
  { technician, dateRange }: TechnicianScope,
  pageJobs: Job[],
): Promise<ReferenceRecords> {
  const { client, companyId, afterSeq } = query;
  const { id, crewIds } = technician;
  const isChangedAndListed = "change_seq > $2 AND id = ANY($3)";
  const pageContractIds = [...new Set(pageJobs.map(({ contractId }) => contractId))];
  const [contracts, crews, users, conflicts] = await Promise.all([
    contractsTable.selectWhere(
      client,
      companyId,
      `id = ANY($3) OR (change_seq > $2 AND id IN (
         SELECT contract_id FROM jobs
         WHERE company_id = $1 AND deleted_at IS NULL
           AND (assignee_id = $4 OR crew_id = ANY($5)) AND planned_date BETWEEN $6 AND $7
       ))`,
      [afterSeq, pageContractIds, id, crewIds, dateRange.from, dateRange.to],
    ),
    crewsTable.selectWhere(client, companyId, isChangedAndListed, [afterSeq, crewIds]),
    usersTable.selectWhere(client, companyId, isChangedAndListed, [afterSeq, [id]]),
    selectConflicts(query, id),
  ]);
  return { contracts, crews, users, conflicts, contractProgress: [] };
}

export function selectReferenceRecords(
  query: ReferenceQuery,
  scope: SyncScope,
  pageJobs: Job[],
): Promise<ReferenceRecords> {
  return scope.kind === "office"
    ? selectForOffice(query)
    : selectForTechnician(query, scope, pageJobs);
}
