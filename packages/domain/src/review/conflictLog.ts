import { groupByKey } from "../planning/sorting";
import type { Conflict, ConflictKind } from "../records/conflict";

const UNAPPLIED_START_KINDS: ConflictKind[] = ["job_deleted", "status_outdated"];
const STORED_REPORT_KINDS: ConflictKind[] = ["job_restored", "duplicate_report", "visit_mismatch"];

/** `group` holds one user's conflicts on one record. */
function listRedundantConflicts(group: Conflict[]): Conflict[] {
  const hasStoredReport = group.some(({ kind }) => STORED_REPORT_KINDS.includes(kind));
  return [
    ...group.filter(({ kind }) => hasStoredReport && UNAPPLIED_START_KINDS.includes(kind)),
    ...group.filter(({ kind }) => kind === "job_reassigned").slice(1),
  ];
}

/** A visit's Start and its report are logged separately. Only the report's entry is worth reading. */
export function omitRedundantConflicts(conflicts: readonly Conflict[]): Conflict[] {
  const groups = groupByKey(conflicts, ({ entityId, userId }) => `${entityId}/${userId}`);
  const redundantConflicts = new Set([...groups.values()].flatMap(listRedundantConflicts));
  return conflicts.filter((conflict) => !redundantConflicts.has(conflict));
}
