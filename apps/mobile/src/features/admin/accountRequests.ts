import { temporaryPasswordResponseSchema, userActivityResponseSchema } from "@meterway/domain";
import type {
  NewUserRequest,
  TemporaryPasswordResponse,
  UserActivityResponse,
} from "@meterway/domain";
import { emptyResponseSchema } from "../../shared/api";
import type { ApiRequest } from "../../shared/api";

export const USER_ACTIVITY_REQUEST: ApiRequest<UserActivityResponse> = {
  method: "GET",
  path: "/users/activity",
  schema: userActivityResponseSchema,
};

export function buildNewUserRequest(body: NewUserRequest): ApiRequest<TemporaryPasswordResponse> {
  return { method: "POST", path: "/users", body, schema: temporaryPasswordResponseSchema };
}

export function buildPasswordResetRequest(userId: string): ApiRequest<TemporaryPasswordResponse> {
  const path = `/users/${userId}/password-reset`;
  return { method: "POST", path, schema: temporaryPasswordResponseSchema };
}

export function buildSessionRevocationRequest(userId: string): ApiRequest<unknown> {
  return { method: "DELETE", path: `/users/${userId}/sessions`, schema: emptyResponseSchema };
}
