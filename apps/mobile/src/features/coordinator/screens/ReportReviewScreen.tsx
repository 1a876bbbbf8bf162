import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenPropsOf } from "../../../shared/navigation";
import { Screen, StackHeader, StatusChip } from "../../../shared/ui";
import { JobRecordsFallback } from "../components/jobs/JobRecordsFallback";
import { QueueStepper } from "../components/review/QueueStepper";
import { ReportReview } from "../components/review/ReportReview";
import { useJobRecords } from "../hooks/jobs/useJobRecords";
import { useReviewQueue } from "../hooks/review/useReviewQueue";

export function ReportReviewScreen(props: ScreenPropsOf<"ReportReview">): ReactElement {
  const { t } = useTranslation("review");
  const { jobId, reportId } = props.route.params;
  const records = useJobRecords(jobId);
  const queue = useReviewQueue(props);
  const isReady = records.status === "ready";
  const hasQueue = queue.reportCount > 1;

  const header = (
    <>
      <StackHeader
        title={isReady ? records.site.address : t("queue.title")}
        subtitle={
          hasQueue
            ? t("queue.position", { position: queue.index + 1, total: queue.reportCount })
            : undefined
        }
        trailing={isReady && <StatusChip status={records.job.status} />}
      />
      {hasQueue && <QueueStepper queue={queue} />}
    </>
  );

  return isReady ? (
    <ReportReview
      key={jobId}
      records={records}
      initialReportId={reportId}
      queue={queue}
      header={header}
    />
  ) : (
    <Screen header={header}>
      <JobRecordsFallback records={records} />
    </Screen>
  );
}
