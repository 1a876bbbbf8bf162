import { TEST_NOW, buildCrew, buildJob, buildUser } from "../../../../test/support/builders";
import { getSyncScope, isJobInScope } from "./scope";

const WEDNESDAY = "2026-03-11";

describe("a technician's scope", () => {
  const crew = buildCrew();
  const technician = buildUser({ crewIds: [crew.id] });
  const scope = getSyncScope(technician, WEDNESDAY);

  it.each([
    ["2026-03-09", false],
    ["2026-03-10", true],
    ["2026-03-12", true],
    ["2026-03-13", false],
  ])("holds their job of %s: %s", (plannedDate, expected) => {
    expect(isJobInScope(buildJob({ assigneeId: technician.id, plannedDate }), "open", scope)).toBe(
      expected,
    );
  });

  it("holds their crew's job", () => {
    expect(isJobInScope(buildJob({ crewId: crew.id }), "open", scope)).toBe(true);
  });

  it.each([
    ["another crew's", { crewId: buildCrew().id }],
    ["another technician's", { assigneeId: buildUser().id }],
    ["an unassigned", {}],
    ["a deleted", { crewId: crew.id, deletedAt: TEST_NOW }],
  ])("excludes %s job", (_description, fields) => {
    expect(isJobInScope(buildJob(fields), "open", scope)).toBe(false);
  });
});

describe.each(["coordinator", "admin"] as const)("the scope of role %s", (role) => {
  it.each([
    ["completed", "2025-01-01", "open", true],
    ["completed", "2025-01-01", "closed", false],
    ["approved", "2026-03-01", "open", false],
    ["approved", "2026-03-02", "closed", true],
  ] as const)(
    "holds the %s job of %s whose contract is %s: %s",
    (status, plannedDate, contractStatus, expected) => {
      const scope = getSyncScope(buildUser({ role }), WEDNESDAY);
      expect(isJobInScope(buildJob({ status, plannedDate }), contractStatus, scope)).toBe(expected);
    },
  );
});
