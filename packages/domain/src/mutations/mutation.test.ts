import { randomUUID } from "node:crypto";
import { TEST_NOW } from "../../../../test/support/builders";
import { parseMutation } from "./mutation";

const entityId = randomUUID();
const report = { jobId: randomUUID(), outcome: "other", closedAt: TEST_NOW };

function parsePayload(entity: string, payload: unknown) {
  return parseMutation({ entity, entityId, op: "upsert", payload }).payload;
}

function createIds(length: number) {
  return Array.from({ length }, () => randomUUID());
}

it.each<[string, string, unknown]>([
  ["an unknown entity", "company", {}],
  ["an unknown field", "job", { priority: 1 }],
  ["a field named like an Object method", "job", { toString: 1 }],
  ["a payload that is not an object", "job", "text"],
  ["a day that does not exist", "job", { plannedDate: "2026-02-30" }],
  ["a fractional order", "job", { order: 1.5 }],
  ["a NUL character", "job", { instructions: "a\0b" }],
  ["an unpaired surrogate", "job", { instructions: "\ud83d" }],
  ["a latitude above 90", "site", { lat: 91, lng: 0 }],
  ["a blank address", "site", { address: " " }],
  ["a malformed email", "user", { email: "anna" }],
  ["11 photos", "report", { ...report, photoIds: createIds(11) }],
  ["6 attachments", "report", { ...report, attachmentIds: createIds(6) }],
])("rejects %s", (_description, entity, payload) => {
  expect(() => parsePayload(entity, payload)).toThrow(
    expect.objectContaining({ code: "invalid_request" }),
  );
});

it.each([
  [
    "drops fields that the server sets",
    "job",
    { order: 1, version: 9, companyId: entityId },
    { order: 1 },
  ],
  ["normalizes an email", "user", { email: " Anna@Example.com " }, { email: "anna@example.com" }],
  [
    "turns blank optional text into null",
    "job",
    { clientReference: " " },
    { clientReference: null },
  ],
  ["keeps accents and emoji", "job", { instructions: "Hélène 🐕" }, { instructions: "Hélène 🐕" }],
  [
    "removes duplicate members",
    "crew",
    { memberIds: [entityId, entityId.toUpperCase()] },
    { memberIds: [entityId] },
  ],
])("%s", (_description, entity, payload, expected) => {
  expect(parsePayload(entity, payload)).toEqual(expected);
});
