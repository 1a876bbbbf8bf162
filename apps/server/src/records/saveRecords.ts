import { addCalendarDays, getCalendarDate, getHistoryStart } from "@meterway/domain";
import type { Contract, RecordLists, Site, User } from "@meterway/domain";
import type { CompanyWrite } from "./runCompanyWrite";
import {
  contractsTable,
  crewsTable,
  jobsTable,
  reportsTable,
  sitesTable,
  usersTable,
} from "./tables";

/** Makes the next pull send these jobs again, with their site, reports and media, if a phone holds them. */
export async function markJobsChanged(
  write: CompanyWrite,
  column: "id" | "site_id",
  ids: string[],
): Promise<void> {
  if (ids.length > 0) {
    // No time zone's date is earlier than yesterday's in UTC.
    const historyStart = getHistoryStart(addCalendarDays(getCalendarDate(write.now, "UTC"), -1));
    await write.client.query(
      `UPDATE jobs SET change_seq = $2
       WHERE company_id = $1 AND ${column} = ANY($3) AND change_seq <> $2
         AND (status <> 'approved' OR planned_date >= $4)`,
      [write.companyId, write.changeSeq, ids, historyStart],
    );
  }
}

/** The grace period of a disabled user starts at `disabled_at`. */
async function updateDisabledTimes(write: CompanyWrite, users: User[] = []): Promise<void> {
  if (users.length > 0) {
    await write.client.query(
      `UPDATE users SET disabled_at = CASE WHEN NOT active THEN coalesce(disabled_at, $3) END
       WHERE company_id = $1 AND change_seq = $2`,
      [write.companyId, write.changeSeq, write.now],
    );
  }
}

/** Closing or reopening a contract moves its unapproved jobs out of or into the office's scope. */
async function markContractJobsChanged(
  write: CompanyWrite,
  contracts: Contract[] = [],
): Promise<void> {
  if (contracts.length > 0) {
    await write.client.query(
      `UPDATE jobs SET change_seq = $2
       WHERE company_id = $1 AND status <> 'approved' AND contract_id = ANY(ARRAY(
         SELECT id FROM contracts JOIN json_to_recordset($3) AS updated(id uuid, status text) USING (id)
         WHERE company_id = $1 AND contracts.status <> updated.status
       ))`,
      [write.companyId, write.changeSeq, JSON.stringify(contracts)],
    );
  }
}

function listEditedSiteIds(sites: Site[] = []): string[] {
  return sites.filter(({ version }) => version > 1).map(({ id }) => id);
}

function listUnchangedJobIds({ job: jobs = [], report: reports = [] }: RecordLists): string[] {
  const changedJobIds = new Set(jobs.map(({ id }) => id));
  return reports.map(({ jobId }) => jobId).filter((jobId) => !changedJobIds.has(jobId));
}

/** Stores `records`, each id at most once, with the job changes that follow from them. */
export async function saveRecords(write: CompanyWrite, records: RecordLists): Promise<void> {
  // Each call immediately sends its only statement, so they share a round trip and keep this order.
  await Promise.all([
    usersTable.upsertRows(write, records.user),
    updateDisabledTimes(write, records.user),
    crewsTable.upsertRows(write, records.crew),
    markContractJobsChanged(write, records.contract),
    contractsTable.upsertRows(write, records.contract),
    sitesTable.upsertRows(write, records.site),
    jobsTable.upsertRows(write, records.job),
    reportsTable.upsertRows(write, records.report),
    markJobsChanged(write, "site_id", listEditedSiteIds(records.site)),
    markJobsChanged(write, "id", listUnchangedJobIds(records)),
  ]);
}
