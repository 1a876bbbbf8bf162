import { z } from "zod";
import { MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "../limits";
import { companySchema } from "../records/company";
import { userSchema } from "../records/user";
import { createTextSchema } from "../values/fields";

const enteredPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const signInRequestSchema = z.object({
  email: createTextSchema(MAX_EMAIL_LENGTH).min(1).toLowerCase(),
  password: enteredPasswordSchema,
});

export const signInResponseSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
  company: companySchema,
});

export const refreshRequestSchema = signInResponseSchema.pick({ refreshToken: true });
export const refreshResponseSchema = signInResponseSchema.pick({ accessToken: true });

export const passwordUpdateRequestSchema = z.object({
  currentPassword: enteredPasswordSchema,
  newPassword: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH),
});

export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type SignInResponse = z.infer<typeof signInResponseSchema>;
export type RefreshResponse = z.infer<typeof refreshResponseSchema>;
export type PasswordUpdateRequest = z.infer<typeof passwordUpdateRequestSchema>;
