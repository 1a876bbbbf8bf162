import { randomUUID } from "node:crypto";
import { ENTITY_NAMES } from "@meterway/domain";
import type { User } from "@meterway/domain";
import { saveAccount } from "../../apps/server/src/auth/credentialQueries";
import { hashPassword } from "../../apps/server/src/auth/passwords";
import { insertCompany } from "../../apps/server/src/companies/companyQueries";
import type { ServerContext } from "../../apps/server/src/context";
import { runTransaction } from "../../apps/server/src/db/transactions";
import {
  insertAssignments,
  insertMemberships,
} from "../../apps/server/src/records/assignmentHistory";
import { beginCompanyWrite } from "../../apps/server/src/records/runCompanyWrite";
import { saveRecords } from "../../apps/server/src/records/saveRecords";
import { conflictsTable } from "../../apps/server/src/records/tables";
import { COMPANY_CREATION_TIME, DemoCalendar } from "./DemoCalendar";
import { DemoRecorder } from "./DemoRecorder";
import { DEMO_PASSWORD } from "./logins";
import type { DemoLogin } from "./logins";
import { recordCompany } from "./recording/recordCompany";
import { saveDemoMedia } from "./saveDemoMedia";
import { saveDemoSyncTimes } from "./saveDemoSyncTimes";
import { STAFF } from "./staff";
import { startDemoShifts } from "./startDemoShifts";

/** Fixed, so that the launcher finds the company whatever has been edited in it. */
export const DEMO_COMPANY_ID = "de300000-0000-4000-8000-000000000001";

export interface DemoOptions {
  /** Defaults to the machine's. */
  timeZone?: string;
}

function buildUser({ displayName, email, role }: DemoLogin): User {
  const id = randomUUID();
  return {
    id,
    companyId: DEMO_COMPANY_ID,
    version: 1,
    authSubject: id,
    displayName,
    email,
    role,
    active: true,
    crewIds: [],
    hasTemporaryPassword: false,
  };
}

/** Creates the demo company, dated from the context's clock, in one transaction. */
export async function seedDemoCompany(
  context: ServerContext,
  { timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone }: DemoOptions = {},
): Promise<void> {
  const calendar = new DemoCalendar(context.getNow(), timeZone);
  const users = STAFF.map(buildUser);
  const recorder = new DemoRecorder(calendar, users);
  recordCompany(recorder);
  const records = Object.fromEntries(
    ENTITY_NAMES.map((entity) => [entity, recorder.records.listRecords(entity)]),
  );
  const passwordHash = await hashPassword(DEMO_PASSWORD);

  await runTransaction(context.pool, async (client) => {
    await insertCompany(client, {
      id: DEMO_COMPANY_ID,
      name: "Brightwell Metering",
      timeZone,
      createdAt: calendar.getTimestamp(COMPANY_CREATION_TIME),
    });
    const write = await beginCompanyWrite(context, client, DEMO_COMPANY_ID);
    for (const user of users) {
      await saveAccount(write, user, passwordHash);
    }
    await saveRecords(write, records);
    await insertAssignments(write, recorder.records.listRecords("job"));
    await insertMemberships(write, recorder.records.listRecords("crew"));
    await conflictsTable.upsertRows(write, recorder.conflicts);
    await saveDemoMedia(write, recorder, context.config.mediaDirectory);
    await saveDemoSyncTimes(write);
    await startDemoShifts(write, timeZone);
  });
}
