import { buildJob, TEST_TODAY } from "../../../../test/support/builders";
import { isJobOverdue } from "./workday";

it.each([
  ["planned", {}, true],
  ["started", { status: "in_progress" }, true],
  ["failed", { status: "failed" }, false],
  ["unassigned", { status: "unassigned", crewId: null }, false],
  ["moved to today", { plannedDate: TEST_TODAY }, false],
] as const)(
  "decides whether yesterday's job is overdue when it is %s",
  (_name, fields, expected) => {
    const job = buildJob({
      status: "planned",
      crewId: "north",
      plannedDate: "2026-03-10",
      ...fields,
    });

    expect(isJobOverdue(job, TEST_TODAY)).toBe(expected);
  },
);
