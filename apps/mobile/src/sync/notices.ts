import { isDateInRange, isJobClosed } from "@meterway/domain";
import type { Job, PullResponse } from "@meterway/domain";
import type { ChangeSet } from "../store/ChangeSet";
import { NOTICE_RETENTION_MS } from "../store/pruning";
import type { RootState } from "../store/reduxStore";
import type { JobChangeKind } from "../store/schema";
import { selectSyncScope } from "../store/selectors/account";

type NoticeSource = Pick<PullResponse, "jobs" | "removedJobIds" | "conflicts" | "serverTime">;

function getNoticeId(jobId: string, kind: JobChangeKind): string {
  return `${jobId}.${kind}`;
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

  for (const job of page.jobs) {
    const previous = tables.job.get(job.id);
    if (previous && previous.version < job.version) {
      listJobChanges(previous, job).forEach((kind) => addJobNotice(kind, job));
    }
    const removalNoticeId = getNoticeId(job.id, "job_removed");
    if (tables.notice.has(removalNoticeId)) {
      changes.removeRow("notice", removalNoticeId);
    }
  }
  for (const jobId of page.removedJobIds) {
    const job = tables.removedJob.has(jobId) ? undefined : tables.job.get(jobId);
    // A job that is finished, or whose day has passed, leaves the phone without a notice.
    if (job && !isJobClosed(job.status) && isDateInRange(job.plannedDate, scope.dateRange)) {
      addJobNotice("job_removed", job);
    }
  }
  for (const conflict of page.conflicts) {
    const { id, subject, createdAt } = conflict;
    const ageMs = Date.parse(page.serverTime) - Date.parse(createdAt);
    const isOwn = conflict.userId === scope.technician.id;
    if (isOwn && !tables.conflict.has(id) && ageMs <= NOTICE_RETENTION_MS) {
      changes.putRow("notice", id, { id, kind: "conflict", conflict, subject, createdAt });
    }
  }
}
