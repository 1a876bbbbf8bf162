import { randomUUID } from "node:crypto";
import {
  TEST_NOW,
  buildJob,
  buildMutationRunner,
  buildSite,
  buildUser,
} from "../../../../test/support/builders";
import type { User } from "../records/user";

const user = buildUser();
const site = buildSite();
const job = buildJob({ siteId: site.id });
const jobKey = { entity: "job", entityId: job.id };
const siteKey = { entity: "site", entityId: site.id };

const TECHNICIAN_MUTATIONS = Object.entries({
  "start a job": { ...jobKey, payload: { status: "in_progress", visitNumber: 1 } },
  "close a report": {
    entity: "report",
    entityId: randomUUID(),
    payload: { jobId: job.id, outcome: "other", closedAt: TEST_NOW },
  },
  "locate a meter": { ...siteKey, payload: { lat: 45, lng: 11, precision: "exact" } },
  "correct a serial": { ...siteKey, payload: { meterSerial: "601399" } },
});
const OFFICE_MUTATIONS = Object.entries({
  "move a job": { ...jobKey, payload: { plannedDate: "2026-04-01" } },
  "edit a job while starting it": { ...jobKey, payload: { status: "in_progress", order: 5 } },
  "delete a job": { ...jobKey, op: "delete" },
  "edit an address": { ...siteKey, payload: { address: "Via Po 1" } },
  "edit a last reading": { ...siteKey, payload: { lastReading: 1 } },
  "set an approximate pin": { ...siteKey, payload: { lat: 45, lng: 11, precision: "approximate" } },
  "create a crew": { entity: "crew", entityId: randomUUID(), payload: { name: "South" } },
  "create a contract": {
    entity: "contract",
    entityId: randomUUID(),
    payload: { clientName: "Aqua", code: "A" },
  },
});
const userEdit = { entity: "user", entityId: user.id, payload: { role: "admin" } };
const forbiddenError = expect.objectContaining({ code: "forbidden" });

function pushAs(actor: Partial<User>, mutation: object, overrides = {}) {
  return buildMutationRunner(buildUser(actor), { job: [job], site: [site], user: [user] }).push(
    mutation,
    overrides,
  );
}

describe("a technician", () => {
  it.each(TECHNICIAN_MUTATIONS)("may %s", (_action, mutation) => {
    expect(pushAs({ role: "technician" }, mutation).changes).toHaveProperty([mutation.entity, 0]);
  });

  it.each(TECHNICIAN_MUTATIONS)("who is disabled may still %s", (_action, mutation) => {
    expect(pushAs({ active: false }, mutation).changes).toHaveProperty([mutation.entity, 0]);
  });

  it.each(TECHNICIAN_MUTATIONS)("who was never assigned may not %s", (_action, mutation) => {
    expect(() =>
      pushAs({ role: "technician" }, mutation, { wasAssignedToActor: () => false }),
    ).toThrow(forbiddenError);
  });

  it.each(OFFICE_MUTATIONS)("may not %s", (_action, mutation) => {
    expect(() => pushAs({ role: "technician" }, mutation)).toThrow(forbiddenError);
  });

  it.each(["approved", "reopened", "completed"])("may not set status %s", (status) => {
    expect(() => pushAs({ role: "technician" }, { ...jobKey, payload: { status } })).toThrow(
      forbiddenError,
    );
  });
});

describe.each(["coordinator", "admin"] as const)("role %s", (role) => {
  it.each(OFFICE_MUTATIONS)("may %s", (_action, mutation) => {
    expect(pushAs({ role }, mutation).changes).toHaveProperty([mutation.entity, 0]);
  });

  it("has a mutation logged but not applied once disabled", () => {
    expect(pushAs({ role, active: false }, { ...jobKey, payload: { order: 5 } })).toEqual({
      changes: {},
      conflicts: [expect.objectContaining({ kind: "account_disabled" })],
    });
  });
});

it.each(["technician", "coordinator"] as const)("a %s may not edit a user", (role) => {
  expect(() => pushAs({ role }, userEdit)).toThrow(forbiddenError);
});
