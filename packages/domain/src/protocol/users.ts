import { z } from "zod";
import { userFieldsSchema, userSchema } from "../records/user";
import { idSchema, timestampSchema } from "../values/fields";

export const newUserRequestSchema = userFieldsSchema.omit({ active: true });

/** The reply of `POST /users` and `POST /users/:id/password-reset`. */
export const temporaryPasswordResponseSchema = z.object({
  user: userSchema,
  temporaryPassword: z.string(),
});

/** The reply of `GET /users/activity`. */
export const userActivityResponseSchema = z.object({
  activity: z.array(z.object({ userId: idSchema, lastSyncAt: timestampSchema.nullable() })),
});

export type NewUserRequest = z.infer<typeof newUserRequestSchema>;
export type TemporaryPasswordResponse = z.infer<typeof temporaryPasswordResponseSchema>;
export type UserActivityResponse = z.infer<typeof userActivityResponseSchema>;
