import isEqual from "fast-deep-equal";
import type { ConflictDetails, ConflictKind } from "../records/conflict";
import type { EntityName, RecordLists } from "../records/entities";
import type { Job } from "../records/job";
import type { Site } from "../records/site";
import type { FieldConflict } from "../rules/fieldConflicts";
import type { MutationContext } from "./context";

export interface MutationEffects {
  /** The new state of each record that the mutation changes. */
  changes: RecordLists;
  conflicts: ConflictDetails[];
}

interface RecordKey {
  entity: EntityName;
  entityId: string;
}

export function buildConflict(
  kind: ConflictKind,
  { entity, entityId }: RecordKey,
  values?: FieldConflict,
): ConflictDetails {
  return { kind, entity, entityId, field: null, keptValue: null, discardedValue: null, ...values };
}

export function buildJobConflict(
  kind: ConflictKind,
  job: Job,
  values?: FieldConflict,
): ConflictDetails {
  return buildConflict(kind, { entity: "job", entityId: job.id }, values);
}

export function buildFieldConflicts(key: RecordKey, conflicts: FieldConflict[]): ConflictDetails[] {
  return conflicts.map((conflict) => buildConflict("field_changed", key, conflict));
}

/** Returns `updated` with the next version, or nothing if it equals `current`. */
export function reviseRecord<Versioned extends { version: number }>(
  current: Versioned,
  updated: Versioned,
): Versioned[] {
  return isEqual(current, updated) ? [] : [{ ...updated, version: current.version + 1 }];
}

export function reviseJob(
  current: Job,
  updated: Job,
  context: Pick<MutationContext, "now">,
): Job[] {
  return reviseRecord(current, updated).map((job) => ({ ...job, updatedAt: context.now }));
}

export function reviseSite(
  current: Site,
  updated: Site,
  context: Pick<MutationContext, "actor" | "now">,
): Site[] {
  return reviseRecord(current, updated).map((site) => ({
    ...site,
    lastReading: site.lastReadings[0]?.value ?? null,
    updatedBy: context.actor.id,
    updatedAt: context.now,
  }));
}
