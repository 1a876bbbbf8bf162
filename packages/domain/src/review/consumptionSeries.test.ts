import { buildJob, buildReading, buildReport } from "../../../../test/support/builders";
import { buildConsumptionSeries } from "./consumptionSeries";

function buildReadings(value: number, fields = {}) {
  return [buildReading({ value, ...fields })];
}

/** A job with its current report, closed in `month` of 2026. */
function buildVisit(month: number, value: number, { status = "completed", ...fields } = {}) {
  const closedAt = new Date(Date.UTC(2026, month - 1)).toISOString();
  const report = buildReport({ closedAt, readings: buildReadings(value), ...fields });
  const reportId = status === "reopened" ? null : report.id;
  return { report, job: buildJob({ id: report.jobId, status, reportId }) };
}

function buildSeries(...visits) {
  return buildConsumptionSeries(
    visits.map(({ job }) => job),
    visits.map(({ report }) => report),
  );
}

function listConsumptions(...visits) {
  return buildSeries(...visits).map(({ periods }) => periods.map(({ consumption }) => consumption));
}

const newMeterSerials = { scannedSerial: "NEW1", expectedSerial: "NEW1" };
const mismatch = { scannedSerial: "OTHER", reviewFlags: ["serial_mismatch"] };

it("orders the periods by closing time", () => {
  expect(listConsumptions(buildVisit(7, 190), buildVisit(1, 100), buildVisit(4, 140))).toEqual([
    [40, 50],
  ]);
});

it("starts from the reading that the first report was compared with", () => {
  expect(listConsumptions(buildVisit(1, 100.3, { previousReadings: buildReadings(90.1) }))).toEqual(
    [[10.2]],
  );
});

it("has no series for a single reading", () => {
  expect(buildSeries(buildVisit(1, 100))).toEqual([]);
});

it("continues from the installed meter's first reading after a replacement", () => {
  const installedMeter = { serial: "NEW1", readings: buildReadings(2) };
  const [series] = buildSeries(
    buildVisit(1, 5000),
    buildVisit(4, 5040, { installedMeter }),
    buildVisit(7, 47, newMeterSerials),
  );
  expect(series.periods).toMatchObject([
    { consumption: 40, endsWithReplacement: true },
    { consumption: 45, endsWithReplacement: false },
  ]);
});

it("restarts from the site's reading when the meter changed without a replacement job", () => {
  const laterVisit = buildVisit(4, 30, { ...newMeterSerials, previousReadings: buildReadings(5) });
  expect(listConsumptions(buildVisit(1, 5000), laterVisit)).toEqual([[25]]);
});

it("ignores a reopened visit, even if the next report was compared with it", () => {
  const reopenedVisit = buildVisit(4, 1400, { status: "reopened" });
  const laterVisit = buildVisit(5, 145, { previousReadings: buildReadings(1400) });
  expect(listConsumptions(buildVisit(1, 100), reopenedVisit, laterVisit)).toEqual([[45]]);
});

it("ignores a failed visit", () => {
  expect(listConsumptions(buildVisit(1, 100), buildVisit(4, 0, { status: "failed" }))).toEqual([]);
});

it("ignores a serial mismatch that is not approved", () => {
  expect(listConsumptions(buildVisit(1, 100), buildVisit(4, 140, mismatch))).toEqual([]);
});

it("counts an approved serial mismatch", () => {
  const approvedVisit = buildVisit(4, 140, { ...mismatch, status: "approved" });
  expect(listConsumptions(buildVisit(1, 100), approvedVisit)).toEqual([[40]]);
});

it("continues a register across a visit that did not read it", () => {
  const buildRegisterVisit = (month: number, values: object) =>
    buildVisit(month, 0, {
      readings: Object.entries(values).map(([register, value]) =>
        buildReading({ register, value }),
      ),
    });
  expect(
    listConsumptions(
      buildRegisterVisit(1, { T1: 100, T2: 500 }),
      buildRegisterVisit(4, { t2: 520 }),
      buildRegisterVisit(7, { T1: 170, T2: 550 }),
    ),
  ).toEqual([[20, 30], [70]]);
});

it("keeps one series when a single register's name and unit are spelled differently", () => {
  const readings = buildReadings(190, { register: "Total", unit: "M3" });
  expect(
    listConsumptions(buildVisit(1, 100), buildVisit(4, 140), buildVisit(7, 0, { readings })),
  ).toEqual([[40, 50]]);
});
