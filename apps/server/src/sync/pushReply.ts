import { getSyncScope, isJobInScope, RecordSet } from "@meterway/domain";
import type {
  EntityName,
  Job,
  Mutation,
  MutationContext,
  PushResponse,
  RecordReader,
} from "@meterway/domain";
import type { PushDecision } from "./decideItems";

/** Collects the current state of every record that `mutations` can have changed. */
function collectTouchedRecords(mutations: Mutation[], records: RecordReader): RecordSet {
  const touchedRecords = new RecordSet();
  function addRecord(entity: EntityName, id: string): void {
    const record = records.getRecord(entity, id);
    if (record) {
      touchedRecords.putRecord(entity, record);
    }
  }

  for (const { entity, entityId } of mutations) {
    addRecord(entity, entityId);
  }
  for (const { jobId } of touchedRecords.listRecords("report")) {
    addRecord("job", jobId);
  }
  for (const { siteId, reportId } of touchedRecords.listRecords("job")) {
    addRecord("site", siteId);
    if (reportId !== null) {
      addRecord("report", reportId);
    }
  }
  if (mutations.some(({ entity }) => entity === "crew")) {
    touchedRecords.putRecords({ user: records.listRecords("user") });
  }
  return touchedRecords;
}

/** Answers each item, and adds the touched records that the actor may read. A disabled user reads none. */
export function buildPushReply(decision: PushDecision, context: MutationContext): PushResponse {
  const { actor, records, today } = context;
  const touchedRecords = collectTouchedRecords(
    actor.active ? decision.acknowledgedMutations : [],
    records,
  );
  const scope = getSyncScope(actor, today);
  const isOffice = scope.kind === "office";

  function isInScope(job: Job): boolean {
    return isJobInScope(
      job,
      records.getRecord("contract", job.contractId)?.status ?? "open",
      scope,
    );
  }
  const scopeJobs = records.listRecords("job").filter(isInScope);
  const scopeJobIds = new Set(scopeJobs.map(({ id }) => id));
  const scopeSiteIds = new Set(scopeJobs.map(({ siteId }) => siteId));
  const jobs = touchedRecords.listRecords("job");

  return {
    results: decision.results,
    serverTime: context.now,
    jobs: jobs.filter(({ id }) => scopeJobIds.has(id)),
    removedJobIds: jobs.map(({ id }) => id).filter((id) => !scopeJobIds.has(id)),
    sites: touchedRecords.listRecords("site").filter(({ id }) => isOffice || scopeSiteIds.has(id)),
    reports: touchedRecords.listRecords("report").filter(({ jobId }) => scopeJobIds.has(jobId)),
    contracts: isOffice ? touchedRecords.listRecords("contract") : [],
    crews: isOffice ? touchedRecords.listRecords("crew") : [],
    users: isOffice ? touchedRecords.listRecords("user") : [],
  };
}
