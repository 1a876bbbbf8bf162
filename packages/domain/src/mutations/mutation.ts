import { z } from "zod";
import { CodedError, parseInput } from "../protocol/errors";
import { contractFieldsSchema, contractSchema } from "../records/contract";
import { crewFieldsSchema, crewSchema } from "../records/crew";
import { ENTITY_NAMES } from "../records/entities";
import type { EntityName } from "../records/entities";
import { jobFieldsSchema, jobSchema } from "../records/job";
import { readingValueSchema } from "../records/reading";
import { reportFieldsSchema, reportSchema } from "../records/report";
import { siteFieldsSchema, siteSchema } from "../records/site";
import { userFieldsSchema, userSchema } from "../records/user";
import type { PreviousValues } from "../rules/fieldConflicts";
import { idSchema } from "../values/fields";

const PAYLOAD_SCHEMAS = {
  user: userFieldsSchema.partial(),
  crew: crewFieldsSchema.partial(),
  contract: contractFieldsSchema.partial(),
  // `lastReading` is shorthand for the first register's value.
  site: siteFieldsSchema.extend({ lastReading: readingValueSchema.nullable() }).partial(),
  // Start, Approve and Reopen carry `status` and the `visitNumber` that the user saw.
  job: jobFieldsSchema
    .extend(jobSchema.pick({ status: true, visitNumber: true, reopenNote: true }).shape)
    .partial(),
  report: reportFieldsSchema.partial({
    visitNumber: true,
    startedAt: true,
    expectedSerial: true,
    previousReadings: true,
  }),
};

const RECORD_SHAPES: Record<EntityName, object> = {
  user: userSchema.shape,
  crew: crewSchema.shape,
  contract: contractSchema.shape,
  site: siteSchema.shape,
  job: jobSchema.shape,
  report: reportSchema.shape,
};

export type PayloadOf<Entity extends EntityName> = z.infer<(typeof PAYLOAD_SCHEMAS)[Entity]>;

export interface MutationOf<Entity extends EntityName> {
  entity: Entity;
  entityId: string;
  op: "upsert" | "delete";
  /** The changed fields. On creation, optional fields may be left out. */
  payload: PayloadOf<Entity>;
  /**
   * For an edit, the replaced values. For Approve and Reopen, the job's `status` as the reviewer saw
   * it. For a report, the job's `plannedDate` and `type` as the technician saw them.
   */
  previousValues?: PreviousValues;
}

/** One change by one user. With an `id`, it is an item of `POST /sync/push`. */
export type Mutation = { [Entity in EntityName]: MutationOf<Entity> }[EntityName];

export type PushItem = Mutation & { id: string };

const envelopeSchema = z.object({
  entity: z.enum(ENTITY_NAMES),
  entityId: idSchema,
  op: z.enum(["upsert", "delete"]),
  payload: z.looseObject({}).nullish(),
  previousValues: z.looseObject({}).optional(),
});

/**
 * Validates and normalizes a mutation, or throws `invalid_request`. Fields that the server sets
 * itself, such as `version`, are dropped; fields that the entity does not have are refused.
 */
export function parseMutation(input: unknown): Mutation {
  const envelope = parseInput(envelopeSchema, input);
  const entries = Object.entries(envelope.payload ?? {}).filter(([, value]) => value !== undefined);
  for (const [field] of entries) {
    if (!Object.hasOwn(RECORD_SHAPES[envelope.entity], field)) {
      throw new CodedError("invalid_request", `Entity ${envelope.entity} has no field ${field}`);
    }
  }
  const payload = parseInput<unknown>(
    PAYLOAD_SCHEMAS[envelope.entity],
    Object.fromEntries(entries),
  );
  return { ...envelope, payload } as Mutation;
}
