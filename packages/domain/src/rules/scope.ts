import type { Contract } from "../records/contract";
import type { Assignment, Job } from "../records/job";
import type { Actor, Role } from "../records/user";
import { addCalendarDays, getWeekStart, isDateInRange } from "../values/dates";
import type { CalendarDate, DateRange } from "../values/dates";

/** Jobs assigned to the technician or their crews, from yesterday to tomorrow. */
export interface TechnicianScope {
  kind: "technician";
  technician: Pick<Actor, "id" | "crewIds">;
  dateRange: DateRange;
}

/** Unapproved jobs of open contracts, and all jobs planned since `historyStart`. */
export interface OfficeScope {
  kind: "office";
  historyStart: CalendarDate;
}

/** The jobs that a user's phone holds. */
export type SyncScope = TechnicianScope | OfficeScope;

export function isOfficeRole(role: Role): boolean {
  return role !== "technician";
}

export function isAssignedTo(assignment: Assignment, user: Pick<Actor, "id" | "crewIds">): boolean {
  return (
    assignment.assigneeId === user.id ||
    (assignment.crewId !== null && user.crewIds.includes(assignment.crewId))
  );
}

/** Approved jobs planned before this day are on no phone. */
export function getHistoryStart(today: CalendarDate): CalendarDate {
  return addCalendarDays(getWeekStart(today), -7);
}

export function getSyncScope(actor: Actor, today: CalendarDate): SyncScope {
  if (isOfficeRole(actor.role)) {
    return { kind: "office", historyStart: getHistoryStart(today) };
  }
  return {
    kind: "technician",
    technician: { id: actor.id, crewIds: actor.crewIds },
    dateRange: { from: addCalendarDays(today, -1), to: addCalendarDays(today, 1) },
  };
}

export function isJobInScope(
  job: Job,
  contractStatus: Contract["status"],
  scope: SyncScope,
): boolean {
  if (job.deletedAt !== null) {
    return false;
  }
  if (scope.kind === "technician") {
    return isAssignedTo(job, scope.technician) && isDateInRange(job.plannedDate, scope.dateRange);
  }
  return (
    job.plannedDate >= scope.historyStart ||
    (job.status !== "approved" && contractStatus === "open")
  );
}
