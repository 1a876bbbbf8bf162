import type { Job } from "../records/job";
import type { Reading } from "../records/reading";
import type { Report } from "../records/report";
import { compareReading, findPreviousReading, normalizeRegisterName } from "../rules/readings";
import { compareSerials } from "../rules/serialMatch";

/** The consumption up to one visit, since the register's previous reading. */
export interface ConsumptionPeriod {
  reportId: string;
  closedAt: string;
  /** Negative for a lower reading. */
  consumption: number;
  endsWithReplacement: boolean;
}

export interface ConsumptionSeries extends Pick<Reading, "register" | "unit"> {
  /** Oldest first. */
  periods: ConsumptionPeriod[];
}

interface KnownMeter {
  serial: string;
  readings: Reading[];
}

/** Like the site's last readings, this skips reopened visits and unapproved serial mismatches. */
function listCountedReports(jobs: Job[], reports: Report[]): Report[] {
  const jobsByReportId = new Map(jobs.map((job) => [job.reportId, job]));
  return reports
    .filter(({ id, reviewFlags }) => {
      const status = jobsByReportId.get(id)?.status;
      return (
        status === "approved" ||
        (status === "completed" && !reviewFlags.includes("serial_mismatch"))
      );
    })
    .sort((first, second) => Date.parse(first.closedAt) - Date.parse(second.closedAt));
}

/** Returns `meter`, unless the site's meter was exchanged without a replacement job. */
function getVisitedMeter(report: Report, meter: KnownMeter | null): KnownMeter {
  const serial = report.expectedSerial ?? report.scannedSerial;
  const isSameMeter =
    meter !== null &&
    [serial, report.scannedSerial].some((value) => compareSerials(value, meter.serial) === "match");
  return isSameMeter ? meter : { serial, readings: [] };
}

function getMeterAfterVisit(report: Report, { serial, readings }: KnownMeter): KnownMeter {
  const unreadRegisters = readings.filter(
    (reading) => !findPreviousReading(reading, readings.length, report.readings),
  );
  return report.installedMeter ?? { serial, readings: [...report.readings, ...unreadRegisters] };
}

/** Returns one site's consumption between visits, for each register and unit. */
export function buildConsumptionSeries(jobs: Job[], reports: Report[]): ConsumptionSeries[] {
  const countedReports = listCountedReports(jobs, reports);
  const hasSingleRegister = countedReports.every(
    ({ readings, previousReadings }) => readings.length <= 1 && previousReadings.length <= 1,
  );
  const seriesByKey = new Map<string, ConsumptionSeries>();

  function addPeriod({ register, unit }: Reading, period: ConsumptionPeriod): void {
    const registerKey = hasSingleRegister ? "" : normalizeRegisterName(register);
    // NFKC makes "m³" equal "m3".
    const key = JSON.stringify([registerKey, unit.normalize("NFKC").toLowerCase()]);
    const periods = [...(seriesByKey.get(key)?.periods ?? []), period];
    seriesByKey.set(key, { register, unit, periods });
  }

  let meter: KnownMeter | null = null;
  for (const report of countedReports) {
    meter = getVisitedMeter(report, meter);
    for (const reading of report.readings) {
      // `previousReadings` come second, since they may be those of a visit that was reopened.
      const previousReading =
        findPreviousReading(reading, report.readings.length, meter.readings) ??
        findPreviousReading(reading, report.readings.length, report.previousReadings);
      if (previousReading) {
        addPeriod(reading, {
          reportId: report.id,
          closedAt: report.closedAt,
          consumption: compareReading(reading, previousReading).consumption,
          endsWithReplacement: report.installedMeter !== null,
        });
      }
    }
    meter = getMeterAfterVisit(report, meter);
  }
  return [...seriesByKey.values()];
}
