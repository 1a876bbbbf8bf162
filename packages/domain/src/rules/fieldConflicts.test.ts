import { buildEdit, mergeFields } from "./fieldConflicts";

const record = { order: 1, instructions: "Ring", crewId: "north", assigneeId: "anna" };

it("builds an edit of only the changed fields, with their previous values", () => {
  expect(buildEdit(record, { order: 2, instructions: "Ring" })).toEqual({
    payload: { order: 2 },
    previousValues: { order: 1 },
  });
});

it("keeps the server's value only for the field that it has changed", () => {
  expect(
    mergeFields(record, { order: 2, instructions: "Knock" }, { order: 1, instructions: "" }),
  ).toEqual({
    acceptedFields: { order: 2 },
    fieldConflicts: [{ field: "instructions", keptValue: "Ring", discardedValue: "Knock" }],
  });
});

it("finds no conflict when both users made the same change", () => {
  expect(mergeFields(record, { order: 1 }, { order: 0 }).fieldConflicts).toEqual([]);
});

it("never combines one user's crew with another's assignee", () => {
  const edit = buildEdit(record, { assigneeId: "luca" });
  expect(
    mergeFields({ ...record, crewId: "south" }, edit.payload, edit.previousValues).acceptedFields,
  ).toEqual({});
});
