import { z } from "zod";
import { idSchema, timestampSchema } from "../values/fields";
import { ENTITY_NAMES } from "./entities";

const CONFLICT_KINDS = [
  // Another user changed `field` first; `keptValue` stays.
  "field_changed",
  // A Start, Approve or Reopen no longer fits the job's status or visit.
  "status_outdated",
  // The job was closed before a move or reassignment arrived; it stays where it was done.
  "job_already_closed",
  // An edit or Start arrived for a deleted job and was not applied.
  "job_deleted",
  // The technician's work was stored although the office had changed the job.
  "job_reassigned",
  "job_moved",
  "job_type_changed",
  "job_restored",
  // The report is stored beside another of the same visit.
  "duplicate_report",
  // The report is stored, but its visit number differs from the job's.
  "visit_mismatch",
  // A disabled coordinator's or admin's change was not applied.
  "account_disabled",
] as const;

const conflictDetailsSchema = z.object({
  kind: z.enum(CONFLICT_KINDS),
  entity: z.enum(ENTITY_NAMES),
  entityId: idSchema,
  field: z.string().nullable(),
  keptValue: z.unknown(),
  discardedValue: z.unknown(),
});

export const conflictSchema = conflictDetailsSchema.extend({
  id: idSchema,
  /** The user whose change conflicted. */
  userId: idSchema,
  /** The record's address or name, since the record may be outside the reader's scope. */
  subject: z.string(),
  createdAt: timestampSchema,
});

export type ConflictKind = (typeof CONFLICT_KINDS)[number];
export type ConflictDetails = z.infer<typeof conflictDetailsSchema>;
export type Conflict = z.infer<typeof conflictSchema>;
