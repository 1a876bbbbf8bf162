import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../connected/runtime";
import type { ScreenPropsOf } from "../../../shared/navigation";
import { selectDraftByJobId, selectRecord, selectSiteById } from "../../../store";
import { SerialScanner } from "../components/scanner/SerialScanner";
import { selectOwnSerials } from "../selectors/ownMeters";

export function ScannerScreen({ route, navigation }: ScreenPropsOf<"Scanner">): ReactElement {
  const { jobId, target } = route.params;
  const { t } = useTranslation("scanner");
  const site = useAppSelector((state) =>
    selectSiteById(state, selectRecord(state, "job", jobId)?.siteId),
  );
  const expectedSerial = useAppSelector(
    (state) => selectDraftByJobId(state, jobId)?.expectedSerial,
  );
  const knownSerials = useAppSelector(selectOwnSerials);
  // A newly installed meter belongs to no job yet.
  const serials = target === "scannedSerial" ? { expectedSerial, knownSerials } : {};

  return (
    <SerialScanner
      {...serials}
      title={t("title")}
      subtitle={site?.address}
      onConfirm={(serial) => navigation.popTo("ReportEditor", { jobId, scan: { target, serial } })}
    />
  );
}
