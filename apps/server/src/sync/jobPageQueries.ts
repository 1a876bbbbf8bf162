import type { Job, OfficeScope, SyncScope, TechnicianScope } from "@meterway/domain";
import type { QueryConfig } from "pg";
import type { Queryable } from "../db/pool";
import { jobsTable } from "../records/tables";
import type { PagePosition } from "./cursor";

export const PULL_PAGE_SIZE = 2000;

export interface JobPage {
  jobs: Job[];
  removedJobIds: string[];
  /** Undefined on the last page. */
  nextPosition: PagePosition | undefined;
}

type JobChangeRow = Job & { changeSeq: number; isInScope: boolean };

// Both queries state the domain's `isJobInScope` in SQL. They share the parameters $1 to $4:
// companyId, lastJobSeq, lastJobId and removalsAfterSeq.
const AFTER_POSITION = "company_id = $1 AND (change_seq, id) > ($2, $3)";
const CHANGE_COLUMNS = `${jobsTable.selectList}, change_seq AS "changeSeq"`;

function buildOfficeQuery(scope: OfficeScope, sharedValues: unknown[]): QueryConfig {
  const isInScope = `(
    deleted_at IS NULL AND (planned_date >= $5 OR (status <> 'approved' AND contract_id IN (
      SELECT id FROM contracts WHERE company_id = $1 AND status = 'open'
    ))))`;
  return {
    text: `
      SELECT ${CHANGE_COLUMNS}, ${isInScope} AS "isInScope" FROM jobs
      WHERE ${AFTER_POSITION} AND (change_seq > $4 OR ${isInScope})
      ORDER BY change_seq, id LIMIT ${PULL_PAGE_SIZE}`,
    values: [...sharedValues, scope.historyStart],
  };
}

function buildTechnicianQuery(scope: TechnicianScope, sharedValues: unknown[]): QueryConfig {
  const { technician, dateRange } = scope;
  const isInScope = `(
    deleted_at IS NULL AND (assignee_id = $5 OR crew_id = ANY($6)) AND planned_date BETWEEN $7 AND $8
  )`;
  return {
    text: `
      WITH changes AS MATERIALIZED (
        SELECT ${CHANGE_COLUMNS}, true AS "isInScope" FROM jobs
        WHERE ${AFTER_POSITION} AND ${isInScope}
        UNION ALL
        SELECT ${CHANGE_COLUMNS}, false FROM jobs
        WHERE ${AFTER_POSITION} AND change_seq > $4 AND ${isInScope} IS NOT TRUE AND EXISTS (
          SELECT FROM job_assignment_history
          WHERE company_id = $1 AND job_id = jobs.id AND crew_or_user_id = ANY($6 || $5::uuid)
        )
      )
      SELECT * FROM changes ORDER BY "changeSeq", id LIMIT ${PULL_PAGE_SIZE}`,
    values: [...sharedValues, technician.id, technician.crewIds, dateRange.from, dateRange.to],
  };
}

/** Selects the next jobs after `position` that are in `scope` or have left it. */
export async function selectJobPage(
  client: Queryable,
  companyId: string,
  scope: SyncScope,
  position: PagePosition,
): Promise<JobPage> {
  const values = [companyId, position.lastJobSeq, position.lastJobId, position.removalsAfterSeq];
  const { rows } = await client.query<JobChangeRow>(
    scope.kind === "office" ? buildOfficeQuery(scope, values) : buildTechnicianQuery(scope, values),
  );
  const lastRow = rows[PULL_PAGE_SIZE - 1];
  return {
    jobs: rows.filter((row) => row.isInScope).map(({ changeSeq, isInScope, ...job }) => job),
    removedJobIds: rows.filter((row) => !row.isInScope).map(({ id }) => id),
    nextPosition: lastRow && { ...position, lastJobSeq: lastRow.changeSeq, lastJobId: lastRow.id },
  };
}
