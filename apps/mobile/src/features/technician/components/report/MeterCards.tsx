import {
  compareDraftReadings,
  findPreviousReading,
  hasInstalledMeterFields,
  hasValues,
} from "@meterway/domain";
import type { DraftReading, Job, ReportDraft, Site } from "@meterway/domain";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../../shared/navigation";
import type { DraftUpdater } from "../../hooks/report/useDraftState";
import type { ReportFields } from "../../hooks/report/useReportFields";
import { LastReadingRow } from "./LastReadingRow";
import { ReadingsCard } from "./ReadingsCard";
import { SerialCard } from "./SerialCard";

interface MeterCardsProps extends Pick<ReportFields, "bindField" | "focusField"> {
  draft: ReportDraft;
  job: Job;
  site: Site;
  mismatchNotice: ReactNode;
  onChange: DraftUpdater;
  onReadingEdited: (readingIndex: number) => void;
}

/** The serial and readings of the site's meter and, for a replacement, of the installed one. */
export function MeterCards({
  draft,
  job,
  site,
  mismatchNotice,
  bindField,
  focusField,
  onChange,
  onReadingEdited,
}: MeterCardsProps): ReactElement {
  const { t } = useTranslation("report");
  const navigation = useAppNavigation();
  const isReplacement = hasInstalledMeterFields(draft.outcome, job.type);
  const meterRole = isReplacement ? "removed" : "current";
  const comparisons = compareDraftReadings(draft);
  // The site's date belongs to other values once a newer report has changed them.
  const lastReadingAt = hasValues(site, { lastReadings: draft.previousReadings })
    ? site.lastReadingAt
    : null;

  function renderLastReading(row: DraftReading, rowIndex: number): ReactNode {
    const comparison = comparisons[rowIndex];
    const lastReading =
      comparison?.previousReading ??
      findPreviousReading(row, draft.readings.length, draft.previousReadings);
    return (
      lastReading && (
        <LastReadingRow
          lastReading={lastReading}
          lastReadingAt={lastReadingAt}
          comparison={comparison}
        />
      )
    );
  }

  return (
    <>
      <SerialCard
        title={t(`meters.${meterRole}.serial`)}
        scanLabel={t(`meters.${meterRole}.scan`)}
        value={draft.scannedSerial}
        expectedSerial={draft.expectedSerial}
        binding={bindField({ field: "scannedSerial" })}
        mismatchNotice={mismatchNotice}
        onChange={(scannedSerial) => onChange({ scannedSerial })}
        onScan={() => navigation.navigate("Scanner", { jobId: job.id, target: "scannedSerial" })}
      />
      <ReadingsCard
        meterRole={meterRole}
        rows={draft.readings}
        bindRow={(readingIndex) => bindField({ field: "readings", readingIndex })}
        focusRow={(readingIndex) => focusField({ field: "readings", readingIndex })}
        renderRowFooter={renderLastReading}
        onChange={(readings) => onChange({ readings })}
        onRowEdited={onReadingEdited}
      />
      {isReplacement && (
        <>
          <SerialCard
            title={t("meters.installed.serial")}
            scanLabel={t("meters.installed.scan")}
            value={draft.installedSerial}
            binding={bindField({ field: "installedSerial" })}
            onChange={(installedSerial) => onChange({ installedSerial })}
            onScan={() =>
              navigation.navigate("Scanner", { jobId: job.id, target: "installedSerial" })
            }
          />
          <ReadingsCard
            meterRole="installed"
            rows={draft.installedReadings}
            bindRow={(readingIndex) => bindField({ field: "installedReadings", readingIndex })}
            focusRow={(readingIndex) => focusField({ field: "installedReadings", readingIndex })}
            onChange={(installedReadings) => onChange({ installedReadings })}
          />
        </>
      )}
    </>
  );
}
