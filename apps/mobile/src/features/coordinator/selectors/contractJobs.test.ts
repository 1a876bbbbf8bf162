import { buildContract, buildJob } from "../../../../../../test/support/builders";
import { buildHistoryQuery } from "./contractJobs";

const SCOPE = { kind: "office", historyStart: "2027-01-04" } as const;

describe("buildHistoryQuery", () => {
  it("starts after the oldest job that is in scope by its date", () => {
    const jobs = [
      buildJob({ id: "a", plannedDate: "2027-01-05" }),
      buildJob({ id: "b", plannedDate: "2027-01-04" }),
      buildJob({ id: "c", plannedDate: "2027-01-04" }),
      buildJob({ id: "d", plannedDate: "2026-12-01" }),
    ];

    expect(buildHistoryQuery(buildContract(), jobs, null, SCOPE)?.after).toBe("b");
  });

  it.each([
    ["open", null, { status: "approved" }],
    ["open", "failed", null],
    ["closed", null, {}],
    ["closed", "failed", { status: "failed" }],
  ] as const)(
    "for contract status %s and job status %s returns %j",
    (status, jobStatus, expected) => {
      expect(buildHistoryQuery(buildContract({ status }), [], jobStatus, SCOPE)).toEqual(expected);
    },
  );
});
