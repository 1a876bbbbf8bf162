import { compareSerials, findJobsBySerial } from "@meterway/domain";
import type { ReportDraft, Site } from "@meterway/domain";
import { useAppSelector } from "../../../../connected/runtime";
import { selectOwnMeters } from "../../selectors/ownMeters";
import type { OwnMeter } from "../../selectors/ownMeters";

/** The technician's job at another site that expects the draft's mismatched serial. */
export function useOtherMeter(
  { scannedSerial, expectedSerial }: ReportDraft,
  site: Site,
): OwnMeter | undefined {
  const meters = useAppSelector(selectOwnMeters);
  return compareSerials(scannedSerial, expectedSerial) === "mismatch"
    ? findJobsBySerial(scannedSerial, meters).find((meter) => meter.site.id !== site.id)
    : undefined;
}
