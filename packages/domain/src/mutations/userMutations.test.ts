import { buildMutationRunner, buildUser } from "../../../../test/support/builders";
import type { User } from "../records/user";

const admin = buildUser({ role: "admin" });

function editAdmin(payload: object, otherUsers: User[] = [], overrides = {}) {
  return buildMutationRunner(admin, { user: otherUsers }).push(
    { entity: "user", entityId: admin.id, payload },
    overrides,
  );
}

describe.each([{ active: false }, { role: "coordinator" }])("the change %j", (payload) => {
  it("is rejected for the last active admin", () => {
    expect(() => editAdmin(payload, [buildUser({ role: "admin", active: false })])).toThrow(
      expect.objectContaining({ code: "last_admin" }),
    );
  });

  it("is applied if another admin is active", () => {
    expect(editAdmin(payload, [buildUser({ role: "admin" })]).changes.user).toMatchObject([
      payload,
    ]);
  });
});

it("rejects another user's email", () => {
  expect(() =>
    editAdmin({ email: "Anna@example.com" }, [buildUser({ email: "anna@example.com" })]),
  ).toThrow(expect.objectContaining({ code: "duplicate_email" }));
});

it("rejects an email that another company uses", () => {
  expect(() =>
    editAdmin({ email: "anna@example.com" }, [], { isEmailUsedByOtherCompany: () => true }),
  ).toThrow(expect.objectContaining({ code: "duplicate_email" }));
});

it("does not create a user", () => {
  const { id, displayName, email, role } = buildUser();
  expect(() =>
    buildMutationRunner(admin).push({
      entity: "user",
      entityId: id,
      payload: { displayName, email, role },
    }),
  ).toThrow(expect.objectContaining({ code: "not_found" }));
});
