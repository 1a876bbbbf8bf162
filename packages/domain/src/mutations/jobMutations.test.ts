import { randomUUID } from "node:crypto";
import {
  TEST_NOW,
  TEST_TODAY,
  buildContract,
  buildCrew,
  buildJob,
  buildMutationRunner,
  buildReport,
  buildSite,
  buildUser,
} from "../../../../test/support/builders";
import type { Job } from "../records/job";

const contract = buildContract();
const closedContract = buildContract({ status: "closed" });
const crew = buildCrew();
const site = buildSite();
const report = buildReport();
const references = { contractId: contract.id, siteId: site.id };

function setUpJob(fields: Partial<Job> = {}) {
  const job = buildJob({ ...references, ...fields });
  const { push, getRecord } = buildMutationRunner(buildUser({ role: "coordinator" }), {
    contract: [contract, closedContract],
    crew: [crew],
    site: [site],
    job: [job],
    report: [report],
  });
  const key = { entity: "job", entityId: job.id };
  return {
    getJob: () => getRecord("job", job.id),
    editJob: (payload: object, previousValues?: object) =>
      push({ ...key, payload, previousValues }),
    deleteJob: () => push({ ...key, op: "delete" }),
    startJob: () =>
      push(
        { ...key, payload: { status: "in_progress", visitNumber: 1 } },
        { actor: buildUser({ crewIds: [crew.id] }) },
      ),
    createJob: (payload: object) =>
      push({
        entity: "job",
        entityId: randomUUID(),
        payload: { ...references, type: "reading", ...payload },
      }).changes.job?.[0],
  };
}

describe("creating a job", () => {
  it("makes it unassigned, at visit 1", () => {
    expect(setUpJob().createJob({})).toMatchObject({
      status: "unassigned",
      visitNumber: 1,
      version: 1,
    });
  });

  it("makes it planned if it has a crew", () => {
    expect(setUpJob().createJob({ crewId: crew.id })?.status).toBe("planned");
  });

  it.each(["contractId", "siteId", "crewId", "assigneeId"])("rejects an unknown %s", (field) => {
    expect(() => setUpJob().createJob({ [field]: randomUUID() })).toThrow(
      expect.objectContaining({ code: "invalid_reference" }),
    );
  });

  it.each([
    ["contract_closed", { contractId: closedContract.id }],
    ["duplicate_client_reference", { clientReference: "WO-1" }],
    ["invalid_request", { status: "approved" }],
  ])("is rejected with %s", (code, payload) => {
    expect(() => setUpJob({ clientReference: "WO-1" }).createJob(payload)).toThrow(
      expect.objectContaining({ code }),
    );
  });

  it("may reuse the clientReference of a deleted job", () => {
    const { createJob } = setUpJob({ clientReference: "WO-1", deletedAt: TEST_NOW });
    expect(createJob({ clientReference: "WO-1" })?.clientReference).toBe("WO-1");
  });
});

describe("editing a job", () => {
  it("plans it on assignment", () => {
    expect(
      setUpJob({ status: "unassigned" }).editJob({ crewId: crew.id }).changes.job,
    ).toMatchObject([{ status: "planned", version: 2 }]);
  });

  it("makes it unassigned when its assignment is removed", () => {
    expect(setUpJob({ crewId: crew.id }).editJob({ crewId: null }).changes.job).toMatchObject([
      { status: "unassigned" },
    ]);
  });

  it("applies two offline edits by one user", () => {
    const { editJob, getJob } = setUpJob();
    editJob({ order: 1 }, { order: 0 });
    editJob({ order: 2 }, { order: 1 });
    expect(getJob()?.order).toBe(2);
  });

  it("logs a field that another user changed first", () => {
    expect(
      setUpJob({ crewId: crew.id, order: 7 }).editJob({ order: 1 }, { order: 0 }),
    ).toMatchObject({ changes: { job: [] }, conflicts: [{ kind: "field_changed", keptValue: 7 }] });
  });

  it("does not move a closed job", () => {
    expect(setUpJob({ status: "completed" }).editJob({ plannedDate: "2026-04-01" })).toMatchObject({
      changes: { job: [] },
      conflicts: [{ kind: "job_already_closed" }],
    });
  });

  it("logs an edit of a deleted job", () => {
    expect(setUpJob({ deletedAt: TEST_NOW }).editJob({ order: 1 }).conflicts).toMatchObject([
      { kind: "job_deleted" },
    ]);
  });
});

describe("deleting a job", () => {
  it("keeps the record", () => {
    expect(setUpJob().deleteJob().changes.job).toMatchObject([{ deletedAt: TEST_NOW }]);
  });

  it("is rejected once it has started", () => {
    expect(setUpJob({ status: "in_progress" }).deleteJob).toThrow(
      expect.objectContaining({ code: "job_not_deletable" }),
    );
  });
});

describe("Start", () => {
  it.each<Partial<Job>>([{ status: "completed" }, { status: "reopened", visitNumber: 2 }])(
    "keeps the more advanced %j",
    (progress) => {
      expect(setUpJob({ crewId: crew.id, ...progress }).startJob()).toEqual({
        changes: {},
        conflicts: [expect.objectContaining({ kind: "status_outdated" })],
      });
    },
  );

  it("changes nothing if a crew member has already started", () => {
    expect(setUpJob({ crewId: crew.id, status: "in_progress" }).startJob()).toMatchObject({
      changes: { job: [] },
      conflicts: [],
    });
  });

  it("is accepted and logged after a reassignment", () => {
    expect(setUpJob({ crewId: randomUUID() }).startJob()).toMatchObject({
      changes: { job: [{ status: "in_progress" }] },
      conflicts: [{ kind: "job_reassigned" }],
    });
  });
});

describe("review", () => {
  const completed = {
    status: "completed",
    reportId: report.id,
    plannedDate: "2026-03-02",
  } as const;
  const approval = { status: "approved", visitNumber: 1 };
  const reopening = { status: "reopened", visitNumber: 1, reopenNote: "Blurred photo" };

  it("approves a completed job", () => {
    expect(setUpJob(completed).editJob(approval).changes.job).toMatchObject([
      { status: "approved" },
    ]);
  });

  it("reopens a job as a new visit today", () => {
    expect(setUpJob(completed).editJob(reopening).changes.job).toMatchObject([
      { ...reopening, visitNumber: 2, reportId: null, plannedDate: TEST_TODAY },
    ]);
  });

  it("reopens a job for another day and crew", () => {
    const plan = { plannedDate: "2026-03-20", crewId: crew.id };
    expect(setUpJob(completed).editJob({ ...reopening, ...plan }).changes.job).toMatchObject([
      plan,
    ]);
  });

  it.each<[object, Partial<Job>]>([
    [approval, { status: "failed" }],
    [approval, { visitNumber: 2 }],
    [reopening, { status: "approved" }],
    [reopening, { visitNumber: 2 }],
  ])("logs %j for a job with %j", (payload, fields) => {
    expect(setUpJob({ ...completed, ...fields }).editJob(payload)).toEqual({
      changes: {},
      conflicts: [expect.objectContaining({ kind: "status_outdated" })],
    });
  });

  it("rejects Reopen without a note", () => {
    expect(() => setUpJob(completed).editJob({ ...reopening, reopenNote: " " })).toThrow(
      /reopenNote/,
    );
  });
});
