import { randomUUID } from "node:crypto";
import {
  TEST_NOW,
  buildDraftMedia,
  buildJob,
  buildReading,
  buildSite,
} from "../../../../test/support/builders";
import { createDraft, isDraftUntouched } from "./createDraft";
import type { ReportDraft } from "./reportDraft";

const meteredSite = buildSite({
  meterSerial: "46260789",
  lastReadings: [buildReading({ register: "F1", unit: "kWh" })],
});
const blankRow = { register: "F1", valueText: "", unit: "kWh" };

function createTestDraft(job = buildJob(), site = meteredSite) {
  return createDraft({ id: randomUUID(), job, site, startedAt: TEST_NOW });
}

describe("createDraft", () => {
  it("prefills register names and units, but no values", () => {
    expect(createTestDraft().readings).toEqual([blankRow]);
  });

  it("records the expected serial without entering it", () => {
    expect(createTestDraft()).toMatchObject({ expectedSerial: "46260789", scannedSerial: "" });
  });

  it("gives a site without readings one unnamed register", () => {
    expect(createTestDraft(buildJob(), buildSite()).readings).toEqual([
      { register: "", valueText: "", unit: "" },
    ]);
  });

  it("prefills the installed meter's registers for a replacement", () => {
    expect(createTestDraft(buildJob({ type: "replacement" })).installedReadings).toEqual([
      blankRow,
    ]);
  });
});

describe("isDraftUntouched", () => {
  it.each(["reading", "replacement"] as const)("is true for a new %s draft", (type) => {
    expect(isDraftUntouched(createTestDraft(buildJob({ type })))).toBe(true);
  });

  it.each<Partial<ReportDraft>>([
    { scannedSerial: "4" },
    { outcome: "other" },
    { notes: "Leak" },
    { accessHint: "Cellar" },
    { installedSerial: "9" },
    { readings: [{ ...blankRow, valueText: "1" }] },
    { readings: [{ ...blankRow, register: "F2" }] },
    { installedReadings: [{ ...blankRow, valueText: "0" }] },
  ])("is false after the change %j", (changes) => {
    expect(isDraftUntouched({ ...createTestDraft(), ...changes })).toBe(false);
  });

  it("is false after a photo was added", () => {
    expect(isDraftUntouched({ ...createTestDraft(), media: [buildDraftMedia()] })).toBe(false);
  });
});
