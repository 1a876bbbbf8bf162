import { randomUUID } from "node:crypto";
import { CodedError } from "@meterway/domain";
import type { NewUserRequest, TemporaryPasswordResponse, User } from "@meterway/domain";
import { DatabaseError } from "pg";
import { saveAccount } from "../auth/credentialQueries";
import { generateTemporaryPassword } from "../auth/passwords";
import type { TemporaryPassword } from "../auth/passwords";
import type { DatabaseContext } from "../context";
import { deriveId } from "../records/deriveId";
import { runCompanyWrite } from "../records/runCompanyWrite";
import type { CompanyWrite } from "../records/runCompanyWrite";

/** An account that is created again after a restore gets its earlier id, which names its phone's store. */
async function deriveUserId({ client, companyId }: CompanyWrite, email: string): Promise<string> {
  const id = deriveId(`user\n${companyId}\n${email}`);
  // The id is taken if an earlier user has changed their email.
  const { rowCount } = await client.query("SELECT FROM users WHERE id = $1", [id]);
  return rowCount ? randomUUID() : id;
}

export async function insertUser(
  write: CompanyWrite,
  fields: NewUserRequest,
  { password, passwordHash }: TemporaryPassword,
): Promise<TemporaryPasswordResponse> {
  const id = await deriveUserId(write, fields.email);
  const user: User = {
    ...fields,
    id,
    companyId: write.companyId,
    version: 1,
    authSubject: id,
    active: true,
    crewIds: [],
    hasTemporaryPassword: true,
  };
  await saveAccount(write, user, passwordHash).catch((error: unknown) => {
    if (error instanceof DatabaseError && error.constraint === "users_email_key") {
      throw new CodedError("duplicate_email", `Email ${fields.email} is already in use`);
    }
    throw error;
  });
  return { user, temporaryPassword: password };
}

export async function createUser(
  context: DatabaseContext,
  companyId: string,
  fields: NewUserRequest,
): Promise<TemporaryPasswordResponse> {
  const temporaryPassword = await generateTemporaryPassword();
  return runCompanyWrite(context, companyId, (write) =>
    insertUser(write, fields, temporaryPassword),
  );
}
