import type { ImportQuestion, ImportResult } from "@meterway/domain";
import { buildPreview, chooseColumns, chooseSheet, getConfirmedOptions } from "./importChoices";

const DATE_QUESTION: ImportQuestion = {
  option: "dateOrder",
  rowNumber: 2,
  value: "03/04/2027",
  choices: [],
};

function buildResult(overrides: Partial<ImportResult> = {}) {
  return {
    sheetName: null,
    mapping: { address: [0] },
    questions: [],
    ...overrides,
  } as ImportResult;
}

it("keeps only the job type when the sheet changes", () => {
  const options = chooseSheet(
    { defaultJobType: "repair", dateOrder: "day_first", mapping: { address: [4] } },
    "March",
  );

  expect(options).toEqual({ defaultJobType: "repair", sheetName: "March" });
});

it("drops the date order when the date column changes", () => {
  expect(
    chooseColumns({ dateOrder: "day_first" }, {}, "plannedDate", [3]).dateOrder,
  ).toBeUndefined();
});

it("keeps the date order when another column changes", () => {
  expect(chooseColumns({ dateOrder: "day_first" }, {}, "unit", [3]).dateOrder).toBe("day_first");
});

it("keeps an answered question in the preview", () => {
  const previous = buildPreview(null, {}, buildResult({ questions: [DATE_QUESTION] }));

  expect(buildPreview(previous, { dateOrder: "day_first" }, buildResult()).questions).toEqual([
    DATE_QUESTION,
  ]);
});

it("confirms the sheet and the mapping that the server proposed", () => {
  const preview = buildPreview(
    null,
    { dateOrder: "day_first" },
    buildResult({ sheetName: "March" }),
  );

  expect(getConfirmedOptions(preview)).toEqual({
    dateOrder: "day_first",
    sheetName: "March",
    mapping: { address: [0] },
  });
});
