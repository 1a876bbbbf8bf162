import { computeContractPace } from "./pace";

/** Ten working days, from a Monday to the next week's Friday, at ten jobs a day. */
function computePace({
  today = "2027-01-11",
  startDate = "2027-01-04",
  endDate = "2027-01-15" as string | null,
  totalCount = 100,
  completedCount = 0,
  failedCount = 0,
}) {
  return computeContractPace(
    { startDate, endDate },
    { totalCount, completedCount, failedCount },
    today,
  );
}

describe("computeContractPace", () => {
  it.each([
    ["not_started", "without jobs", { totalCount: 0 }],
    ["not_started", "before the start date", { today: "2026-12-20" }],
    ["not_started", "on the first morning", { today: "2027-01-04" }],
    ["on_track", "at half the jobs after half the days", { completedCount: 50 }],
    ["on_track", "less than a day short", { completedCount: 41 }],
    ["behind", "a whole day short", { completedCount: 40 }],
    ["on_track", "on the end date", { today: "2027-01-15", completedCount: 90 }],
    ["overdue", "after the end date", { today: "2027-01-16", completedCount: 99 }],
    ["complete", "after the end date", { today: "2027-01-16", completedCount: 100 }],
    ["no_end_date", "without an end date", { endDate: null }],
  ])("is %s %s", (expectedStatus, _description, values) => {
    expect(computePace(values).status).toBe(expectedStatus);
  });

  it("does not count the weekend as days behind", () => {
    expect(computePace({ completedCount: 10 }).behindDayCount).toBe(4);
  });

  it("counts failed jobs as remaining", () => {
    expect(computePace({ completedCount: 90, failedCount: 10 }).remainingJobCount).toBe(10);
  });

  it("rounds the required daily jobs up", () => {
    expect(computePace({ completedCount: 49 }).requiredDailyJobCount).toBe(11);
  });

  it("spreads the jobs of a future contract over its own period", () => {
    expect(computePace({ today: "2026-12-01" }).requiredDailyJobCount).toBe(10);
  });

  it("requires all jobs in one day when only a weekend remains", () => {
    const pace = computePace({
      today: "2027-01-09",
      startDate: "2027-01-09",
      endDate: "2027-01-10",
    });

    expect(pace.requiredDailyJobCount).toBe(100);
  });
});
