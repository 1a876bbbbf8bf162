import { z } from "zod";
import { MAX_NAME_LENGTH } from "../limits";
import { createTextSchema, emailSchema, idSchema, recordShape } from "../values/fields";

export const ROLES = ["technician", "coordinator", "admin"] as const;

export const userFieldsSchema = z.object({
  displayName: createTextSchema(MAX_NAME_LENGTH).min(1),
  email: emailSchema,
  role: z.enum(ROLES),
  active: z.boolean(),
});

export const userSchema = userFieldsSchema.extend({
  ...recordShape,
  authSubject: z.string(),
  /** Derived from the crews' `memberIds`. */
  crewIds: z.array(idSchema),
  hasTemporaryPassword: z.boolean(),
});

export type Role = (typeof ROLES)[number];
export type UserFields = z.infer<typeof userFieldsSchema>;
export type User = z.infer<typeof userSchema>;

/** The user on whose behalf a rule is evaluated. */
export type Actor = Pick<User, "id" | "companyId" | "role" | "active" | "crewIds">;
