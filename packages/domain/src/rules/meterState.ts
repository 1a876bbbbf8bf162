import { MAX_REGISTER_COUNT } from "../limits";
import type { Reading } from "../records/reading";
import type { Report } from "../records/report";
import type { MeterState, Site } from "../records/site";
import { hasValues } from "./fieldConflicts";
import { compareReadings } from "./readings";
import { compareSerials } from "./serialMatch";

/** A register that was not read keeps its earlier value and its index. */
function mergeReadings(previousReadings: Reading[], readings: Reading[]): Reading[] {
  const comparisons = compareReadings(readings, previousReadings);
  const knownRegisters = previousReadings.map(
    (previous) =>
      comparisons.find(({ previousReading }) => previousReading === previous)?.reading ?? previous,
  );
  const newRegisters = readings.filter((reading) => !knownRegisters.includes(reading));
  return [...knownRegisters, ...newRegisters].slice(0, MAX_REGISTER_COUNT);
}

/** A clock that runs fast must not make a report newer than the reports that follow it. */
function getVisitTime(report: Report): string {
  return report.closedAt < report.receivedAt ? report.closedAt : report.receivedAt;
}

function getReportedMeterState(site: Site, report: Report): MeterState {
  if (report.installedMeter) {
    return {
      meterSerial: report.installedMeter.serial,
      lastReadings: report.installedMeter.readings,
      lastReadingAt: getVisitTime(report),
    };
  }
  return {
    meterSerial: site.meterSerial ?? report.scannedSerial,
    lastReadings: mergeReadings(site.lastReadings, report.readings),
    lastReadingAt: report.readings.length > 0 ? getVisitTime(report) : site.lastReadingAt,
  };
}

function adoptMeterState(site: Site, report: Report): Site {
  const { meterSerial, lastReadings, lastReadingAt } = site;
  const hasNewerValues = lastReadingAt !== null && lastReadingAt > getVisitTime(report);
  const reportedState = getReportedMeterState(site, report);
  if (report.outcome !== "done" || hasNewerValues || hasValues(site, reportedState)) {
    return site;
  }
  return {
    ...site,
    ...reportedState,
    meterRollback: { reportId: report.id, meterSerial, lastReadings, lastReadingAt },
  };
}

export function replaceLastVisit(site: Site, report: Report): Site {
  return {
    ...site,
    lastVisit: {
      unapprovedReportId: report.id,
      closedAt: getVisitTime(report),
      outcome: report.outcome,
      noAccessReason: report.noAccessReason,
      accessHint: report.accessHint ?? site.lastVisit?.accessHint ?? null,
    },
  };
}

/** Updates `site` for its job's current report. Values of a mismatched meter wait for approval. */
export function getSiteAfterReport(site: Site, report: Report): Site {
  const hasLaterVisit = site.lastVisit !== null && site.lastVisit.closedAt > getVisitTime(report);
  const visitedSite = hasLaterVisit ? site : replaceLastVisit(site, report);
  const isOtherMeter =
    report.reviewFlags.includes("serial_mismatch") ||
    compareSerials(report.scannedSerial, site.meterSerial) === "mismatch";
  return isOtherMeter ? visitedSite : adoptMeterState(visitedSite, report);
}

export function getSiteAfterApproval(site: Site, report: Report): Site {
  const approvedSite =
    site.lastVisit?.unapprovedReportId === report.id
      ? { ...site, lastVisit: { ...site.lastVisit, unapprovedReportId: null } }
      : site;
  const updatedSite = report.reviewFlags.includes("serial_mismatch")
    ? adoptMeterState(approvedSite, report)
    : approvedSite;
  // An approved job cannot be reopened.
  return updatedSite.meterRollback?.reportId === report.id
    ? { ...updatedSite, meterRollback: null }
    : updatedSite;
}

/** Restores the values that `reportId` replaced, unless something has changed them since. */
export function revertMeterState(site: Site, reportId: string | null): Site {
  if (site.meterRollback?.reportId !== reportId) {
    return site;
  }
  const { meterSerial, lastReadings, lastReadingAt } = site.meterRollback;
  return { ...site, meterSerial, lastReadings, lastReadingAt, meterRollback: null };
}
