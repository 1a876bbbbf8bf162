import { buildDraft, buildDraftReading } from "../../../../test/support/builders";
import { validateDraft } from "./validateDraft";

function buildRows(...valueTexts: string[]) {
  return valueTexts.map((valueText) => buildDraftReading({ valueText }));
}

it("accepts a serial and a reading", () => {
  expect(validateDraft(buildDraft(), "reading")).toEqual([]);
});

it("requires a reading when every row is blank", () => {
  expect(validateDraft(buildDraft({ readings: buildRows("") }), "reading")).toEqual([
    { code: "reading_required", field: "readings" },
  ]);
});

it.each([
  ["reading_invalid", ["", "", "1,,5"]],
  ["reading_out_of_range", ["", "", "-1"]],
  ["duplicate_register", ["1", "", "2"]],
])("reports %s at the draft's row index", (code, valueTexts) => {
  expect(validateDraft(buildDraft({ readings: buildRows(...valueTexts) }), "reading")).toEqual([
    { code, field: "readings", readingIndex: 2 },
  ]);
});

it("validates the installed meter of a replacement", () => {
  expect(
    validateDraft(buildDraft({ installedReadings: buildRows("", "x") }), "replacement"),
  ).toEqual([
    { code: "serial_required", field: "installedSerial" },
    { code: "reading_invalid", field: "installedReadings", readingIndex: 1 },
  ]);
});

it("requires a note for a mismatched serial", () => {
  expect(validateDraft(buildDraft({ expectedSerial: "99999999" }), "reading")).toEqual([
    { code: "note_required", field: "notes" },
  ]);
});

it("ignores fields that the outcome hides", () => {
  const draft = buildDraft({
    outcome: "not_accessible",
    expectedSerial: "99999999",
    readings: buildRows("x"),
  });
  expect(validateDraft(draft, "reading")).toEqual([]);
});
