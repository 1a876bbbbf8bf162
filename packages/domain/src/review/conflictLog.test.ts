import { buildConflict } from "../../../../test/support/builders";
import { omitRedundantConflicts } from "./conflictLog";

const visit = { entityId: "job", userId: "technician" };

it.each([
  ["job_restored", "job_deleted"],
  ["duplicate_report", "status_outdated"],
  ["job_reassigned", "job_reassigned"],
] as const)("keeps a report's %s and omits its Start's %s", (reportKind, startKind) => {
  const reportConflict = buildConflict({ ...visit, kind: reportKind });
  const startConflict = buildConflict({ ...visit, kind: startKind });

  expect(omitRedundantConflicts([reportConflict, startConflict])).toEqual([reportConflict]);
});

it("keeps another user's conflict on the same job", () => {
  const conflicts = [
    buildConflict({ ...visit, kind: "job_restored" }),
    buildConflict({ ...visit, kind: "job_deleted", userId: "coordinator" }),
  ];

  expect(omitRedundantConflicts(conflicts)).toEqual(conflicts);
});
