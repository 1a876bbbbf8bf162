import type { Assignment, Job } from "../records/job";
import type { Site } from "../records/site";
import { hasAssignment, isJobClosed } from "../rules/statusFlow";
import type { CalendarDate } from "../values/dates";
import { compareKeys } from "./sorting";

/** One date of a crew or of a single technician. Every job is a `Workday` too. */
export type Workday = Assignment & Pick<Job, "plannedDate">;

export interface PlanningJob {
  job: Job;
  site: Pick<Site, "address" | "lat" | "lng">;
}

/** Equal for the jobs of one workday. A job with a crew and an assignee belongs to the crew's. */
export function getWorkdayKey({ plannedDate, crewId, assigneeId }: Workday): string {
  return `${plannedDate}/${crewId ?? assigneeId ?? ""}`;
}

export function comparePlannedOrder(
  first: Pick<Job, "id" | "order">,
  second: Pick<Job, "id" | "order">,
): number {
  return first.order - second.order || compareKeys(first.id, second.id);
}

/** Keeps each workday's route in one piece: by date, with crews before single technicians. */
export function compareRouteOrder(first: Job, second: Job): number {
  return (
    compareKeys(first.plannedDate, second.plannedDate) ||
    Number(first.crewId === null) - Number(second.crewId === null) ||
    compareKeys(getWorkdayKey(first), getWorkdayKey(second)) ||
    comparePlannedOrder(first, second)
  );
}

/** Returns the jobs of `workday` in planned order, without deleted ones. */
export function listWorkdayJobs(jobs: readonly Job[], workday: Workday): Job[] {
  const workdayKey = getWorkdayKey(workday);
  return jobs
    .filter((job) => job.plannedDate === workday.plannedDate)
    .filter((job) => job.deletedAt === null && getWorkdayKey(job) === workdayKey)
    .sort(comparePlannedOrder);
}

export function canMoveJob(job: Pick<Job, "status" | "deletedAt">): boolean {
  return job.deletedAt === null && !isJobClosed(job.status);
}

/** Includes a started or reopened job that lost its assignment, which keeps its status. */
export function needsAssignment(job: Job): boolean {
  return canMoveJob(job) && !hasAssignment(job);
}

/** An assigned job of a past day that is still open. */
export function isJobOverdue(job: Job, today: CalendarDate): boolean {
  return job.plannedDate < today && canMoveJob(job) && hasAssignment(job);
}
