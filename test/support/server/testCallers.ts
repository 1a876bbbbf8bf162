import type { Role } from "@meterway/domain";
import { disableUser, revokeSessions } from "./testActions";
import type { TestCompany } from "./testCompany";

/** One client for each kind of caller in the permission tables. Every technician is in the company's crew. */
export async function createTestCallers(company: TestCompany, otherCompany: TestCompany) {
  async function addRestrictedUser(role: Role, restrictUser) {
    const client = await company.addUser(role);
    await restrictUser(company, client);
    return client;
  }
  const callers = {
    technician: company.technician,
    coordinator: company.coordinator,
    admin: company.admin,
    otherCompanyTechnician: otherCompany.technician,
    otherCompanyAdmin: otherCompany.admin,
    disabledTechnician: await addRestrictedUser("technician", disableUser),
    disabledAdmin: await addRestrictedUser("admin", disableUser),
    revokedAdmin: await addRestrictedUser("admin", revokeSessions),
    noToken: Object.assign(await company.admin.addSession(), { accessToken: "", refreshToken: "" }),
  };
  const memberIds = [callers.technician.user.id, callers.disabledTechnician.user.id];
  await company.admin.applyItems({
    entity: "crew",
    entityId: company.crew.id,
    payload: { memberIds },
  });
  return callers;
}

export type TestCallers = Awaited<ReturnType<typeof createTestCallers>>;

/** Runs `getResult` for one caller after the other, and returns the results by caller name. */
export async function mapCallers(callers: TestCallers, getResult: (client) => Promise<string>) {
  const results: Record<string, string> = {};
  for (const [name, client] of Object.entries(callers)) {
    results[name] = await getResult(client);
  }
  return results;
}
