import { CodedError } from "@meterway/domain";
import type { SignInRequest, SignInResponse } from "@meterway/domain";
import { getCompany } from "../companies/companyQueries";
import type { AuthenticationContext } from "../context";
import { findAccountByEmail } from "./credentialQueries";
import { verifyAccountPassword } from "./passwords";
import { insertSession } from "./sessionQueries";
import { generateRefreshToken, signAccessToken } from "./tokens";

function createCredentialsError(): CodedError {
  return new CodedError("invalid_credentials", "No account has this email and password");
}

export async function signIn(
  context: AuthenticationContext,
  { email, password }: SignInRequest,
): Promise<SignInResponse> {
  const account = await findAccountByEmail(context.pool, email);
  const isPasswordCorrect = await verifyAccountPassword(account, password);
  if (!account || !isPasswordCorrect) {
    throw createCredentialsError();
  }
  const { user, passwordHash, passwordExpiresAt } = account;
  if (!user.active) {
    throw new CodedError("account_disabled", `User ${user.id} is disabled`);
  }
  if (passwordExpiresAt !== null && new Date(passwordExpiresAt) <= context.getNow()) {
    throw new CodedError(
      "temporary_password_expired",
      `The temporary password expired at ${passwordExpiresAt}`,
    );
  }

  const refreshToken = generateRefreshToken();
  const sessionId = await insertSession(context, { userId: user.id, passwordHash, refreshToken });
  if (sessionId === undefined) {
    throw createCredentialsError();
  }
  return {
    accessToken: signAccessToken(context, sessionId, user),
    refreshToken,
    user,
    company: await getCompany(context.pool, user.companyId),
  };
}
