import fc from "fast-check";
import {
  TEST_NOW,
  buildDraft,
  buildDraftReading,
  buildReading,
  buildReport,
  buildSite,
} from "../../../../test/support/builders";
import { assessReport } from "../rules/reviewFlags";
import { compareDraftReadings, listReadingsToConfirm } from "./draftComparisons";
import { buildReportContent } from "./draftContent";

function buildTwoRegisterDraft(firstText: string, secondText: string) {
  return buildDraft({
    previousReadings: [
      buildReading({ register: "F1", value: 5000 }),
      buildReading({ register: "F2", value: 800 }),
    ],
    readings: [
      buildDraftReading({ register: "F1", valueText: firstText }),
      buildDraftReading({ register: "F2", valueText: secondText }),
    ],
  });
}

it.each(["", "5,,0"])("gives the consumption per row, and none for %j", (valueText) => {
  expect(compareDraftReadings(buildTwoRegisterDraft(valueText, "812,5"))).toMatchObject([
    null,
    { consumption: 12.5, flag: null },
  ]);
});

it("lists only flagged rows for confirmation", () => {
  expect(listReadingsToConfirm(buildTwoRegisterDraft("5042", "700"))).toMatchObject([
    { readingIndex: 1, flag: "lower_reading" },
  ]);
});

it("asks for confirmation exactly when assessReport sets a reading flag", () => {
  const register = fc.constantFrom("", "F1", " f1", "F2");
  const unit = fc.constant("kWh");
  const draftFields = fc.record({
    outcome: fc.constantFrom("done", "other", "not_accessible"),
    previousReadings: fc.array(fc.record({ register, unit, value: fc.nat(6000) }), {
      maxLength: 3,
    }),
    readings: fc.array(
      fc.record({ register, unit, valueText: fc.constantFrom("", "0", "3000,5", "50420") }),
      { maxLength: 3 },
    ),
  });
  fc.assert(
    fc.property(draftFields, (fields) => {
      const draft = buildDraft(fields);
      const report = buildReport({
        ...buildReportContent(draft, "reading"),
        previousReadings: draft.previousReadings,
      });
      const flags = listReadingsToConfirm(draft).map(({ flag }) => flag);
      expect(new Set(flags)).toEqual(
        new Set(assessReport(report, buildSite(), TEST_NOW).reviewFlags),
      );
    }),
    { numRuns: 500 },
  );
});
