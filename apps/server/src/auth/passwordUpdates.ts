import { CodedError } from "@meterway/domain";
import type { PasswordUpdateRequest, TemporaryPasswordResponse, User } from "@meterway/domain";
import type { DatabaseContext } from "../context";
import { endShift } from "../positions/shifts";
import { runCompanyWrite } from "../records/runCompanyWrite";
import { getUser } from "../users/userQueries";
import { findAccountByEmail, saveAccount } from "./credentialQueries";
import { generateTemporaryPassword, hashPassword, verifyAccountPassword } from "./passwords";
import { deleteUserSessions } from "./sessionQueries";
import type { Caller } from "./sessionQueries";

type UserKey = Pick<User, "id" | "companyId">;

interface PasswordReplacement {
  passwordHash: string;
  hasTemporaryPassword: boolean;
  /** Every other session of the user is revoked. */
  keptSessionId: string | null;
}

async function replacePassword(
  context: DatabaseContext,
  { id, companyId }: UserKey,
  { passwordHash, hasTemporaryPassword, keptSessionId }: PasswordReplacement,
): Promise<User> {
  const savedUser = await runCompanyWrite(context, companyId, async (write) => {
    const user = await getUser(write.client, companyId, id);
    const updatedUser = { ...user, hasTemporaryPassword, version: user.version + 1 };
    await saveAccount(write, updatedUser, passwordHash);
    await deleteUserSessions(write.client, id, keptSessionId);
    return updatedUser;
  });
  await context.realtime?.revalidateSockets(id);
  return savedUser;
}

export async function updateOwnPassword(
  context: DatabaseContext,
  caller: Caller,
  { currentPassword, newPassword }: PasswordUpdateRequest,
): Promise<void> {
  const account = await findAccountByEmail(context.pool, caller.user.email);
  if (!(await verifyAccountPassword(account, currentPassword))) {
    throw new CodedError("wrong_current_password", "currentPassword is not the user's password");
  }
  await replacePassword(context, caller.user, {
    passwordHash: await hashPassword(newPassword),
    hasTemporaryPassword: false,
    keptSessionId: caller.sessionId,
  });
}

export async function resetPassword(
  context: DatabaseContext,
  userKey: UserKey,
): Promise<TemporaryPasswordResponse> {
  const { password, passwordHash } = await generateTemporaryPassword();
  const user = await replacePassword(context, userKey, {
    passwordHash,
    hasTemporaryPassword: true,
    keptSessionId: null,
  });
  await endShift(context, user);
  return { user, temporaryPassword: password };
}
