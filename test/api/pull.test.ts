import { addCalendarDays } from "@meterway/domain";
import { renewSyncEpochs } from "../../apps/server/src/companies/companyQueries";
import { addPendingMedia, buildJobEdit, buildUserEdit } from "../support/server/testActions";
import { buildReportItem, createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});

/** Returns what `client` pulls incrementally after `makeChange`. */
async function pullAfter(client, makeChange: () => PromiseLike<unknown>) {
  const { cursor } = await client.pullChanges();
  await makeChange();
  return client.pullChanges(cursor);
}

function pullAfterItem(client, item: object) {
  return pullAfter(client, () => company.admin.applyItems(item));
}

function buildContractEdit(payload: object) {
  return { entity: "contract", entityId: company.contract.id, payload };
}

describe("a first pull", () => {
  it("gives a technician only their own user, crew, jobs, sites and contracts", async () => {
    const job = await company.addJob();
    const otherCrew = await company.addCrew("South");
    const otherContract = await company.addContract({ code: "RW-Q2" });
    await company.addJob({ crewId: otherCrew.id, contractId: otherContract.id });

    expect(await company.technician.pullChanges()).toMatchObject({
      isFullSync: true,
      users: [{ id: company.technician.user.id }],
      crews: [{ id: company.crew.id }],
      jobs: [{ id: job.id }],
      sites: [{ id: job.siteId }],
      contracts: [{ id: company.contract.id }],
      contractProgress: [],
      removedJobIds: [],
    });
  });

  it("gives a technician no conflict of another user", async () => {
    await company.coordinator.pushItems(
      buildJobEdit(await company.addJob(), { order: 2 }, { order: 1 }),
    );

    expect((await company.admin.pullChanges()).conflicts).toHaveLength(1);
    expect((await company.technician.pullChanges()).conflicts).toEqual([]);
  });

  it("gives an admin no record of another company", async () => {
    await company.technician.uploadMedia(await addPendingMedia(company));
    const otherCompany = await createTestCompany(server);

    const page = await otherCompany.admin.pullChanges();

    expect(JSON.stringify(page)).not.toContain(company.id);
    expect(page).toMatchObject({ media: [], contractProgress: [], removedJobIds: [] });
  });

  it("is gzipped", async () => {
    const response = await company.admin
      .sendRequest("get", "/sync/pull")
      .set("Accept-Encoding", "gzip");

    expect(response.get("Content-Encoding")).toBe("gzip");
  });
});

describe("an incremental pull", () => {
  it("is empty and keeps the cursor when nothing has changed", async () => {
    await company.addJob();
    const { cursor } = await company.technician.pullChanges();

    expect(await company.technician.pullChanges(cursor)).toMatchObject({
      cursor,
      isFullSync: false,
      jobs: [],
    });
  });

  it("holds only the changed job", async () => {
    const job = await company.addJob();
    await company.addJob();

    const page = await pullAfterItem(company.technician, buildJobEdit(job, { order: 3 }));

    expect(page).toMatchObject({ isFullSync: false, jobs: [{ id: job.id, order: 3 }], users: [] });
  });

  it.each([
    ["unassigned", { payload: { crewId: null } }],
    ["moved out of the date window", { payload: { plannedDate: "2099-01-01" } }],
    ["deleted", { op: "delete" }],
  ])("removes a job that was %s", async (_name, fields) => {
    const job = await company.addJob();

    const page = await pullAfterItem(company.technician, {
      entity: "job",
      entityId: job.id,
      ...fields,
    });

    expect(page).toMatchObject({ jobs: [], removedJobIds: [job.id] });
  });

  it("reveals no id of a job that was never the technician's", async () => {
    const page = await pullAfter(company.technician, () => company.addJob({ crewId: null }));

    expect(page).toMatchObject({ jobs: [], removedJobIds: [] });
  });

  it("propagates a site edit", async () => {
    const { siteId } = await company.addJob();
    const payload = { accessNotes: "Side gate" };

    const page = await pullAfterItem(company.technician, {
      entity: "site",
      entityId: siteId,
      payload,
    });

    expect(page.sites).toMatchObject([payload]);
  });

  it("does not propagate a site edit to an approved job that no phone holds", async () => {
    const job = await company.addJob({ plannedDate: addCalendarDays(company.getToday(), -30) });
    await company.technician.applyItems(buildReportItem(job));
    await company.admin.applyItems(buildJobEdit(job, { status: "approved" }));
    const siteEdit = { entity: "site", entityId: job.siteId, payload: { accessNotes: "Gate" } };

    expect((await pullAfterItem(company.coordinator, siteEdit)).removedJobIds).toEqual([]);
  });

  it("propagates a contract edit to its technicians", async () => {
    await company.addJob();

    const page = await pullAfterItem(company.technician, buildContractEdit({ code: "RW-Q3" }));

    expect(page.contracts).toMatchObject([{ code: "RW-Q3" }]);
  });

  it("propagates a finished upload", async () => {
    const media = await addPendingMedia(company);

    const page = await pullAfter(company.coordinator, () => company.technician.uploadMedia(media));

    expect(page.media).toMatchObject([{ id: media.id }]);
  });

  it("removes a closed contract's old jobs from the office, until it is reopened", async () => {
    const job = await company.addJob({ plannedDate: addCalendarDays(company.getToday(), -30) });

    const closedPage = await pullAfterItem(
      company.coordinator,
      buildContractEdit({ status: "closed" }),
    );
    const reopenedPage = await pullAfterItem(
      company.coordinator,
      buildContractEdit({ status: "open" }),
    );

    expect(closedPage.removedJobIds).toEqual([job.id]);
    expect(reopenedPage.jobs).toEqual([job]);
  });
});

describe("a full sync starts again", () => {
  it("when the technician joins a crew", async () => {
    const crew = await company.addCrew("South");
    const job = await company.addJob({ crewId: crew.id });
    const payload = { memberIds: [company.technician.user.id] };

    const page = await pullAfterItem(company.technician, {
      entity: "crew",
      entityId: crew.id,
      payload,
    });

    expect(page).toMatchObject({ isFullSyncStart: true, jobs: [job] });
  });

  it("when the role changes", async () => {
    const item = buildUserEdit(company.coordinator, { role: "technician" });

    expect((await pullAfterItem(company.coordinator, item)).isFullSyncStart).toBe(true);
  });

  it("at midnight in the company's time zone", async () => {
    server.setClock("2030-06-10T23:55:00+02:00");
    const { technician, addJob } = await createTestCompany(server, { timeZone: "Europe/Rome" });
    await addJob({ plannedDate: "2030-06-09" });
    const enteringJob = await addJob({ plannedDate: "2030-06-12" });
    const { cursor } = await technician.pullChanges();

    server.setClock("2030-06-11T00:00:00+02:00");

    expect(await technician.pullChanges(cursor)).toMatchObject({
      isFullSyncStart: true,
      jobs: [enteringJob],
    });
  });

  it("when the sync epoch is renewed", async () => {
    const page = await pullAfter(company.technician, () => renewSyncEpochs(server.context.pool));

    expect(page.isFullSyncStart).toBe(true);
  });

  it("when the cursor is ahead of a restored database", async () => {
    const page = await pullAfter(company.technician, () =>
      server.queryRows("UPDATE companies SET change_seq = change_seq - 1 WHERE id = $1", [
        company.id,
      ]),
    );

    expect(page.isFullSyncStart).toBe(true);
  });

  it("for the cursor of another user", async () => {
    const { cursor } = await company.admin.pullChanges();

    expect((await company.coordinator.pullChanges(cursor)).isFullSyncStart).toBe(true);
  });
});
