import { randomUUID } from "node:crypto";
import type { NewUserRequest, TemporaryPasswordResponse } from "@meterway/domain";
import { generateTemporaryPassword } from "../auth/passwords";
import type { DatabaseContext } from "../context";
import { runTransaction } from "../db/transactions";
import { beginCompanyWrite } from "../records/runCompanyWrite";
import { insertUser } from "../users/createUser";
import { insertCompany } from "./companyQueries";

export interface NewCompany {
  name: string;
  timeZone: string;
  admin: Omit<NewUserRequest, "role">;
}

/** Creates a company and returns its first admin. */
export async function createCompany(
  context: DatabaseContext,
  { name, timeZone, admin }: NewCompany,
): Promise<TemporaryPasswordResponse> {
  const id = randomUUID();
  const temporaryPassword = await generateTemporaryPassword();
  return runTransaction(context.pool, async (client) => {
    await insertCompany(client, { id, name, timeZone, createdAt: context.getNow().toISOString() });
    const write = await beginCompanyWrite(context, client, id);
    return insertUser(write, { ...admin, role: "admin" }, temporaryPassword);
  });
}
