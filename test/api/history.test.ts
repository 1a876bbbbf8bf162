import { randomUUID } from "node:crypto";
import { CONTRACT_JOBS_PAGE_SIZE } from "../../apps/server/src/contracts/contractQueries";
import { buildReportItem, createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});

async function fetchBody(path: string, query = {}) {
  return (await company.coordinator.sendRequest("get", path).query(query)).body;
}

describe("GET /contracts/:id/jobs", () => {
  it("returns each job once over its pages", async () => {
    const { contractId, siteId } = await company.addJob();
    const items = Array.from({ length: CONTRACT_JOBS_PAGE_SIZE }, () => ({
      entity: "job",
      entityId: randomUUID(),
      payload: { contractId, siteId, type: "reading" },
    }));
    await company.coordinator.applyItems(...items);
    const path = `/contracts/${contractId}/jobs`;

    const firstPage = await fetchBody(path);
    const lastPage = await fetchBody(path, { after: firstPage.jobs.at(-1).id });

    expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
    expect(lastPage.jobs).toHaveLength(1);
    expect(firstPage.jobs).not.toContainEqual(lastPage.jobs[0]);
  });

  it("filters by status", async () => {
    await company.addJob();
    const { id, contractId } = await company.addJob({ crewId: null });

    const page = await fetchBody(`/contracts/${contractId}/jobs`, { status: "unassigned" });

    expect(page.jobs).toMatchObject([{ id }]);
  });
});

describe("GET /jobs/:id", () => {
  it("returns a job outside the synced scope with its report", async () => {
    const job = await company.addJob({ plannedDate: "2020-01-01" });
    const approval = { entity: "job", entityId: job.id, payload: { status: "approved" } };
    await company.coordinator.applyItems(buildReportItem(job), approval);

    expect(await fetchBody(`/jobs/${job.id}`)).toMatchObject({
      jobs: [{ status: "approved" }],
      reports: [{ jobId: job.id }],
    });
  });

  it("does not return a deleted job", async () => {
    const job = await company.addJob();
    await company.coordinator.applyItems({ entity: "job", entityId: job.id, op: "delete" });

    expect(await fetchBody(`/jobs/${job.id}`)).toMatchObject({ error: { code: "not_found" } });
  });
});

describe("GET /sites", () => {
  it.each([
    ["alder 18", 1],
    ["21wm4088", 1],
    ["SP-77", 1],
    ["alder mill", 0],
    ["%%", 0],
  ])("finds for %s a site count of %i", async (query, siteCount) => {
    await company.addJob({ site: { supplyPointId: "SP-77" } });

    expect((await fetchBody("/sites", { query })).sites).toHaveLength(siteCount);
  });

  it("finds a site by the serial that a replacement installed", async () => {
    const job = await company.addJob({ type: "replacement" });
    const installedMeter = {
      serial: "NEW123456",
      readings: [{ register: "", value: 1, unit: "" }],
    };
    await company.technician.applyItems(buildReportItem(job, { installedMeter }));

    const { sites } = await fetchBody("/sites", { query: "new1234" });

    expect(sites).toMatchObject([{ id: job.siteId }]);
  });

  it("lists an address that holds the whole query first", async () => {
    await company.addJob({ site: { address: "7 Via Po" } });
    await company.addJob({ site: { address: "Via Po 7, Torino" } });

    const { sites } = await fetchBody("/sites", { query: "via po 7" });

    expect(sites).toMatchObject([{ address: "Via Po 7, Torino" }, { address: "7 Via Po" }]);
  });
});

describe("GET /sites/:id/history", () => {
  it("lists the site's jobs, newest first", async () => {
    const { id, contractId, siteId } = await company.addJob({ plannedDate: "2020-01-01" });
    const newJobId = randomUUID();
    const payload = { contractId, siteId, type: "repair" };
    await company.coordinator.applyItems({ entity: "job", entityId: newJobId, payload });

    const history = await fetchBody(`/sites/${siteId}/history`);

    expect(history.jobs).toMatchObject([{ id: newJobId }, { id }]);
  });
});
