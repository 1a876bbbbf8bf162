import {
  buildJob,
  buildSite,
  buildUser,
  TEST_TODAY,
} from "../../../../../../test/support/builders";
import { NO_FILTERS, searchJobs } from "./planningSearch";

function buildEntry(streetKey: string, overrides: Parameters<typeof buildJob>[0]) {
  const job = buildJob({ crewId: "north", plannedDate: TEST_TODAY, ...overrides });
  return { job, site: buildSite({ address: `1 ${streetKey}` }), streetKey, sortKey: streetKey };
}

const unassigned = buildEntry("dock", { crewId: null, status: "unassigned" });
const overdue = buildEntry("dock", { plannedDate: "2026-03-10", contractId: "gas" });
const repair = buildEntry("kiln", { crewId: null, assigneeId: "ana", type: "repair" });
const entries = [unassigned, overdue, repair];
const context = {
  today: TEST_TODAY,
  users: new Map([["ana", buildUser({ id: "ana", crewIds: [] })]]),
};

it.each([
  [{ category: "unassigned" }, unassigned],
  [{ category: "overdue" }, overdue],
  [{ contractId: "gas" }, overdue],
  [{ assignedTo: "north" }, overdue],
  [{ assignedTo: "ana" }, repair],
  [{ type: "repair" }, repair],
  [{ query: "KILN" }, repair],
] as const)("filters by %j", (filters, expected) => {
  expect(searchJobs(entries, { ...NO_FILTERS, ...filters }, context).jobs).toEqual([expected.job]);
});

it("lists each street before its jobs", () => {
  expect(searchJobs(entries, NO_FILTERS, context).items).toEqual([
    { streetKey: "dock", entries: [unassigned, overdue] },
    unassigned,
    overdue,
    { streetKey: "kiln", entries: [repair] },
    repair,
  ]);
});
