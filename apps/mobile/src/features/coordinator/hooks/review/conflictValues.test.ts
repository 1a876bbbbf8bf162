import { randomUUID } from "node:crypto";
import {
  TEST_TIME_ZONE,
  buildConflict,
  buildContract,
  buildCrew,
  buildReading,
  buildUser,
} from "../../../../../../../test/support/builders";
import { createDateFormatters } from "../../../../shared/format/dateFormatters";
import { createNumberFormatters } from "../../../../shared/format/numberFormatters";
import { createI18n } from "../../../../shared/i18n";
import { formatConflictValues } from "./conflictValues";

const user = buildUser({ displayName: "Ana Ruiz" });
const crew = buildCrew({ name: "North" });
const contract = buildContract({ code: "RW-Q1" });
const i18n = createI18n("en");
const context = {
  t: i18n.getFixedT("en", ["review", "common"]),
  formatters: {
    ...createDateFormatters("en", TEST_TIME_ZONE, i18n.t),
    ...createNumberFormatters("en"),
  },
  users: new Map([[user.id, user]]),
  crews: new Map([[crew.id, crew]]),
  contracts: new Map([[contract.id, contract]]),
};

it.each([
  ["assignment", "North", { crewId: crew.id, assigneeId: null }],
  ["assignment", "Ana Ruiz", { assigneeId: user.id }],
  ["assignment", "Unassigned", { crewId: null, assigneeId: null }],
  ["assignment", "Unknown", { crewId: randomUUID() }],
  ["plannedDate", "11 Mar 2026", "2026-03-11"],
  ["endDate", "None", null],
  ["status", "In progress", "in_progress"],
  ["status", "Closed", "closed"],
  ["type", "Replacement", "replacement"],
  ["type", "Unknown", 7],
  ["contractId", "RW-Q1", contract.id],
  ["instructions", "Ring twice", "Ring twice"],
  ["instructions", "None", ""],
  ["position", "Exact · 45.43840, 10.99160", { lat: 45.4384, lng: 10.9916, precision: "exact" }],
  ["lastReadings", "T1 5000 m³", [buildReading({ register: "T1" })]],
  ["memberIds", "Ana Ruiz", [user.id]],
  ["role", "Admin", "admin"],
  ["active", "Disabled", false],
])("formats a value of %s as %s", (field, expectedText, keptValue) => {
  const conflict = buildConflict({ kind: "field_changed", field, keptValue });
  expect(formatConflictValues(conflict, context).keptText).toBe(expectedText);
});

it("names a conflict of order without its sort keys", () => {
  const conflict = buildConflict({ field: "order", keptValue: 1024, discardedValue: 512 });
  expect(formatConflictValues(conflict, context)).toEqual({
    fieldLabel: "Order of stops",
    keptText: null,
    discardedText: null,
  });
});

it("lists each field of a disabled account's change once", () => {
  const discardedValue = { crewId: crew.id, assigneeId: null, status: "reopened", visitNumber: 1 };
  const conflict = buildConflict({ kind: "account_disabled", discardedValue });
  expect(formatConflictValues(conflict, context).discardedText).toBe(
    "Crew or technician: North\nStatus: Reopened",
  );
});

it("has no discarded value for a conflict that kept everything", () => {
  const conflict = buildConflict({ kind: "duplicate_report" });
  expect(formatConflictValues(conflict, context).discardedText).toBeNull();
});
