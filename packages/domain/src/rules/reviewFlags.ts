import { millisecondsInDay } from "date-fns/constants";
import { REVIEW_FLAGS } from "../records/report";
import type { Report, ReportFields, ReviewFlag } from "../records/report";
import type { Site } from "../records/site";
import { computeDistanceM, hasCoordinates } from "../values/coordinates";
import { compareReadings } from "./readings";
import { compareSerials } from "./serialMatch";

/** A report is flagged when it was closed farther than this, plus its fix's accuracy, from the meter. */
const MAX_CLOSING_DISTANCE_M = 100;

const MAX_CLOSING_AGE_MS = 365 * millisecondsInDay;
const MAX_CLOSING_LEAD_MS = millisecondsInDay;

type ReportAssessment = Pick<
  Report,
  "serialMatch" | "reviewFlags" | "distanceFromMeterM" | "startedAt" | "closedAt"
>;

export function isFarFromMeter(distanceM: number, accuracyM: number | null): boolean {
  return distanceM > MAX_CLOSING_DISTANCE_M + (accuracyM ?? 0);
}

function isTimePlausible(time: string, receivedAt: string): boolean {
  const ageMs = Date.parse(receivedAt) - Date.parse(time);
  return -MAX_CLOSING_LEAD_MS <= ageMs && ageMs <= MAX_CLOSING_AGE_MS;
}

/** Derives a report's review fields. Times from a wrong phone clock are replaced by `receivedAt`. */
export function assessReport(
  report: ReportFields,
  site: Site,
  receivedAt: string,
): ReportAssessment {
  const serialComparison = compareSerials(report.scannedSerial, report.expectedSerial);
  const comparisons = compareReadings(report.readings, report.previousReadings);
  const distanceFromMeterM =
    site.precision === "exact" && hasCoordinates(site) && hasCoordinates(report)
      ? computeDistanceM(report, site)
      : null;

  const isFlagged: Record<ReviewFlag, boolean> = {
    serial_mismatch: serialComparison === "mismatch",
    lower_reading: comparisons.some(({ flag }) => flag === "lower_reading"),
    high_reading: comparisons.some(({ flag }) => flag === "high_reading"),
    no_position: !hasCoordinates(report),
    far_from_meter: isFarFromMeter(distanceFromMeterM ?? 0, report.accuracyM),
    wrong_clock: !isTimePlausible(report.closedAt, receivedAt),
  };
  const closedAt = isFlagged.wrong_clock ? receivedAt : report.closedAt;
  const startedAt = isTimePlausible(report.startedAt, receivedAt) ? report.startedAt : closedAt;

  return {
    serialMatch: serialComparison === "match",
    reviewFlags: REVIEW_FLAGS.filter((flag) => isFlagged[flag]),
    distanceFromMeterM,
    startedAt: new Date(startedAt).toISOString(),
    closedAt: new Date(closedAt).toISOString(),
  };
}
