import type { Assignment, Job, JobStatus } from "../records/job";
import type { Outcome } from "../records/report";

type JobProgress = Pick<Job, "status" | "visitNumber">;

const STATUS_RANKS: Record<JobStatus, number> = {
  unassigned: 0,
  planned: 1,
  reopened: 1,
  in_progress: 2,
  failed: 3,
  completed: 4,
  approved: 5,
};

/** Compares the visit first, so that late work from an earlier visit never undoes a Reopen. */
export function isMoreAdvanced(candidate: JobProgress, current: JobProgress): boolean {
  if (candidate.visitNumber !== current.visitNumber) {
    return candidate.visitNumber > current.visitNumber;
  }
  return STATUS_RANKS[candidate.status] > STATUS_RANKS[current.status];
}

/** Whether the current visit has a closed report. */
export function isJobClosed(status: JobStatus): boolean {
  return STATUS_RANKS[status] >= STATUS_RANKS.failed;
}

export function isJobCompleted(status: JobStatus): boolean {
  return STATUS_RANKS[status] >= STATUS_RANKS.completed;
}

export function canStartJob(status: JobStatus): boolean {
  return status === "planned" || status === "reopened";
}

export function canApproveJob(status: JobStatus): boolean {
  return status === "completed";
}

export function canReopenJob(status: JobStatus): boolean {
  return status === "completed" || status === "failed";
}

export function canDeleteJob(status: JobStatus): boolean {
  return status === "unassigned" || status === "planned";
}

export function hasAssignment(assignment: Assignment): boolean {
  return assignment.crewId !== null || assignment.assigneeId !== null;
}

/** Planned and unassigned follow from the assignment; any other status stays. */
export function getStatusAfterAssignment(job: Assignment & Pick<Job, "status">): JobStatus {
  if (job.status !== "unassigned" && job.status !== "planned") {
    return job.status;
  }
  return hasAssignment(job) ? "planned" : "unassigned";
}

export function getStatusForOutcome(outcome: Outcome): JobStatus {
  return outcome === "done" ? "completed" : "failed";
}
