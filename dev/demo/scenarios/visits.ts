import type { NoAccessReason } from "@meterway/domain";
import type { VisitScenario } from "./JobScenario";

export function buildNoAccessVisit(
  noAccessReason: NoAccessReason,
  accessHint: string,
): VisitScenario {
  return { report: { outcome: "not_accessible", noAccessReason, accessHint } };
}

/** Visits that need a coordinator's attention. Together they cover every review flag and outcome. */
export const EXCEPTIONAL_VISITS: VisitScenario[] = [
  buildNoAccessVisit("dog", "Dog loose in the yard. Phone the owner first."),
  { report: { outcome: "meter_missing", notes: "Building gutted. The supply is capped." } },
  { report: { closedAt: "2001-01-01T09:00:00Z" } },
  buildNoAccessVisit("obstructed", "A van parks in front of the cover. Try before 8."),
  { distanceFromMeterM: 340, report: { notes: "Finished the report in the van. Heavy rain." } },
  { report: { lat: null, lng: null, accuracyM: null, notes: "Second basement, no signal." } },
  { report: { outcome: "other", notes: "Meter room flooded. It needs pumping out first." } },
  { consumption: 41_000, report: { notes: "Checked twice. The tenant knows of no change." } },
  buildNoAccessVisit("locked", "The caretaker has the key, weekdays until noon."),
  { report: { scannedSerial: "24XK771203", notes: "A different meter is fitted. It looks new." } },
  { hasAttachment: true, report: { notes: "Test certificate attached." } },
  { hasMissingPhoto: true },
];
