import { tz } from "@date-fns/tz";
import { addCalendarDays } from "@meterway/domain";
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { getCompany, listCompanyIds } from "../../apps/server/src/companies/companyQueries";
import type { ServerContext } from "../../apps/server/src/context";
import type { RecordTable } from "../../apps/server/src/db/RecordTable";
import { runCompanyWrite } from "../../apps/server/src/records/runCompanyWrite";
import type { CompanyWrite } from "../../apps/server/src/records/runCompanyWrite";
import {
  conflictsTable,
  contractsTable,
  jobsTable,
  reportsTable,
  sitesTable,
} from "../../apps/server/src/records/tables";
import { COMPANY_CREATION_TIME } from "./DemoCalendar";
import { DEMO_COMPANY_ID, seedDemoCompany } from "./seedDemoCompany";
import { startDemoShifts } from "./startDemoShifts";

async function updateAllRows<Row extends object>(
  write: CompanyWrite,
  table: RecordTable<Row>,
  getChanges: (row: Row) => Partial<Row>,
): Promise<void> {
  const rows = await table.selectWhere(write.client, write.companyId, "true");
  await table.upsertRows(
    write,
    rows.map((row) => ({ ...row, ...getChanges(row) })),
  );
}

/** Moves the company's dates `dayCount` days forward. No timestamp moves past the present. */
async function moveDates(write: CompanyWrite, dayCount: number, timeZone: string): Promise<void> {
  function moveTimestamp(timestamp: string): string {
    const movedTime = addDays(timestamp, dayCount, { in: tz(timeZone) });
    return new Date(Math.min(movedTime.getTime(), Date.parse(write.now))).toISOString();
  }

  await updateAllRows(write, contractsTable, ({ version, startDate, endDate }) => ({
    version: version + 1,
    startDate: addCalendarDays(startDate, dayCount),
    endDate: endDate && addCalendarDays(endDate, dayCount),
  }));
  await updateAllRows(write, jobsTable, ({ version, plannedDate }) => ({
    version: version + 1,
    plannedDate: addCalendarDays(plannedDate, dayCount),
  }));
  await updateAllRows(write, sitesTable, ({ version, lastReadingAt, lastVisit }) => ({
    version: version + 1,
    lastReadingAt: lastReadingAt && moveTimestamp(lastReadingAt),
    lastVisit: lastVisit && { ...lastVisit, closedAt: moveTimestamp(lastVisit.closedAt) },
  }));
  await updateAllRows(write, reportsTable, ({ version, startedAt, closedAt, receivedAt }) => ({
    version: version + 1,
    startedAt: moveTimestamp(startedAt),
    closedAt: moveTimestamp(closedAt),
    receivedAt: moveTimestamp(receivedAt),
  }));
  await updateAllRows(write, conflictsTable, ({ createdAt }) => ({
    createdAt: moveTimestamp(createdAt),
  }));
  await write.client.query(
    "UPDATE companies SET created_at = created_at + make_interval(days => $2) WHERE id = $1",
    [write.companyId, dayCount],
  );
}

/** Seeds the demo company, or moves an existing one to today with all that was entered in it. */
export async function prepareDemoCompany(context: ServerContext): Promise<void> {
  const companyIds = await listCompanyIds(context.pool);
  if (!companyIds.includes(DEMO_COMPANY_ID)) {
    return seedDemoCompany(context);
  }
  await runCompanyWrite(context, DEMO_COMPANY_ID, async (write) => {
    const { createdAt, timeZone } = await getCompany(write.client, DEMO_COMPANY_ID);
    const companyAgeDays = differenceInCalendarDays(write.now, createdAt, { in: tz(timeZone) });
    const elapsedDayCount = companyAgeDays + COMPANY_CREATION_TIME.dayOffset;
    if (elapsedDayCount > 0) {
      await moveDates(write, elapsedDayCount, timeZone);
      await startDemoShifts(write, timeZone);
    }
  });
}
