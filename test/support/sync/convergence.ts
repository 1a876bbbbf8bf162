import { getCalendarDate, getSyncScope, isJobInScope } from "@meterway/domain";
import * as selectors from "../../../apps/mobile/src/store";
import type { RootState } from "../../../apps/mobile/src/store";
import type { DatabaseContext } from "../../../apps/server/src/context";
import { selectMedia } from "../../../apps/server/src/media/mediaQueries";
import * as tables from "../../../apps/server/src/records/tables";

export function indexById(records) {
  return Object.fromEntries([...records].map((record) => [record.id, record]));
}

/** Reads the company's tables directly, so that the result does not depend on the pull's queries. */
export async function readServerRecords({ pool }: DatabaseContext, companyId: string) {
  const readTable = async (table) =>
    (await table.selectWhere(pool, companyId, "true")).sort((first, second) =>
      first.id.localeCompare(second.id),
    );
  const reports = await readTable(tables.reportsTable);
  const reportIds = reports.map(({ id }) => id);
  return {
    users: await readTable(tables.usersTable),
    crews: await readTable(tables.crewsTable),
    contracts: await readTable(tables.contractsTable),
    sites: await readTable(tables.sitesTable),
    jobs: await readTable(tables.jobsTable),
    reports,
    media: await selectMedia(pool, companyId, "report_id", reportIds),
  };
}

function buildJobView(jobs, { sites, contracts, reports, media }) {
  const jobReports = reports.filter(({ jobId }) => jobs.some(({ id }) => id === jobId));
  return {
    jobs: indexById(jobs),
    sites: indexById(sites.filter(({ id }) => jobs.some((job) => job.siteId === id))),
    contracts: indexById(contracts.filter(({ id }) => jobs.some((job) => job.contractId === id))),
    reports: indexById(jobReports),
    media: indexById(media.filter(({ reportId }) => jobReports.some(({ id }) => id === reportId))),
  };
}

function buildPhoneView(state: RootState) {
  const isKeptForDraft = ({ id }) =>
    selectors.selectIsJobRemoved(state, id) && selectors.selectDraftByJobId(state, id);
  const jobs = selectors.selectJobs(state).filter((job) => !isKeptForDraft(job));
  return {
    ...buildJobView(jobs, {
      sites: selectors.selectSites(state),
      contracts: selectors.selectContracts(state),
      reports: selectors.selectReports(state),
      media: [...state.tables.media.values()],
    }),
    users: indexById(selectors.selectUsers(state)),
    crews: indexById(selectors.selectCrews(state)),
  };
}

async function buildServerView(context: DatabaseContext, { user: { id: userId }, company }) {
  const records = await readServerRecords(context, company.id);
  const user = records.users.find(({ id }) => id === userId);
  const scope = getSyncScope(user, getCalendarDate(context.getNow(), company.timeZone));
  const contracts = indexById(records.contracts);
  const jobs = records.jobs.filter((job) =>
    isJobInScope(job, contracts[job.contractId].status, scope),
  );
  const isOffice = scope.kind === "office";
  return {
    ...buildJobView(jobs, records),
    users: indexById(isOffice ? records.users : [user]),
    crews: indexById(records.crews.filter(({ id }) => isOffice || user.crewIds.includes(id))),
  };
}

/** Fails unless the phone shows exactly the server's records of its user's scope. */
export async function expectConverged(state: RootState, context: DatabaseContext) {
  expect(buildPhoneView(state)).toEqual(await buildServerView(context, state.values.account));
}
