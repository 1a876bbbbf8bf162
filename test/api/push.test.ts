import { randomUUID } from "node:crypto";
import { addCalendarDays } from "@meterway/domain";
import { buildJobEdit } from "../support/server/testActions";
import { buildReportItem, buildStartItem, createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});

describe("a technician's day", () => {
  it("completes a job from a Start and a report in one push", async () => {
    const job = await company.addJob();

    const reply = await company.technician.pushItems(buildStartItem(job), buildReportItem(job));

    expect(reply.results.map(({ status }) => status)).toEqual(["applied", "applied"]);
    expect(reply.jobs).toMatchObject([{ status: "completed", version: 3 }]);
  });

  it("replies with the same records that a pull returns", async () => {
    const job = await company.addJob();

    const { jobs, sites, reports } = await company.technician.applyItems(buildReportItem(job));

    expect(await company.technician.pullChanges()).toMatchObject({ jobs, sites, reports });
  });

  it("replies uncompressed to a client that does not accept gzip", async () => {
    const response = await company.technician
      .sendRequest("post", "/sync/push")
      .set("Accept-Encoding", "identity")
      .send({ items: [{ op: "upsert", ...buildStartItem(await company.addJob()) }] });

    expect(response.headers["content-encoding"]).toBeUndefined();
    expect(response.body.results).toMatchObject([{ status: "applied" }]);
  });

  it("updates the site's last reading", async () => {
    const job = await company.addJob();

    await company.technician.applyItems(buildReportItem(job));

    expect((await company.getJobView(job.id)).site.lastReading).toBe(5042);
  });

  it("stores SQL and quotes in a note as text", async () => {
    const job = await company.addJob();
    const notes = `'); DROP TABLE jobs; -- "\\ $1 😀`;

    await company.technician.applyItems(buildReportItem(job, { notes }));

    expect((await company.getJobView(job.id)).reports).toMatchObject([{ notes }]);
  });
});

describe("a repeated item", () => {
  it("receives its earlier result and the current records", async () => {
    const item = buildReportItem(await company.addJob());
    const firstReply = await company.technician.pushItems(item);

    expect(await company.technician.pushItems(item)).toEqual({
      ...firstReply,
      serverTime: expect.any(String),
    });
  });

  it("does not undo a later edit", async () => {
    const job = await company.addJob();
    const item = { id: randomUUID(), ...buildJobEdit(job, { instructions: "First" }) };
    await company.coordinator.applyItems(item, buildJobEdit(job, { instructions: "Second" }));

    await company.coordinator.applyItems(item);

    expect((await company.getJobView(job.id)).job.instructions).toBe("Second");
  });
});

describe("a faulty item", () => {
  it.each([
    ["an unknown entity", { entity: "invoice" }],
    ["an unknown field", { payload: { colour: "red" } }],
    ["an impossible date", { payload: { plannedDate: "2027-02-30" } }],
    ["a NUL character", { payload: { instructions: "a\u0000b" } }],
    ["an unpaired surrogate", { payload: { instructions: "a\ud800b" } }],
    ["an order beyond 32 bits", { payload: { order: 2 ** 40 } }],
  ])("is rejected alone for %s", async (_name, fields) => {
    const job = await company.addJob();

    const { results } = await company.coordinator.pushItems(
      { ...buildJobEdit(job, {}), ...fields },
      buildJobEdit(job, { instructions: "Ring twice" }),
    );

    expect(results).toMatchObject([{ error: { code: "invalid_request" } }, { status: "applied" }]);
  });

  it("is applied under the same id once corrected", async () => {
    const job = await company.addJob();
    const faultyItem = buildReportItem(job, { readings: [] });
    await company.technician.pushItems(faultyItem);

    const reply = await company.technician.pushItems({
      ...buildReportItem(job),
      id: faultyItem.id,
    });

    expect(reply.results).toMatchObject([{ status: "applied" }]);
  });
});

describe("a late report", () => {
  it("is stored for a job that was reassigned", async () => {
    const job = await company.addJob();
    const otherCrew = await company.addCrew("South");
    await company.coordinator.applyItems(buildJobEdit(job, { crewId: otherCrew.id }));

    await company.technician.pushItems(buildReportItem(job));

    expect(await company.getJobView(job.id)).toMatchObject({
      job: { status: "completed", crewId: otherCrew.id },
      conflicts: [{ kind: "job_reassigned", subject: "18 Alder Street" }],
    });
  });

  it("is stored after its author has left the crew", async () => {
    const job = await company.addJob();
    const payload = { memberIds: [] };
    await company.admin.applyItems({ entity: "crew", entityId: company.crew.id, payload });

    await company.technician.pushItems(buildReportItem(job));

    expect((await company.getJobView(job.id)).reports).toHaveLength(1);
  });

  it("restores a deleted job whose client reference was reused", async () => {
    const job = await company.addJob({ clientReference: "WO-1" });
    await company.coordinator.applyItems({ entity: "job", entityId: job.id, op: "delete" });
    await company.addJob({ clientReference: "WO-1" });

    await company.technician.pushItems(buildReportItem(job));

    expect((await company.getJobView(job.id)).job).toMatchObject({ status: "completed" });
  });

  it("reveals no record of a job that has left the scope", async () => {
    const job = await company.addJob();
    const plannedDate = addCalendarDays(company.getToday(), 5);
    await company.coordinator.applyItems(buildJobEdit(job, { plannedDate }));

    const reply = await company.technician.pushItems(buildReportItem(job));

    expect(reply).toMatchObject({ jobs: [], sites: [], reports: [], removedJobIds: [job.id] });
  });
});

describe("office edits", () => {
  it("keeps the server's value of a field that changed meanwhile", async () => {
    const job = await company.addJob();
    await company.admin.applyItems(buildJobEdit(job, { instructions: "First" }));

    await company.coordinator.pushItems(
      buildJobEdit(job, { instructions: "Second" }, { instructions: "" }),
    );

    expect(await company.getJobView(job.id)).toMatchObject({
      job: { instructions: "First" },
      conflicts: [{ field: "instructions", keptValue: "First", discardedValue: "Second" }],
    });
  });

  it("rejects a client reference that the contract already holds", async () => {
    await company.addJob({ clientReference: "WO-1" });
    const job = await company.addJob();

    const reply = await company.coordinator.pushItems(
      buildJobEdit(job, { clientReference: "WO-1" }),
    );

    expect(reply.results).toMatchObject([{ error: { code: "duplicate_client_reference" } }]);
  });

  it("swaps two client references in one push", async () => {
    const firstJob = await company.addJob({ clientReference: "A" });
    const secondJob = await company.addJob({ clientReference: "B" });

    const reply = await company.coordinator.applyItems(
      buildJobEdit(firstJob, { clientReference: null }),
      buildJobEdit(secondJob, { clientReference: "A" }),
      buildJobEdit(firstJob, { clientReference: "B" }),
    );

    expect(reply.jobs.map(({ clientReference }) => clientReference)).toEqual(["B", "A"]);
  });

  it("rejects an email that another company uses", async () => {
    const { email } = (await createTestCompany(server)).admin.user;
    const item = { entity: "user", entityId: company.technician.user.id, payload: { email } };

    const reply = await company.admin.pushItems(item);

    expect(reply.results).toMatchObject([{ error: { code: "duplicate_email" } }]);
  });
});
