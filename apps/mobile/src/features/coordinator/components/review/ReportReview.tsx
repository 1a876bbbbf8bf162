import { canReopenJob } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReportDetails } from "../../../../connected/report/ReportDetails";
import { useAppSelector } from "../../../../connected/runtime";
import { Banner, EmptyState, Screen, SectionLabel } from "../../../../shared/ui";
import type { LoadedJobRecords } from "../../hooks/jobs/useJobRecords";
import type { ReviewQueue } from "../../hooks/review/useReviewQueue";
import { selectDuplicatedReportIds } from "../../selectors/reviewEntries";
import { VisitRow } from "../history/VisitRow";
import { DecisionActions } from "./DecisionActions";
import { JobConflicts } from "./JobConflicts";
import { JobLinksCard } from "./JobLinksCard";
import { VisitBanner } from "./VisitBanner";

interface ReportReviewProps {
  records: LoadedJobRecords;
  initialReportId: string | undefined;
  queue: ReviewQueue;
  header: ReactElement;
}

export function ReportReview({
  records,
  initialReportId,
  queue,
  header,
}: ReportReviewProps): ReactElement {
  const { t } = useTranslation("review");
  const [selectedReportId, setSelectedReportId] = useState(initialReportId);
  const duplicatedReportIds = useAppSelector(selectDuplicatedReportIds);
  const { job, reports, listMedia } = records;
  const report =
    reports.find(({ id }) => id === selectedReportId) ??
    reports.find(({ id }) => id === job.reportId) ??
    reports[0];

  if (!report) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="pending-actions"
          title={t("visits.noReportTitle")}
          message={t("visits.noReportMessage")}
        />
        <JobLinksCard job={job} />
      </Screen>
    );
  }
  const otherReports = reports.filter(({ id }) => id !== report.id);
  const canDecide = report.id === job.reportId && canReopenJob(job.status);

  return (
    // The key resets the scroll offset for each report.
    <Screen
      key={report.id}
      header={header}
      actionBar={
        canDecide && (
          <DecisionActions
            records={records}
            disabled={queue.isCoolingDown}
            onDecided={queue.advanceQueue}
          />
        )
      }
    >
      <VisitBanner
        job={job}
        report={report}
        onShowCurrentReport={() => setSelectedReportId(undefined)}
      />
      {canDecide && duplicatedReportIds.has(report.id) && (
        <Banner tone="warning" icon="content-copy" message={t("flags.secondReport")} />
      )}
      <ReportDetails report={report} media={listMedia(report)} />
      {otherReports.length > 0 && <SectionLabel>{t("visits.otherReports")}</SectionLabel>}
      {otherReports.map((otherReport) => (
        <VisitRow
          key={otherReport.id}
          job={job}
          report={otherReport}
          onPress={() => setSelectedReportId(otherReport.id)}
        />
      ))}
      <JobConflicts jobId={job.id} />
      <JobLinksCard job={job} />
    </Screen>
  );
}
