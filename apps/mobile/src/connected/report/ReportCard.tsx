import type { Report } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Card, OptionalDetail } from "../../shared/ui";
import { AuthorRow } from "./AuthorRow";
import { ReadingRows } from "./ReadingRows";
import { SerialRow } from "./SerialRow";

interface ReportCardProps {
  report: Report;
}

export function ReportCard({ report }: ReportCardProps): ReactElement {
  const { t } = useTranslation("review");
  const { installedMeter, notes, accessHint } = report;

  return (
    <Card>
      {installedMeter && (
        <AppText variant="eyebrow" role="heading">
          {t("report.removedMeter")}
        </AppText>
      )}
      <ReadingRows readings={report.readings} previousReadings={report.previousReadings} />
      <SerialRow serial={report.scannedSerial} expectedSerial={report.expectedSerial} />
      {installedMeter && (
        <>
          <AppText variant="eyebrow" role="heading">
            {t("report.installedMeter")}
          </AppText>
          <ReadingRows readings={installedMeter.readings} />
          <SerialRow serial={installedMeter.serial} />
        </>
      )}
      <AuthorRow report={report} />
      <OptionalDetail label={t("report.notes")} value={notes} />
      <OptionalDetail label={t("report.accessHint")} value={accessHint} />
    </Card>
  );
}
