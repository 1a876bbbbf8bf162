import { randomUUID } from "node:crypto";
import { buildCrew, buildMutationRunner, buildUser } from "../../../../test/support/builders";

const crewId = randomUUID();
const member = buildUser({ crewIds: [crewId] });
const otherUser = buildUser();
const crew = buildCrew({ id: crewId, memberIds: [member.id] });

function pushCrew(fields: object) {
  const { push } = buildMutationRunner(buildUser({ role: "admin" }), {
    crew: [crew],
    user: [member, otherUser],
  });
  return push({ entity: "crew", entityId: crewId, ...fields });
}

it("adds a new crew to its members' crewIds", () => {
  const entityId = randomUUID();
  expect(
    pushCrew({ entityId, payload: { name: "South", memberIds: [otherUser.id] } }).changes.user,
  ).toMatchObject([{ crewIds: [entityId] }]);
});

it("updates the crewIds of users who leave and join", () => {
  expect(pushCrew({ payload: { memberIds: [otherUser.id] } }).changes.user).toMatchObject([
    { id: member.id, crewIds: [] },
    { id: otherUser.id, crewIds: [crewId] },
  ]);
});

it("changes no user when the crew is renamed", () => {
  expect(pushCrew({ payload: { name: "East" } }).changes).toMatchObject({
    crew: [{ name: "East" }],
    user: [],
  });
});

it("keeps a membership that another user changed first", () => {
  expect(
    pushCrew({ payload: { memberIds: [otherUser.id] }, previousValues: { memberIds: [] } }),
  ).toMatchObject({ changes: { crew: [] }, conflicts: [{ field: "memberIds" }] });
});

it("rejects an unknown member", () => {
  expect(() => pushCrew({ payload: { memberIds: [randomUUID()] } })).toThrow(
    expect.objectContaining({ code: "invalid_reference" }),
  );
});

it("rejects deletion", () => {
  expect(() => pushCrew({ op: "delete" })).toThrow(
    expect.objectContaining({ code: "invalid_request" }),
  );
});
