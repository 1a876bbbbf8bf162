import { TEST_NOW, buildReading, buildReport, buildSite } from "../../../../test/support/builders";
import { getSiteAfterApproval, getSiteAfterReport, revertMeterState } from "./meterState";

const site = buildSite({ meterSerial: "46260789", lastReadings: [buildReading({ value: 5000 })] });
const report = buildReport();
const mismatchedReport = buildReport({
  scannedSerial: "99999999",
  reviewFlags: ["serial_mismatch"],
});
const replacementReport = buildReport({
  installedMeter: { serial: "77777777", readings: [buildReading({ value: 0 })] },
});

describe("a report", () => {
  it("updates the last readings", () => {
    expect(getSiteAfterReport(site, report).lastReadings).toEqual(report.readings);
  });

  it("keeps a register that was not read", () => {
    const lastReadings = [
      buildReading({ register: "F1", value: 10 }),
      buildReading({ register: "F2", value: 20 }),
    ];
    const readings = [buildReading({ register: "F2", value: 25 })];
    expect(
      getSiteAfterReport({ ...site, lastReadings }, buildReport({ readings })).lastReadings,
    ).toMatchObject([{ value: 10 }, { value: 25 }]);
  });

  it("of a replacement makes the next visit expect the installed meter", () => {
    expect(getSiteAfterReport(site, replacementReport)).toMatchObject({
      meterSerial: "77777777",
      lastReadings: [{ value: 0 }],
    });
  });

  it.each([
    ["its outcome is not done", site, buildReport({ outcome: "other" })],
    ["its serial is mismatched", site, mismatchedReport],
    [
      "the site holds newer values",
      { ...site, lastReadingAt: TEST_NOW },
      buildReport({ closedAt: "2026-03-10T10:00:00.000Z" }),
    ],
  ])("leaves the last readings when %s", (_description, currentSite, closedReport) => {
    expect(getSiteAfterReport(currentSite, closedReport).lastReadings).toEqual(site.lastReadings);
  });

  it("without a hint keeps the previous visit's hint", () => {
    const visitedSite = getSiteAfterReport(site, buildReport({ accessHint: "Behind the boiler" }));
    expect(getSiteAfterReport(visitedSite, report).lastVisit).toMatchObject({
      unapprovedReportId: report.id,
      accessHint: "Behind the boiler",
    });
  });
});

it("approval adopts the readings of a mismatched serial", () => {
  expect(getSiteAfterApproval(site, mismatchedReport).lastReadings).toEqual(
    mismatchedReport.readings,
  );
});

it("approval drops the state that was kept for a Reopen", () => {
  expect(getSiteAfterApproval(getSiteAfterReport(site, report), report).meterRollback).toBeNull();
});

describe("reverting a report", () => {
  it("restores the earlier serial and readings", () => {
    expect(
      revertMeterState(getSiteAfterReport(site, replacementReport), replacementReport.id),
    ).toMatchObject({ meterSerial: "46260789", lastReadings: site.lastReadings });
  });

  it("keeps the values of a later report", () => {
    const laterReport = buildReport({ readings: [buildReading({ value: 5100 })] });
    const currentSite = [report, laterReport].reduce(getSiteAfterReport, site);
    expect(revertMeterState(currentSite, report.id).lastReadings).toEqual(laterReport.readings);
  });

  it("restores the earlier readings after a later report that changed nothing", () => {
    const currentSite = [report, buildReport({ readings: [] })].reduce(getSiteAfterReport, site);
    expect(revertMeterState(currentSite, report.id).lastReadings).toEqual(site.lastReadings);
  });
});
