import type { Job, Report } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../../shared/ui";

interface VisitBannerProps {
  job: Job;
  report: Report;
  onShowCurrentReport: () => void;
}

/** Says how `report` relates to the job's current visit, unless it is the only one. */
export function VisitBanner({
  job,
  report,
  onShowCurrentReport,
}: VisitBannerProps): ReactElement | null {
  const { t } = useTranslation("review");
  const { visitNumber } = report;

  if (job.reportId !== null && job.reportId !== report.id) {
    return (
      <Banner
        tone="info"
        icon="history"
        message={t(
          visitNumber === job.visitNumber
            ? "visits.secondReportNotice"
            : "visits.earlierVisitNotice",
          { visitNumber },
        )}
        action={{ label: t("visits.showCurrent"), onPress: onShowCurrentReport }}
      />
    );
  }
  if (job.reopenNote === null) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon="replay"
      title={t(job.reportId === null ? "visits.awaitingVisit" : "visits.repeatedVisit", {
        visitNumber: job.visitNumber,
      })}
      message={job.reopenNote}
    />
  );
}
