import { CodedError } from "../protocol/errors";
import type { EntityName, EntityRecords } from "../records/entities";
import type { Actor } from "../records/user";
import type { CalendarDate } from "../values/dates";
import type { RecordReader } from "./RecordSet";

/** What a mutation is decided against. */
export interface MutationContext {
  actor: Actor;
  /** ISO timestamp in UTC. */
  now: string;
  today: CalendarDate;
  /** The actor's company's records, including the effects of earlier mutations. */
  records: RecordReader;
  /** Whether the job, or a job at the site, is or ever was assigned to the actor. Only the server knows; a phone answers true. */
  wasAssignedToActor: (entity: "job" | "site", id: string) => boolean;
  /** Only the server knows; a phone answers false. */
  isEmailUsedByOtherCompany: (email: string) => boolean;
}

/** Returns a record that a payload refers to, or throws `invalid_reference`. */
export function getReferencedRecord<Entity extends EntityName>(
  context: MutationContext,
  entity: Entity,
  id: string,
): EntityRecords[Entity] {
  const record = context.records.getRecord(entity, id);
  if (!record) {
    throw new CodedError("invalid_reference", `No ${entity} with id ${id} exists in the company`);
  }
  return record;
}

/** Returns a field that creation requires, or throws: the payload edits a record that does not exist. */
export function getRequiredField<Payload, Field extends keyof Payload & string>(
  mutation: { entity: EntityName; entityId: string; payload: Payload },
  field: Field,
): NonNullable<Payload[Field]> {
  const value = mutation.payload[field];
  if (value === undefined || value === null) {
    throw new CodedError(
      "not_found",
      `No ${mutation.entity} with id ${mutation.entityId} exists, and creating it requires ${field}`,
    );
  }
  return value;
}
