import { buildJob } from "../../../../test/support/builders";
import { applyPayloads } from "../../../../test/support/planningBuilders";
import type { Mutation } from "../mutations/mutation";
import type { Job } from "../records/job";
import { buildMoveToIndexMutations, buildOrderMutations } from "./orderMutations";
import { comparePlannedOrder } from "./workday";

/** Jobs with the ids a, b, c and so on. */
function buildJobs(orders: number[]) {
  return orders.map((order, index) => buildJob({ id: "abcd"[index], order }));
}

function getSequence(jobs: Job[], mutations: Mutation[] = []) {
  return applyPayloads(jobs, mutations)
    .sort(comparePlannedOrder)
    .map(({ id }) => id)
    .join("");
}

describe("comparePlannedOrder", () => {
  it("sorts by order, then by id", () => {
    expect(getSequence(buildJobs([5, 5, 1]).reverse())).toBe("cab");
  });
});

describe("buildMoveToIndexMutations", () => {
  describe.each([[[10, 20, 30, 40]], [[1, 2, 3, 4]], [[0, 0, 0, 0]]])(
    "with orders %j",
    (orders) => {
      it.each([
        ["d", 0, "dabc"],
        ["d", 1, "adbc"],
        ["a", 2, "bcad"],
        ["a", 99, "bcda"],
      ])("moves job %s to index %i", (jobId, index, expected) => {
        const jobs = buildJobs(orders);
        expect(getSequence(jobs, buildMoveToIndexMutations(jobs, jobId, index))).toBe(expected);
      });
    },
  );

  it("changes only the moved job if there is a gap", () => {
    expect(buildMoveToIndexMutations(buildJobs([10, 20, 30, 40]), "d", 1)).toHaveLength(1);
  });

  it("does not move a closed job", () => {
    const jobs = [...buildJobs([10]), buildJob({ id: "z", order: 20, status: "completed" })];
    expect(buildMoveToIndexMutations(jobs, "z", 0)).toEqual([]);
  });
});

describe("buildOrderMutations", () => {
  it("does not change a job that keeps its index", () => {
    const mutations = buildOrderMutations(buildJobs([1, 2, 3]).reverse());
    expect(mutations.map(({ entityId }) => entityId)).toEqual(["c", "a"]);
  });

  it("returns nothing for the present sequence", () => {
    expect(buildOrderMutations(buildJobs([0, 0, 0]))).toEqual([]);
  });
});
