import { getCalendarDate, RecordSet } from "@meterway/domain";
import type { EntityName, Job, Mutation, MutationContext, User } from "@meterway/domain";
import type { Caller } from "../auth/sessionQueries";
import type { CompanyWrite } from "../records/runCompanyWrite";
import {
  contractsTable,
  crewsTable,
  jobsTable,
  reportsTable,
  sitesTable,
  usersTable,
} from "../records/tables";
import { getUser } from "../users/userQueries";

type ReferencedIds = Record<EntityName, string[]>;

function removeMissing(values: (string | null | undefined)[]): string[] {
  return values.filter((value) => typeof value === "string");
}

function listReferencedIds(mutations: Mutation[]): ReferencedIds {
  const ids: ReferencedIds = { user: [], crew: [], contract: [], site: [], job: [], report: [] };
  for (const { entity, entityId, payload } of mutations) {
    ids[entity].push(entityId);
    if (entity === "report") {
      ids.job.push(payload.jobId);
    }
    if (entity === "job") {
      ids.contract.push(...removeMissing([payload.contractId]));
      ids.site.push(...removeMissing([payload.siteId]));
      ids.crew.push(...removeMissing([payload.crewId]));
      ids.user.push(...removeMissing([payload.assigneeId]));
    }
  }
  return ids;
}

/** Selects the jobs that hold a client reference which `mutations` could give to another job. */
async function selectReferenceHolders(
  { client, companyId }: CompanyWrite,
  mutations: Mutation[],
  jobs: Job[],
): Promise<Job[]> {
  const payloads = mutations.flatMap(({ entity, payload }) => (entity === "job" ? [payload] : []));
  const setsContract = payloads.some(({ contractId }) => contractId !== undefined);
  const movableJobs = jobs.filter(({ deletedAt }) => setsContract || deletedAt !== null);
  const references = removeMissing([...payloads, ...movableJobs].map((job) => job.clientReference));
  if (references.length === 0) {
    return [];
  }
  const contractIds = new Set(removeMissing([...payloads, ...jobs].map((job) => job.contractId)));
  return jobsTable.selectWhere(
    client,
    companyId,
    "contract_id = ANY($2) AND client_reference = ANY($3) AND deleted_at IS NULL",
    [[...contractIds], references],
  );
}

/** User and crew rules concern every user: the last admin, unique emails, leaving members. */
function selectUsers(
  { client, companyId }: CompanyWrite,
  mutations: Mutation[],
  ids: string[],
): Promise<User[]> {
  return mutations.some(({ entity }) => entity === "user" || entity === "crew")
    ? usersTable.selectWhere(client, companyId, "true")
    : usersTable.selectByIds(client, companyId, ids);
}

function selectJobs({ client, companyId }: CompanyWrite, ids: ReferencedIds): Promise<Job[]> {
  const values = [[...new Set(ids.job)], ids.site];
  return jobsTable.selectWhere(client, companyId, "id = ANY($2) OR site_id = ANY($3)", values);
}

async function loadRecords(
  write: CompanyWrite,
  mutations: Mutation[],
  ids: ReferencedIds,
  jobs: Job[],
): Promise<RecordSet> {
  const { client, companyId } = write;
  const contractIds = [...ids.contract, ...jobs.map(({ contractId }) => contractId)];
  const siteIds = [...ids.site, ...jobs.map(({ siteId }) => siteId)];
  const reportIds = [...ids.report, ...removeMissing(jobs.map(({ reportId }) => reportId))];
  const [referenceHolders, contract, site, report, crew, user] = await Promise.all([
    selectReferenceHolders(write, mutations, jobs),
    contractsTable.selectByIds(client, companyId, contractIds),
    sitesTable.selectByIds(client, companyId, siteIds),
    reportsTable.selectByIds(client, companyId, reportIds),
    crewsTable.selectByIds(client, companyId, ids.crew),
    selectUsers(write, mutations, ids.user),
  ]);
  return new RecordSet({ job: [...jobs, ...referenceHolders], contract, site, report, crew, user });
}

/** Keeps the `jobs` that are or were assigned to the technician, or to a crew that they are or were in. */
async function filterOnceAssignedJobs(
  write: CompanyWrite,
  user: User,
  jobs: Job[],
): Promise<Job[]> {
  if (user.role !== "technician") {
    return [];
  }
  const { rows } = await write.client.query<{ jobId: string }>(
    `SELECT job_id AS "jobId" FROM job_assignment_history
     WHERE company_id = $1 AND job_id = ANY($3) AND (crew_or_user_id = $2 OR crew_or_user_id IN (
       SELECT crew_id FROM crew_membership_history WHERE company_id = $1 AND user_id = $2
     ))`,
    [write.companyId, user.id, jobs.map(({ id }) => id)],
  );
  const jobIds = new Set(rows.map(({ jobId }) => jobId));
  return jobs.filter(({ id }) => jobIds.has(id));
}

/** Emails identify an account at sign-in, so they are unique across companies. */
async function selectForeignEmails(write: CompanyWrite, mutations: Mutation[]): Promise<string[]> {
  const emails = removeMissing(
    mutations.map(({ entity, payload }) => (entity === "user" ? payload.email : null)),
  );
  if (emails.length === 0) {
    return [];
  }
  const { rows } = await write.client.query<{ email: string }>(
    "SELECT email FROM users WHERE company_id <> $1 AND email = ANY($2)",
    [write.companyId, emails],
  );
  return rows.map(({ email }) => email);
}

/** Loads everything that the domain needs to decide `mutations` in memory. */
export async function loadMutationContext(
  write: CompanyWrite,
  { user, timeZone }: Caller,
  mutations: Mutation[],
): Promise<MutationContext & { records: RecordSet }> {
  const ids = listReferencedIds(mutations);
  const [jobs, actor] = await Promise.all([
    selectJobs(write, ids),
    // The user can have been disabled or demoted while the body arrived or the lock was held.
    getUser(write.client, write.companyId, user.id),
  ]);
  const [records, assignedJobs, foreignEmails] = await Promise.all([
    loadRecords(write, mutations, ids, jobs),
    filterOnceAssignedJobs(write, actor, jobs),
    selectForeignEmails(write, mutations),
  ]);
  const assignedIds = {
    job: new Set(assignedJobs.map(({ id }) => id)),
    site: new Set(assignedJobs.map(({ siteId }) => siteId)),
  };
  return {
    actor,
    now: write.now,
    today: getCalendarDate(write.now, timeZone),
    records,
    wasAssignedToActor: (entity, id) => assignedIds[entity].has(id),
    isEmailUsedByOtherCompany: (email) => foreignEmails.includes(email),
  };
}
