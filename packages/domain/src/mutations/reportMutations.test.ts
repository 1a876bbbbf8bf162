import { randomUUID } from "node:crypto";
import {
  TEST_NOW,
  TEST_TODAY,
  buildJob,
  buildMutationRunner,
  buildReading,
  buildSite,
  buildUser,
} from "../../../../test/support/builders";
import type { Job } from "../records/job";

const technician = buildUser();
const site = buildSite({ meterSerial: "46260789", lastReadings: [buildReading({ value: 5000 })] });
const reportId = randomUUID();

function setUpVisit(jobFields: Partial<Job> = {}) {
  const job = buildJob({ siteId: site.id, assigneeId: technician.id, ...jobFields });
  const { push, getRecord } = buildMutationRunner(technician, { job: [job], site: [site] });
  const payload = {
    jobId: job.id,
    visitNumber: 1,
    outcome: "done",
    scannedSerial: "46260789",
    readings: [buildReading({ value: 5042 })],
    closedAt: TEST_NOW,
  };
  const previousValues = { plannedDate: TEST_TODAY, type: "reading" };
  return {
    getJob: () => getRecord("job", job.id),
    getSite: () => getRecord("site", site.id),
    closeReport: (fields = {}, entityId = reportId, actor = technician) =>
      push(
        { entity: "report", entityId, payload: { ...payload, ...fields }, previousValues },
        { actor },
      ),
    reviewJob: (fields: object) =>
      push(
        { entity: "job", entityId: job.id, payload: fields },
        { actor: buildUser({ role: "coordinator" }) },
      ),
  };
}

describe("Close", () => {
  it.each([
    ["done", "completed"],
    ["not_accessible", "failed"],
    ["meter_missing", "failed"],
    ["other", "failed"],
  ])("with outcome %s makes the job %s", (outcome, status) => {
    expect(setUpVisit().closeReport({ outcome })).toMatchObject({
      changes: { job: [{ status, reportId }] },
      conflicts: [],
    });
  });

  it("sets the author and derived fields itself", () => {
    expect(
      setUpVisit().closeReport({ authorId: randomUUID(), serialMatch: false }).changes.report,
    ).toMatchObject([{ authorId: technician.id, serialMatch: true, receivedAt: TEST_NOW }]);
  });

  it("rejects a mismatched serial without a note", () => {
    expect(() => setUpVisit().closeReport({ scannedSerial: "99999999" })).toThrow(
      expect.objectContaining({ code: "invalid_report" }),
    );
  });

  it("rejects an installed meter on a reading job", () => {
    expect(() =>
      setUpVisit().closeReport({ installedMeter: { serial: "99999999", readings: [] } }),
    ).toThrow("expected replacement");
  });

  it("advances the job by one visit at most", () => {
    expect(setUpVisit().closeReport({ visitNumber: 10_000 }).changes.job).toMatchObject([
      { visitNumber: 2 },
    ]);
  });

  it("rejects a media id that is listed twice", () => {
    const mediaIds = ["00000000-0000-4000-8000-000000000001"];
    expect(() => setUpVisit().closeReport({ photoIds: mediaIds, attachmentIds: mediaIds })).toThrow(
      "listed twice",
    );
  });

  it("compares with the serial that the technician saw", () => {
    expect(
      setUpVisit().closeReport({ scannedSerial: "601399", expectedSerial: "601399" }).changes
        .report,
    ).toMatchObject([{ serialMatch: true }]);
  });

  it("updates the site's lastReading", () => {
    expect(setUpVisit().closeReport().changes.site).toMatchObject([{ lastReading: 5042 }]);
  });
});

describe("a late report", () => {
  it.each<[string, Partial<Job>]>([
    ["job_reassigned", { assigneeId: randomUUID() }],
    ["job_moved", { plannedDate: "2026-04-01" }],
    ["job_type_changed", { type: "repair" }],
    ["job_restored", { deletedAt: TEST_NOW }],
  ])("completes the job and logs %s", (kind, fields) => {
    expect(setUpVisit(fields).closeReport()).toMatchObject({
      changes: { report: [{ id: reportId }], job: [{ status: "completed", deletedAt: null }] },
      conflicts: [{ kind }],
    });
  });

  it("of an earlier visit is stored without undoing the Reopen", () => {
    expect(setUpVisit({ status: "reopened", visitNumber: 2 }).closeReport()).toMatchObject({
      changes: { report: [{ id: reportId }], job: [], site: [] },
      conflicts: [{ kind: "visit_mismatch" }],
    });
  });
});

describe("two reports of one visit", () => {
  it("are both stored, and the second is logged", () => {
    const { closeReport } = setUpVisit();
    closeReport({}, randomUUID());
    expect(closeReport()).toMatchObject({
      changes: { report: [{ id: reportId }] },
      conflicts: [{ kind: "duplicate_report" }],
    });
  });

  it.each([
    ["done", "done", 0],
    ["done", "other", 0],
    ["other", "other", 0],
    ["other", "done", 1],
  ])(
    "with outcomes %s and %s make report %d current",
    (firstOutcome, secondOutcome, expectedIndex) => {
      const { closeReport, getJob } = setUpVisit();
      const ids = [randomUUID(), randomUUID()];
      closeReport({ outcome: firstOutcome }, ids[0]);
      closeReport({ outcome: secondOutcome }, ids[1]);
      expect(getJob()?.reportId).toBe(ids[expectedIndex]);
    },
  );

  it("leave the current one as the site's last visit, even if it was closed first", () => {
    const { closeReport, getSite } = setUpVisit();
    closeReport({ outcome: "not_accessible" }, randomUUID());
    closeReport({ closedAt: "2026-03-11T08:00:00.000Z" });
    expect(getSite()?.lastVisit).toMatchObject({ unapprovedReportId: reportId, outcome: "done" });
  });
});

describe("review", () => {
  it("restores the site's lastReading on Reopen", () => {
    const { closeReport, reviewJob } = setUpVisit();
    closeReport();
    expect(reviewJob({ status: "reopened", reopenNote: "Check" }).changes.site).toMatchObject([
      { lastReading: 5000 },
    ]);
  });

  it("adopts a mismatched meter's reading on Approve", () => {
    const { closeReport, reviewJob } = setUpVisit();
    closeReport({ scannedSerial: "99999999", notes: "Other meter" });
    expect(reviewJob({ status: "approved" }).changes.site).toMatchObject([{ lastReading: 5042 }]);
  });
});

describe("a report that is sent again", () => {
  it("changes nothing if its content is the same", () => {
    const { closeReport } = setUpVisit();
    closeReport();
    expect(closeReport()).toEqual({ changes: {}, conflicts: [] });
  });

  it("takes its author's latest content", () => {
    const { closeReport } = setUpVisit();
    closeReport();
    expect(closeReport({ readings: [buildReading({ value: 5050 })] }).changes).toMatchObject({
      report: [{ version: 2 }],
      site: [{ lastReading: 5050 }],
    });
  });

  it("keeps its wrong_clock flag", () => {
    const { closeReport } = setUpVisit();
    const closedAt = "1970-01-01T00:10:00Z";
    closeReport({ closedAt });
    expect(closeReport({ closedAt, notes: "Leak" }).changes.report?.[0]?.reviewFlags).toContain(
      "wrong_clock",
    );
  });

  it("cannot change after approval", () => {
    const { closeReport, reviewJob } = setUpVisit();
    closeReport();
    reviewJob({ status: "approved" });
    expect(() => closeReport({ notes: "Leak" })).toThrow(
      expect.objectContaining({ code: "report_locked" }),
    );
  });

  it("cannot be changed by another technician", () => {
    const { closeReport } = setUpVisit();
    closeReport();
    expect(() => closeReport({ notes: "Leak" }, reportId, buildUser())).toThrow(
      expect.objectContaining({ code: "forbidden" }),
    );
  });
});
