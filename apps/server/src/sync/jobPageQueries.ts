import type { Job, OfficeScope, SyncScope, TechnicianScope } from "@meterway/domain";
import type { QueryConfig } from "pg";
import type { Queryable } from "../db/pool";
import { jobsTable } from "../records/tables";
import { LAST_ID } from "./cursor";
import type { PagePosition } from "./cursor";

export const PULL_PAGE_SIZE = 2000;

export interface JobPage {
  jobs: Job[];
  removedJobIds: string[];
  /** Undefined on the last page. */
  nextPosition: PagePosition | undefined;
}

type JobChangeRow = Job & { changeSeq: number; isInScope: boolean };

// $1 to $4 are companyId, lastJobSeq, lastJobId and removalsAfterSeq.
const PAGE_CLAUSE = `ORDER BY change_seq, id LIMIT ${PULL_PAGE_SIZE}`;

/** The index scan starts at the row comparison, so that must hold the later of the position and `$4`. */
const IS_UNSENT_CHANGE = `change_seq > $4 AND (change_seq, id) > (
  greatest($2::bigint, $4::bigint), CASE WHEN $2 > $4 THEN $3::uuid ELSE '${LAST_ID}' END
)`;

/** The domain's `isJobInScope` in SQL. `values` start at `$5`. */
interface ScopeConditions {
  isInScope: string;
  /** Whether the phone may hold the job, and so must learn that it has left the scope. */
  wasInScope: string;
  /** Disjoint row sources that cover the scope. Each has an index that skips the company's history. */
  sources: string[];
  values: unknown[];
}

/** `OFFSET 0` keeps the planner from reading all of the company's jobs in page order instead. */
function buildUnorderedSource(condition: string): string {
  return `SELECT * FROM jobs WHERE ${condition} OFFSET 0`;
}

function buildOfficeConditions({ historyStart }: OfficeScope): ScopeConditions {
  const contractIds = "SELECT id FROM contracts WHERE company_id = $1";
  return {
    isInScope: `deleted_at IS NULL AND (planned_date >= $5
      OR (status <> 'approved' AND contract_id IN (${contractIds} AND status = 'open')))`,
    wasInScope: "true",
    sources: [
      "SELECT * FROM jobs WHERE status <> 'approved'",
      buildUnorderedSource(
        `contract_id = ANY(ARRAY(${contractIds})) AND status = 'approved' AND planned_date >= $5`,
      ),
    ],
    values: [historyStart],
  };
}

function buildTechnicianConditions({ technician, dateRange }: TechnicianScope): ScopeConditions {
  const isInScope = `deleted_at IS NULL AND (assignee_id = $5 OR crew_id = ANY($6))
    AND planned_date BETWEEN $7 AND $8`;
  return {
    isInScope,
    wasInScope: `($6::uuid[] || $5::uuid) && ARRAY(
      SELECT crew_or_user_id FROM job_assignment_history WHERE company_id = $1 AND job_id = jobs.id
    )`,
    sources: [buildUnorderedSource(isInScope)],
    values: [technician.id, technician.crewIds, dateRange.from, dateRange.to],
  };
}

function buildPageQuery(companyId: string, scope: SyncScope, position: PagePosition): QueryConfig {
  const { isInScope, wasInScope, sources, values } =
    scope.kind === "office" ? buildOfficeConditions(scope) : buildTechnicianConditions(scope);
  const changedJobs = `(
    SELECT * FROM jobs WHERE company_id = $1 AND ${IS_UNSENT_CHANGE} AND ${wasInScope} ${PAGE_CLAUSE}
  )`;
  const unchangedJobs = (position.isFullSync ? sources : []).map(
    (source) => `(
      SELECT * FROM (${source}) AS jobs
      WHERE company_id = $1 AND (change_seq, id) > ($2, $3) AND change_seq <= $4 AND ${isInScope}
      ${PAGE_CLAUSE}
    )`,
  );
  return {
    text: `
      SELECT ${jobsTable.selectList}, change_seq AS "changeSeq", ${isInScope} AS "isInScope"
      FROM (${[changedJobs, ...unchangedJobs].join(" UNION ALL ")}) AS jobs ${PAGE_CLAUSE}`,
    values: [
      companyId,
      position.lastJobSeq,
      position.lastJobId,
      position.removalsAfterSeq,
      ...values,
    ],
  };
}

/** Selects the next jobs after `position` that are in `scope` or have left it. */
export async function selectJobPage(
  client: Queryable,
  companyId: string,
  scope: SyncScope,
  position: PagePosition,
): Promise<JobPage> {
  const { rows } = await client.query<JobChangeRow>(buildPageQuery(companyId, scope, position));
  const lastRow = rows[PULL_PAGE_SIZE - 1];
  return {
    jobs: rows.filter((row) => row.isInScope).map(({ changeSeq, isInScope, ...job }) => job),
    removedJobIds: rows.filter((row) => !row.isInScope).map(({ id }) => id),
    nextPosition: lastRow && { ...position, lastJobSeq: lastRow.changeSeq, lastJobId: lastRow.id },
  };
}
