import { createHash, randomBytes } from "node:crypto";
import { CodedError } from "@meterway/domain";
import type { User } from "@meterway/domain";
import { getUnixTime } from "date-fns/getUnixTime";
import jwt from "jsonwebtoken";
import { z } from "zod";
import type { AuthenticationContext } from "../context";

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const REFRESH_TOKEN_BYTES = 32;

const claimsSchema = z.object({ sessionId: z.string() });

export function signAccessToken(
  context: AuthenticationContext,
  sessionId: string,
  user: User,
): string {
  return jwt.sign(
    { sessionId, role: user.role, companyId: user.companyId, iat: getUnixTime(context.getNow()) },
    context.signingKey,
    { algorithm: "HS256", subject: user.authSubject, expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS },
  );
}

/** Returns the token's session id. The role and company claims can be stale, so callers reload the user. */
export function verifyAccessToken(context: AuthenticationContext, accessToken: string): string {
  try {
    const claims = jwt.verify(accessToken, context.signingKey, {
      algorithms: ["HS256"],
      clockTimestamp: getUnixTime(context.getNow()),
    });
    return claimsSchema.parse(claims).sessionId;
  } catch {
    throw new CodedError("invalid_token", "The access token is missing, invalid or expired");
  }
}

export function generateRefreshToken(): string {
  return randomBytes(REFRESH_TOKEN_BYTES).toString("base64url");
}

export function hashRefreshToken(refreshToken: string): Buffer {
  return createHash("sha256").update(refreshToken).digest();
}
