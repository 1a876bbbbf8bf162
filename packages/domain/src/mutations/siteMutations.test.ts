import { randomUUID } from "node:crypto";
import {
  buildMutationRunner,
  buildReading,
  buildSite,
  buildUser,
} from "../../../../test/support/builders";
import type { Site } from "../records/site";

const coordinator = buildUser({ role: "coordinator" });
const exactPosition = { lat: 45.1, lng: 11.1, precision: "exact" } as const;
const outdatedPin = { lat: 44, lng: 10, precision: "approximate" };

function editSite(fields: Partial<Site>, payload: object, previousValues?: object) {
  const site = buildSite(fields);
  return buildMutationRunner(coordinator, { site: [site] }).push({
    entity: "site",
    entityId: site.id,
    payload,
    previousValues,
  });
}

it("creates a site with an approximate pin", () => {
  const payload = { address: "Via Po 1", lat: 45, lng: 11, lastReading: 5000 };
  const { changes } = buildMutationRunner(coordinator).push({
    entity: "site",
    entityId: randomUUID(),
    payload,
  });
  expect(changes.site).toMatchObject([
    { ...payload, precision: "approximate", lastReadings: [{ value: 5000 }] },
  ]);
});

it("lets an exact position replace an approximate pin that its author has not seen", () => {
  expect(editSite({}, exactPosition, outdatedPin)).toMatchObject({
    changes: { site: [exactPosition] },
    conflicts: [],
  });
});

it("keeps an exact position against a pin whose author has not seen it", () => {
  expect(editSite(exactPosition, { lat: 46, lng: 12 }, outdatedPin)).toMatchObject({
    changes: { site: [] },
    conflicts: [{ field: "position" }],
  });
});

it("resets a site to approximate and keeps its coordinates", () => {
  expect(editSite(exactPosition, { precision: "approximate" }).changes.site).toMatchObject([
    { ...exactPosition, precision: "approximate" },
  ]);
});

it("changes only the first register for lastReading", () => {
  const lastReadings = [
    buildReading({ register: "F1", value: 1 }),
    buildReading({ register: "F2", value: 2 }),
  ];
  expect(
    editSite({ lastReadings }, { lastReading: 9 }, { lastReading: 1 }).changes.site,
  ).toMatchObject([{ lastReadings: [{ value: 9 }, { value: 2 }] }]);
});

it("keeps a lastReading that changed after the edit's author saw it", () => {
  const lastReadings = [buildReading({ value: 5042 })];
  expect(editSite({ lastReadings }, { lastReading: 4900 }, { lastReading: 5000 })).toMatchObject({
    changes: { site: [] },
    conflicts: [{ kind: "field_changed" }],
  });
});

it.each([
  { lat: 45 },
  { lat: 45, lng: null },
  { lat: null, lng: null, precision: "exact" },
  { lastReadings: [buildReading(), buildReading()] },
])("rejects %j", (payload) => {
  expect(() => editSite({}, payload)).toThrow(expect.objectContaining({ code: "invalid_request" }));
});
