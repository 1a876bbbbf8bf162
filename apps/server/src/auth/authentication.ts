import { CodedError, DISABLED_GRACE_PERIOD_DAYS, isOfficeRole, ROLES } from "@meterway/domain";
import type { Role } from "@meterway/domain";
import { addDays } from "date-fns/addDays";
import type { Request, RequestHandler, Response } from "express";
import type { AuthenticationContext } from "../context";
import { findCallerBySessionId } from "./sessionQueries";
import type { Caller } from "./sessionQueries";
import { verifyAccessToken } from "./tokens";

export interface AccessPolicy {
  roles: readonly Role[];
  /** Whether a recently disabled user may still call, to upload their unsynced work. */
  hasGracePeriod: boolean;
}

export const ACCESS_POLICIES = {
  activeUser: { roles: ROLES, hasGracePeriod: false },
  activeOrRecentlyDisabledUser: { roles: ROLES, hasGracePeriod: true },
  technician: { roles: ["technician"], hasGracePeriod: false },
  office: { roles: ROLES.filter(isOfficeRole), hasGracePeriod: false },
  admin: { roles: ["admin"], hasGracePeriod: false },
} satisfies Record<string, AccessPolicy>;

function isInGracePeriod({ disabledAt }: Caller, now: Date): boolean {
  return disabledAt !== null && now < addDays(disabledAt, DISABLED_GRACE_PERIOD_DAYS);
}

export function authorizeCaller(
  caller: Caller | undefined,
  policy: AccessPolicy,
  now: Date,
): Caller {
  if (!caller) {
    throw new CodedError("session_revoked", "The session has expired or was revoked");
  }
  const { id, active, role } = caller.user;
  if (!active && !(policy.hasGracePeriod && isInGracePeriod(caller, now))) {
    throw new CodedError("account_disabled", `User ${id} is disabled`);
  }
  if (!policy.roles.includes(role)) {
    throw new CodedError("forbidden", `Role is ${role}; required: ${policy.roles.join(" or ")}`);
  }
  return caller;
}

/** Checks the token, then the session, `active` and the role as the database holds them now. */
export async function authenticateToken(
  context: AuthenticationContext,
  accessToken: string,
  policy: AccessPolicy,
): Promise<Caller> {
  const caller = await findCallerBySessionId(context, verifyAccessToken(context, accessToken));
  return authorizeCaller(caller, policy, context.getNow());
}

export function getBearerToken(request: Request): string {
  return /^Bearer (.+)$/i.exec(request.get("Authorization") ?? "")?.[1] ?? "";
}

/** Middleware that admits the callers of `policy`. It precedes a route's body parser. */
export function requireAccess(
  context: AuthenticationContext,
  policy: AccessPolicy,
): RequestHandler {
  return async (request, response, next) => {
    response.locals.caller = await authenticateToken(context, getBearerToken(request), policy);
    next();
  };
}

/** Returns the caller that `requireAccess` admitted. */
export function getCaller(response: Response): Caller {
  return response.locals.caller as Caller;
}
