import { findJobsBySerial, isJobClosed } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../connected/runtime";
import type { ScreenPropsOf } from "../../../shared/navigation";
import { NoOpenJobSheet } from "../components/scanner/NoOpenJobSheet";
import type { FailedSearch } from "../components/scanner/NoOpenJobSheet";
import { SerialScanner } from "../components/scanner/SerialScanner";
import { selectOwnMeters, selectOwnSerials } from "../selectors/ownMeters";

export function MeterFinderScreen({ navigation }: ScreenPropsOf<"MeterFinder">): ReactElement {
  const { t } = useTranslation("scanner");
  const meters = useAppSelector(selectOwnMeters);
  const knownSerials = useAppSelector(selectOwnSerials);
  const [failedSearch, setFailedSearch] = useState<FailedSearch | null>(null);

  function openReport(serial: string): void {
    const [meter] = findJobsBySerial(serial, meters);
    if (meter && !isJobClosed(meter.job.status)) {
      navigation.replace("ReportEditor", {
        jobId: meter.job.id,
        scan: { target: "scannedSerial", serial },
      });
    } else {
      setFailedSearch({ serial, closedMeter: meter });
    }
  }

  return (
    <>
      <SerialScanner
        title={t("finder.title")}
        subtitle={t("finder.subtitle")}
        knownSerials={knownSerials}
        isEnabled={!failedSearch}
        onConfirm={openReport}
      />
      {failedSearch && <NoOpenJobSheet {...failedSearch} onClose={() => setFailedSearch(null)} />}
    </>
  );
}
