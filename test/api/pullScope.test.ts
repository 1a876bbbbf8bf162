import { randomUUID } from "node:crypto";
import {
  addCalendarDays,
  getSyncScope,
  isJobInScope,
  MAX_PUSH_ITEM_COUNT,
  ROLES,
} from "@meterway/domain";
import { jobsTable } from "../../apps/server/src/records/tables";
import { PULL_PAGE_SIZE } from "../../apps/server/src/sync/jobPageQueries";
import { getUser } from "../../apps/server/src/users/userQueries";
import { buildJobEdit } from "../support/server/testActions";
import { buildReportItem, createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();
let company: TestCompany;
let siteId: string;

beforeEach(async () => {
  company = await createTestCompany(server);
  ({ siteId } = await company.addJob());
});

/** Adds one job for each of `fieldsList`, and returns their ids as `{ id }`. */
async function addJobs(fieldsList: object[]) {
  const defaults = { contractId: company.contract.id, siteId, type: "reading" };
  const items = fieldsList.map((fields) =>
    buildJobEdit({ id: randomUUID() }, { ...defaults, ...fields }),
  );
  for (let index = 0; index < items.length; index += MAX_PUSH_ITEM_COUNT) {
    await company.admin.applyItems(...items.slice(index, index + MAX_PUSH_ITEM_COUNT));
  }
  return items.map(({ entityId }) => ({ id: entityId }));
}

function addCrewJobs(jobCount: number) {
  return addJobs(Array(jobCount).fill({ crewId: company.crew.id }));
}

/** Adds planned, approved and deleted jobs for every assignment, on days around each scope's bounds. */
async function addJobMatrix(contractId: string) {
  const otherCrew = await company.addCrew("South");
  const assignments = [
    {},
    { crewId: company.crew.id },
    { crewId: otherCrew.id },
    { assigneeId: company.technician.user.id },
    { assigneeId: company.technician.user.id, crewId: otherCrew.id },
    { assigneeId: company.coordinator.user.id, crewId: company.crew.id },
  ];
  const dates = Array.from({ length: 17 }, (_, index) =>
    addCalendarDays(company.getToday(), 2 - index),
  );
  const fieldsList = dates.flatMap((plannedDate) =>
    assignments.map((assignment) => ({ ...assignment, contractId, plannedDate })),
  );
  await addJobs(fieldsList);
  const approvedJobs = await addJobs(fieldsList);
  const deletedJobs = await addJobs(fieldsList);
  await company.admin.applyItems(
    ...approvedJobs.flatMap((job) => [
      buildReportItem(job),
      buildJobEdit(job, { status: "approved" }),
    ]),
    ...deletedJobs.map(({ id }) => ({ entity: "job", entityId: id, op: "delete" })),
  );
}

/** The version of each job that the domain puts in the user's scope, by id. */
async function getExpectedVersions({ user }, closedContractId?: string) {
  const { pool } = server.context;
  const scope = getSyncScope(await getUser(pool, company.id, user.id), company.getToday());
  const jobs = await jobsTable.selectWhere(pool, company.id, "true");
  return Object.fromEntries(
    jobs
      .filter((job) =>
        isJobInScope(job, job.contractId === closedContractId ? "closed" : "open", scope),
      )
      .map(({ id, version }) => [id, version]),
  );
}

/** Applies pulled pages to job versions by id, as a phone does. */
function createReplica(client) {
  const versions: Record<string, number> = {};
  let cursor: string | undefined;

  async function pullPage() {
    const page = await client.pullChanges(cursor);
    cursor = page.cursor;
    page.jobs.forEach(({ id, version }) => (versions[id] = version));
    page.removedJobIds.forEach((id) => Reflect.deleteProperty(versions, id));
    return page;
  }

  async function pullAllPages() {
    const page = await pullPage();
    return page.hasMore ? [page, ...(await pullAllPages())] : [page];
  }
  return { versions, pullPage, pullAllPages };
}

describe("the SQL scope", () => {
  it.each(ROLES)(
    "agrees with isJobInScope for role %s, in full and incremental pulls",
    async (role) => {
      const { id: contractId } = await company.addContract({ code: "RW-OLD" });
      const incrementalReplica = createReplica(company[role]);
      const fullReplica = createReplica(company[role]);
      await addJobMatrix(contractId);
      await incrementalReplica.pullAllPages();
      await addJobMatrix(company.contract.id);
      await company.admin.applyItems({
        entity: "contract",
        entityId: contractId,
        payload: { status: "closed" },
      });

      await incrementalReplica.pullAllPages();
      await fullReplica.pullAllPages();

      const expectedVersions = await getExpectedVersions(company[role], contractId);
      expect(fullReplica.versions).toEqual(expectedVersions);
      expect(incrementalReplica.versions).toEqual(expectedVersions);
    },
  );
});

describe.each(["technician", "coordinator"])("paging for a %s", (role) => {
  it("splits one full sync at PULL_PAGE_SIZE", async () => {
    await addCrewJobs(PULL_PAGE_SIZE);

    const pages = await createReplica(company[role]).pullAllPages();

    expect(
      pages.map(({ jobs, isFullSync, isFullSyncStart }) => ({
        jobCount: jobs.length,
        isFullSync,
        isFullSyncStart,
      })),
    ).toEqual([
      { jobCount: PULL_PAGE_SIZE, isFullSync: true, isFullSyncStart: true },
      { jobCount: 1, isFullSync: true, isFullSyncStart: false },
    ]);
  });

  it("delivers an edit, a deletion and a new job written between two pages", async () => {
    await addCrewJobs(PULL_PAGE_SIZE);
    const replica = createReplica(company[role]);
    const [editedJob, deletedJob] = (await replica.pullPage()).jobs;
    await company.admin.applyItems(buildJobEdit(editedJob, { order: 9 }), {
      entity: "job",
      entityId: deletedJob.id,
      op: "delete",
    });
    await company.addJob();

    await replica.pullAllPages();

    expect(replica.versions).toEqual(await getExpectedVersions(company[role]));
  });

  it("misses no job of concurrent writers", async () => {
    const replica = createReplica(company[role]);
    const pendingWrites = new Set(Array.from({ length: 40 }, () => addCrewJobs(5)));
    pendingWrites.forEach((write) => write.finally(() => pendingWrites.delete(write)));

    while (pendingWrites.size > 0) {
      await replica.pullPage();
    }
    await replica.pullAllPages();

    expect(replica.versions).toEqual(await getExpectedVersions(company[role]));
  });
});
