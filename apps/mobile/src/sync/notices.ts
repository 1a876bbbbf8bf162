import { isDateInRange, isJobClosed, omitRedundantConflicts } from "@meterway/domain";
import type { Job, PullResponse } from "@meterway/domain";
import type { ChangeSet } from "../store/ChangeSet";
import { NOTICE_RETENTION_MS } from "../store/pruning";
import type { RootState } from "../store/reduxStore";
import type { JobChangeKind, OfficeNotice } from "../store/schema";
import { selectSyncScope } from "../store/selectors/account";

type NoticeSource = Pick<PullResponse, "jobs" | "removedJobIds" | "conflicts" | "serverTime">;

const JOB_EDIT_KINDS = ["instructions_changed", "date_changed", "assignment_changed"] as const;

function getNoticeId(recordId: string, kind: OfficeNotice["kind"]): string {
  return `${recordId}.${kind}`;
}

function listJobChanges(previous: Job, job: Job): JobChangeKind[] {
  const checks: [JobChangeKind, boolean][] = [
    ["instructions_changed", previous.instructions !== job.instructions],
    ["date_changed", previous.plannedDate !== job.plannedDate],
    [
      "assignment_changed",
      previous.crewId !== job.crewId || previous.assigneeId !== job.assigneeId,
    ],
  ];
  return checks.filter(([, isChanged]) => isChanged).map(([kind]) => kind);
}

/** Tells a technician what `page` changes. A notice replaces the job's earlier one of its kind. */
export function addOfficeNotices(changes: ChangeSet, state: RootState, page: NoticeSource): void {
  const scope = selectSyncScope(state);
  if (scope.kind !== "technician") {
    return;
  }
  const { tables } = state;
  const addJobNotice = (kind: JobChangeKind, { id: jobId, siteId, plannedDate }: Job): void => {
    const id = getNoticeId(jobId, kind);
    const subject = tables.site.get(siteId)?.address ?? "";
    const createdAt = page.serverTime;
    changes.putRow("notice", id, { id, kind, jobId, plannedDate, subject, createdAt });
  };
  const removeJobNotices = (jobId: string, kinds: readonly JobChangeKind[]): void => {
    const ids = kinds.map((kind) => getNoticeId(jobId, kind));
    ids.filter((id) => tables.notice.has(id)).forEach((id) => changes.removeRow("notice", id));
  };

  for (const job of page.jobs) {
    const previous = tables.job.get(job.id);
    if (isJobClosed(job.status)) {
      removeJobNotices(job.id, JOB_EDIT_KINDS);
    } else if (previous && previous.version < job.version) {
      listJobChanges(previous, job).forEach((kind) => addJobNotice(kind, job));
    }
    removeJobNotices(job.id, ["job_removed"]);
  }
  for (const jobId of page.removedJobIds) {
    removeJobNotices(jobId, JOB_EDIT_KINDS);
    const job = tables.removedJob.has(jobId) ? undefined : tables.job.get(jobId);
    // A job that is finished, or whose day has passed, leaves the phone without a notice.
    if (job && !isJobClosed(job.status) && isDateInRange(job.plannedDate, scope.dateRange)) {
      addJobNotice("job_removed", job);
    }
  }
  for (const conflict of omitRedundantConflicts(page.conflicts)) {
    const { entityId, subject, createdAt } = conflict;
    const ageMs = Date.parse(page.serverTime) - Date.parse(createdAt);
    const isOwn = conflict.userId === scope.technician.id;
    if (isOwn && !tables.conflict.has(conflict.id) && ageMs <= NOTICE_RETENTION_MS) {
      const id = getNoticeId(entityId, "conflict");
      changes.putRow("notice", id, { id, kind: "conflict", conflict, subject, createdAt });
    }
  }
}
