import { JOB_STATUSES } from "../records/job";
import {
  canApproveJob,
  canDeleteJob,
  canReopenJob,
  canStartJob,
  isJobCompleted,
  isMoreAdvanced,
} from "./statusFlow";

it.each([
  ["started", ["planned", "reopened"], canStartJob],
  ["approved", ["completed"], canApproveJob],
  ["reopened", ["completed", "failed"], canReopenJob],
  ["deleted", ["unassigned", "planned"], canDeleteJob],
  ["counted as completed", ["completed", "approved"], isJobCompleted],
])("a job can be %s only in %j", (_action, expected, isPermitted) => {
  expect(JOB_STATUSES.filter(isPermitted)).toEqual(expected);
});

it.each([
  ["planned", "unassigned", true],
  ["reopened", "planned", false],
  ["planned", "reopened", false],
  ["in_progress", "reopened", true],
  ["failed", "in_progress", true],
  ["completed", "failed", true],
  ["approved", "completed", true],
  ["completed", "completed", false],
] as const)("in one visit, isMoreAdvanced(%s, %s) is %s", (candidate, current, expected) => {
  expect(
    isMoreAdvanced({ status: candidate, visitNumber: 1 }, { status: current, visitNumber: 1 }),
  ).toBe(expected);
});

it("compares visitNumber before status", () => {
  expect(
    isMoreAdvanced({ status: "completed", visitNumber: 1 }, { status: "reopened", visitNumber: 2 }),
  ).toBe(false);
});
