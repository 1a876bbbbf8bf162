import { isAssignedTo } from "@meterway/domain";
import type { Assignment, User } from "@meterway/domain";

/**
 * `assignedTo` is the id of a crew, or of a technician, whose jobs include those of their crews.
 * Null matches every job.
 */
export function createAssigneeMatcher(
  assignedTo: string | null,
  users: ReadonlyMap<string, User>,
): (assignment: Assignment) => boolean {
  if (assignedTo === null) {
    return () => true;
  }
  const technician = users.get(assignedTo);
  return (assignment) =>
    technician ? isAssignedTo(assignment, technician) : assignment.crewId === assignedTo;
}
