import {
  TEST_TODAY,
  buildCrew,
  buildJob,
  buildMutationRunner,
  buildReport,
  buildSite,
  buildUser,
} from "../../../../test/support/builders";
import {
  buildApproveMutation,
  buildReopenMutation,
  buildReopenMutations,
  reopenRequestSchema,
} from "./reviewMutations";

const northCrew = buildCrew();
const southCrew = buildCrew();
const request = { note: "Read it again", plannedDate: TEST_TODAY, assignment: null };

function setUpClosedJob(jobFields = {}) {
  const site = buildSite();
  const report = buildReport();
  const job = buildJob({
    siteId: site.id,
    reportId: report.id,
    crewId: northCrew.id,
    status: "completed",
    ...jobFields,
  });
  const { push, getRecord } = buildMutationRunner(buildUser({ role: "coordinator" }), {
    crew: [northCrew, southCrew],
    job: [job],
    report: [report],
    site: [site],
  });
  return { job, push, getJob: () => getRecord("job", job.id) };
}

it("approves a completed job", () => {
  const { job, push, getJob } = setUpClosedJob();
  push(buildApproveMutation(job));
  expect(getJob().status).toBe("approved");
});

it("does not approve a later visit than the user saw", () => {
  const { job, push, getJob } = setUpClosedJob({ visitNumber: 2 });
  push(buildApproveMutation({ ...job, visitNumber: 1 }));
  expect(getJob().status).toBe("completed");
});

it("refuses an approval whose report a restore has lost", () => {
  const { job, push } = setUpClosedJob({ status: "planned", reportId: null });
  expect(() => push(buildApproveMutation({ ...job, status: "completed" }))).toThrow(
    expect.objectContaining({ code: "invalid_reference" }),
  );
});

it("reopens a job with the note and its own crew", () => {
  const { job, push, getJob } = setUpClosedJob();
  push(buildReopenMutation(job, request));
  expect(getJob()).toMatchObject({
    status: "reopened",
    reopenNote: request.note,
    crewId: northCrew.id,
  });
});

it("plans a failed job's revisit for another crew and date", () => {
  const { job, push, getJob } = setUpClosedJob({ status: "failed" });
  const assignment = { crewId: southCrew.id, assigneeId: null };
  push(buildReopenMutation(job, { ...request, plannedDate: "2026-03-16", assignment }));
  expect(getJob()).toMatchObject({ ...assignment, plannedDate: "2026-03-16", visitNumber: 2 });
});

it("keeps a requested date that equals the job's future date", () => {
  const { job, push, getJob } = setUpClosedJob({ plannedDate: "2026-03-12" });
  push(buildReopenMutation(job, { ...request, plannedDate: "2026-03-12" }));
  expect(getJob().plannedDate).toBe("2026-03-12");
});

it("appends a reopened job to the route of its new workday", () => {
  const { job, push, getJob } = setUpClosedJob({ plannedDate: "2026-03-09", order: 1 });
  const lastJob = buildJob({ crewId: northCrew.id, plannedDate: TEST_TODAY, order: 5000 });
  const [mutation] = buildReopenMutations([job], request, [job, lastJob]);
  push(mutation);
  expect(getJob().order).toBeGreaterThan(lastJob.order);
});

it("refuses a blank note", () => {
  expect(reopenRequestSchema.safeParse({ ...request, note: "  " }).success).toBe(false);
});
