import {
  buildCrew,
  buildJob,
  buildMutationRunner,
  buildUser,
} from "../../../../test/support/builders";
import type { Mutation } from "../mutations/mutation";
import type { Job } from "../records/job";
import {
  buildAssignChange,
  buildDeleteChange,
  buildRescheduleChange,
  buildUnassignChange,
  buildUndoMutations,
} from "./bulkChanges";
import { listWorkdayJobs } from "./workday";

const crew = buildCrew();
const technician = buildUser();
const crewDay = { crewId: crew.id, assigneeId: null, plannedDate: "2026-03-16" };
const technicianDay = { crewId: null, assigneeId: technician.id, plannedDate: "2026-03-17" };

function applyMutations(jobs: Job[], mutations: Mutation[]) {
  const runner = buildMutationRunner(buildUser({ role: "coordinator" }), {
    job: jobs,
    crew: [crew],
    user: [technician],
  });
  mutations.forEach((mutation) => runner.push(mutation));
  return jobs.map(({ id }) => runner.getRecord("job", id) as Job);
}

describe("buildAssignChange", () => {
  it("appends unassigned jobs to the workday in the given sequence", () => {
    const existing = buildJob({ ...crewDay, order: 5000 });
    const added = [9, 1].map((order) => buildJob({ crewId: null, assigneeId: null, order }));
    const jobs = [existing, ...added];
    const storedJobs = applyMutations(jobs, buildAssignChange(added, crewDay, jobs).mutations);
    expect(listWorkdayJobs(storedJobs, crewDay).map(({ id }) => id)).toEqual(
      jobs.map(({ id }) => id),
    );
  });

  it("keeps the route of jobs that are given in another sequence", () => {
    const jobs = [9, 1].map((order) => buildJob({ ...crewDay, order }));
    const storedJobs = applyMutations(jobs, buildAssignChange(jobs, technicianDay, jobs).mutations);
    expect(listWorkdayJobs(storedJobs, technicianDay)).toEqual(storedJobs.toReversed());
  });

  it("replaces the crew with a single technician", () => {
    const jobs = [buildJob(crewDay)];
    expect(
      applyMutations(jobs, buildAssignChange(jobs, technicianDay, jobs).mutations),
    ).toMatchObject([technicianDay]);
  });

  it("does not reorder a job that is already in the workday", () => {
    const jobs = [buildJob(crewDay)];
    expect(buildAssignChange(jobs, crewDay, jobs)).toEqual({ mutations: [], skippedJobs: [] });
  });

  it.each(["completed", "failed", "approved"] as const)("skips a job with status %s", (status) => {
    const jobs = [buildJob({ status })];
    expect(buildAssignChange(jobs, crewDay, jobs)).toEqual({ mutations: [], skippedJobs: jobs });
  });
});

describe("buildUnassignChange", () => {
  it("makes a planned job unassigned", () => {
    const jobs = [buildJob(crewDay)];
    expect(applyMutations(jobs, buildUnassignChange(jobs).mutations)).toMatchObject([
      { status: "unassigned" },
    ]);
  });

  it("skips a closed job", () => {
    const jobs = [buildJob({ ...crewDay, status: "completed" })];
    expect(buildUnassignChange(jobs)).toEqual({ mutations: [], skippedJobs: jobs });
  });
});

describe("buildDeleteChange", () => {
  it("deletes a planned job", () => {
    const jobs = [buildJob(crewDay)];
    expect(applyMutations(jobs, buildDeleteChange(jobs).mutations)).toMatchObject([
      { deletedAt: expect.any(String) },
    ]);
  });

  it("skips a started job", () => {
    const jobs = [buildJob({ status: "in_progress" })];
    expect(buildDeleteChange(jobs)).toEqual({ mutations: [], skippedJobs: jobs });
  });
});

describe("buildUndoMutations", () => {
  it("restores the assignment, date and order", () => {
    const jobs = [buildJob({ ...crewDay, order: 7 })];
    const { mutations } = buildAssignChange(jobs, technicianDay, jobs);
    expect(applyMutations(jobs, [...mutations, ...buildUndoMutations(mutations)])).toMatchObject([
      { ...crewDay, order: 7 },
    ]);
  });

  it("keeps a value that another user changed in between", () => {
    const job = buildJob(crewDay);
    const undoMutations = buildUndoMutations(buildUnassignChange([job]).mutations);
    expect(applyMutations([{ ...job, ...technicianDay }], undoMutations)).toMatchObject([
      technicianDay,
    ]);
  });

  it("has no inverse for a deletion", () => {
    expect(buildUndoMutations(buildDeleteChange([buildJob()]).mutations)).toEqual([]);
  });
});

describe("buildRescheduleChange", () => {
  const plannedDate = "2026-03-20";

  it("keeps each job's crew or technician", () => {
    const jobs = [buildJob(crewDay), buildJob(technicianDay)];

    const { mutations } = buildRescheduleChange(jobs, plannedDate, jobs);

    expect(applyMutations(jobs, mutations)).toMatchObject([
      { ...crewDay, plannedDate },
      { ...technicianDay, plannedDate },
    ]);
  });

  it("keeps the route of jobs that are given in another sequence", () => {
    const jobs = [9, 1].map((order) => buildJob({ ...crewDay, order }));

    const { mutations } = buildRescheduleChange(jobs, plannedDate, jobs);

    const [laterJob, earlierJob] = applyMutations(jobs, mutations);
    expect(laterJob.order).toBeGreaterThan(earlierJob.order);
  });

  it("appends to the jobs that the crew already has on that date", () => {
    const jobs = [
      buildJob({ ...crewDay, order: 1 }),
      buildJob({ ...crewDay, plannedDate, order: 9000 }),
    ];

    const [movedJob, existingJob] = applyMutations(
      jobs,
      buildRescheduleChange(jobs, plannedDate, jobs).mutations,
    );

    expect(movedJob.order).toBeGreaterThan(existingJob.order);
  });
});
