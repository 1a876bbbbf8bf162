import {
  buildDraft,
  buildDraftMedia,
  buildDraftReading,
  buildReading,
} from "../../../../test/support/builders";
import { buildReportContent } from "./draftContent";

it("parses filled rows and drops blank ones", () => {
  const readings = [
    buildDraftReading({ valueText: " " }),
    buildDraftReading({ valueText: "1234,5" }),
  ];
  expect(buildReportContent(buildDraft({ readings }), "reading").readings).toEqual([
    buildReading({ value: 1234.5 }),
  ]);
});

it.each(["not_accessible", "meter_missing"] as const)(
  "drops the serial and readings for %s",
  (outcome) => {
    expect(buildReportContent(buildDraft({ outcome }), "reading")).toMatchObject({
      scannedSerial: "",
      readings: [],
    });
  },
);

it.each([
  ["not_accessible", "dog"],
  ["done", null],
] as const)("for %s, sets noAccessReason to %s", (outcome, expected) => {
  expect(
    buildReportContent(buildDraft({ outcome, noAccessReason: "dog" }), "reading").noAccessReason,
  ).toBe(expected);
});

it.each([
  ["replacement", "done", { serial: "", readings: [] }],
  ["replacement", "other", null],
  ["reading", "done", null],
] as const)("for a %s with outcome %s, sets installedMeter to %j", (jobType, outcome, expected) => {
  expect(buildReportContent(buildDraft({ outcome }), jobType).installedMeter).toEqual(expected);
});

it("separates photos from attachments", () => {
  const photo = buildDraftMedia();
  const file = buildDraftMedia({ kind: "file" });
  expect(buildReportContent(buildDraft({ media: [file, photo] }), "reading")).toMatchObject({
    photoIds: [photo.id],
    attachmentIds: [file.id],
  });
});
