import { randomUUID } from "node:crypto";
import { CodedError } from "@meterway/domain";
import type { NewUserRequest, TemporaryPasswordResponse, User } from "@meterway/domain";
import { DatabaseError } from "pg";
import { saveAccount } from "../auth/credentialQueries";
import { generateTemporaryPassword } from "../auth/passwords";
import type { TemporaryPassword } from "../auth/passwords";
import type { DatabaseContext } from "../context";
import { runCompanyWrite } from "../records/runCompanyWrite";
import type { CompanyWrite } from "../records/runCompanyWrite";

export async function insertUser(
  write: CompanyWrite,
  fields: NewUserRequest,
  { password, passwordHash }: TemporaryPassword,
): Promise<TemporaryPasswordResponse> {
  const id = randomUUID();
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
