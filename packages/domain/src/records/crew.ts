import { z } from "zod";
import { MAX_CREW_MEMBER_COUNT, MAX_NAME_LENGTH } from "../limits";
import { createTextSchema, idSchema, recordShape } from "../values/fields";

export const crewFieldsSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1),
  /** Sorted and unique, so that equal memberships compare equal. */
  memberIds: z
    .array(idSchema)
    .max(MAX_CREW_MEMBER_COUNT)
    .overwrite((memberIds) => [...new Set(memberIds)].sort()),
});

export const crewSchema = crewFieldsSchema.extend(recordShape);

export type CrewFields = z.infer<typeof crewFieldsSchema>;
export type Crew = z.infer<typeof crewSchema>;
