import { buildReport } from "../../../../test/support/builders";
import { listReportFlags } from "./reportFlags";

const report = buildReport({ reviewFlags: ["no_position"], photoIds: ["first", "second"] });

it("adds photos_missing while one photo has not been received", () => {
  expect(listReportFlags(report, new Set(["first"]))).toEqual(["no_position", "photos_missing"]);
});

it("returns the stored flags once every photo has been received", () => {
  expect(listReportFlags(report, new Set(["first", "second"]))).toEqual(["no_position"]);
});

it("does not flag a report that lists no photo", () => {
  expect(listReportFlags(buildReport(), new Set())).toEqual([]);
});
