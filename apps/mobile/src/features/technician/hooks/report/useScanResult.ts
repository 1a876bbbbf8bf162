import { compareSerials, hasMeterFields } from "@meterway/domain";
import type { ReportDraft } from "@meterway/domain";
import { useEffect, useEffectEvent } from "react";
import { useAppNavigation } from "../../../../shared/navigation";
import type { SerialScan } from "../../../../shared/navigation";
import type { DraftUpdater } from "./useDraftState";
import type { ReportFields } from "./useReportFields";

interface ScanReceiver extends Pick<ReportFields, "focusField"> {
  draft: ReportDraft;
  updateDraft: DraftUpdater;
}

/** Enters a scanned serial and moves on to that meter's first reading. */
export function useScanResult(
  scan: SerialScan | undefined,
  { draft, updateDraft, focusField }: ScanReceiver,
): void {
  const navigation = useAppNavigation();

  const enterSerial = useEffectEvent(({ target, serial }: SerialScan) => {
    // A meter that was scanned is neither missing nor out of reach.
    updateDraft({
      [target]: serial,
      outcome: hasMeterFields(draft.outcome) ? draft.outcome : "done",
    });
  });

  const focusFirstReading = useEffectEvent(({ target, serial }: SerialScan) => {
    const field = target === "scannedSerial" ? "readings" : "installedReadings";
    // A mismatch needs attention first, so the editor stays at the serial.
    const isMismatch =
      field === "readings" && compareSerials(serial, draft.expectedSerial) === "mismatch";
    if (!isMismatch && draft[field][0]?.valueText === "") {
      focusField({ field });
    }
  });

  useEffect(() => {
    if (!scan) {
      return;
    }
    enterSerial(scan);
    focusFirstReading(scan);
    // A native stack can drop a focus request that is made during its transition.
    const unsubscribe = navigation.addListener("transitionEnd", ({ data }) => {
      unsubscribe();
      if (!data.closing) {
        focusFirstReading(scan);
      }
    });
    return unsubscribe;
  }, [scan, navigation]);
}
