import { hasMeterFields, isDraftUntouched } from "@meterway/domain";
import type { Job, ReportDraft, Site } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { LowStorageBanner } from "../../../../connected/status/LowStorageBanner";
import { useServices } from "../../../../platform/ServicesProvider";
import type { SerialScan } from "../../../../shared/navigation";
import { Banner, Button, DiscardSheet, Screen, useDiscardGuard } from "../../../../shared/ui";
import { selectLatestFix } from "../../../../store";
import { useClosingFix } from "../../hooks/report/useClosingFix";
import { useDraftState } from "../../hooks/report/useDraftState";
import { useEditorExits } from "../../hooks/report/useEditorExits";
import { useImplicitStart } from "../../hooks/report/useImplicitStart";
import { useJobChange } from "../../hooks/report/useJobChange";
import { useOtherMeter } from "../../hooks/report/useOtherMeter";
import { useReadingConfirmation } from "../../hooks/report/useReadingConfirmation";
import { useReportFields } from "../../hooks/report/useReportFields";
import { useScanResult } from "../../hooks/report/useScanResult";
import { ReopenNoteBanner } from "../job/ReopenNoteBanner";
import { AttachmentsCard } from "./AttachmentsCard";
import { DiscardDraftButton } from "./DiscardDraftButton";
import { FlaggedReadingSheet } from "./FlaggedReadingSheet";
import { JobChangeNotice } from "./JobChangeNotice";
import { MeterCards } from "./MeterCards";
import { NoAccessCard } from "./NoAccessCard";
import { NoPositionBanner } from "./NoPositionBanner";
import { NotesCard } from "./NotesCard";
import { OtherMeterNotice } from "./OtherMeterNotice";
import { OutcomePicker } from "./OutcomePicker";
import { PhotosCard } from "./PhotosCard";
import { ReportHeader } from "./ReportHeader";
import { SerialCorrection } from "./SerialCorrection";

interface ReportFormProps {
  initialDraft: ReportDraft;
  job: Job;
  site: Site;
  scan: SerialScan | undefined;
}

export function ReportForm({ initialDraft, job, site, scan }: ReportFormProps): ReactElement {
  const { t } = useTranslation("report");
  const { haptics } = useServices();

  const { draft, saveStatus, updateDraft, retrySave } = useDraftState(initialDraft);
  const { bindField, focusField, validateFields } = useReportFields(draft, job.type);
  useScanResult(scan, { draft, updateDraft, focusField });

  const isEdited = !isDraftUntouched(draft);
  const jobChange = useJobChange(job, draft);
  const otherMeter = useOtherMeter(draft, site);
  useImplicitStart(job, isEdited && !jobChange && !otherMeter);

  const latestFix = useAppSelector(selectLatestFix);
  const { isLocationDenied, getFreshFix } = useClosingFix(isEdited, latestFix);
  const { discardSheetProps, allowLeaving } = useDiscardGuard(isEdited && saveStatus === "failed");
  const { closeReport, discardDraft, switchJob } = useEditorExits({
    draft,
    job,
    site,
    getFreshFix,
    allowLeaving,
  });
  const confirmation = useReadingConfirmation(draft, closeReport);

  async function requestClose(): Promise<void> {
    if (validateFields()) {
      await confirmation.confirmAll();
    } else {
      haptics.playFeedback("warning");
    }
  }

  function correctReading(readingIndex: number): void {
    confirmation.dismissPrompt();
    focusField({ field: "readings", readingIndex });
  }

  return (
    <Screen
      header={
        <ReportHeader address={site.address} saveStatus={saveStatus} onRetrySave={retrySave} />
      }
      actionBar={<Button icon="task-alt" label={t("close")} onPress={requestClose} />}
    >
      <LowStorageBanner />
      <ReopenNoteBanner job={job} />
      {jobChange && (
        <JobChangeNotice
          jobChange={jobChange}
          draft={draft}
          job={job}
          site={site}
          onChange={updateDraft}
        />
      )}
      <OutcomePicker value={draft.outcome} onChange={(outcome) => updateDraft({ outcome })} />
      {draft.outcome === "not_accessible" && (
        <NoAccessCard
          value={draft.noAccessReason}
          contactPhone={site.contactPhone}
          onChange={(noAccessReason) => updateDraft({ noAccessReason })}
        />
      )}
      {hasMeterFields(draft.outcome) && (
        <MeterCards
          draft={draft}
          job={job}
          site={site}
          mismatchNotice={
            otherMeter ? (
              <OtherMeterNotice meter={otherMeter} onSwitch={switchJob} />
            ) : (
              <SerialCorrection draft={draft} site={site} />
            )
          }
          bindField={bindField}
          focusField={focusField}
          onChange={updateDraft}
          onReadingEdited={confirmation.confirmRow}
        />
      )}
      {job.instructions !== "" && (
        <Banner icon="assignment" title={t("instructions")} message={job.instructions} />
      )}
      <PhotosCard draft={draft} />
      <NotesCard
        draft={draft}
        notesBinding={bindField({ field: "notes" })}
        onChange={updateDraft}
      />
      <AttachmentsCard draft={draft} />
      {isLocationDenied && <NoPositionBanner />}
      {isEdited && <DiscardDraftButton onDiscard={discardDraft} />}
      {confirmation.promptedReading && (
        <FlaggedReadingSheet
          flaggedReading={confirmation.promptedReading}
          onKeep={confirmation.keepReading}
          onCorrect={correctReading}
        />
      )}
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}
