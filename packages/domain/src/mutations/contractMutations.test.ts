import { randomUUID } from "node:crypto";
import {
  TEST_TODAY,
  buildContract,
  buildMutationRunner,
  buildUser,
} from "../../../../test/support/builders";

const contract = buildContract({ startDate: "2026-01-01" });

function pushContract(fields: object) {
  const { push } = buildMutationRunner(buildUser({ role: "coordinator" }), {
    contract: [contract],
  });
  return push({ entity: "contract", entityId: contract.id, ...fields });
}

it("creates an open contract that starts today", () => {
  expect(
    pushContract({ entityId: randomUUID(), payload: { clientName: "Aqua", code: "A" } }).changes
      .contract,
  ).toMatchObject([{ status: "open", startDate: TEST_TODAY, endDate: null }]);
});

it("closes a contract", () => {
  expect(pushContract({ payload: { status: "closed" } }).changes.contract).toMatchObject([
    { status: "closed", version: 2 },
  ]);
});

it("keeps a code that another user changed first", () => {
  expect(pushContract({ payload: { code: "B" }, previousValues: { code: "A" } })).toMatchObject({
    changes: { contract: [] },
    conflicts: [{ field: "code" }],
  });
});

it("rejects an endDate before the startDate", () => {
  expect(() => pushContract({ payload: { endDate: "2025-12-31" } })).toThrow(
    expect.objectContaining({ code: "invalid_date_range" }),
  );
});

it("rejects an edit of an unknown contract", () => {
  expect(() => pushContract({ entityId: randomUUID(), payload: { status: "closed" } })).toThrow(
    expect.objectContaining({ code: "not_found" }),
  );
});
