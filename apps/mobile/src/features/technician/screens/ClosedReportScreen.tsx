import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReportDetails } from "../../../connected/report/ReportDetails";
import { useAppSelector } from "../../../connected/runtime";
import type { ScreenPropsOf } from "../../../shared/navigation";
import { Banner, Screen, StackHeader, StatusChip } from "../../../shared/ui";
import {
  selectIsOffline,
  selectJobById,
  selectJobSyncState,
  selectMediaByReportId,
  selectReportById,
  selectSiteById,
} from "../../../store";
import { MissingRecord } from "../components/job/MissingRecord";

export function ClosedReportScreen({ route }: ScreenPropsOf<"ClosedReport">): ReactElement {
  const { reportId } = route.params;
  const { t } = useTranslation(["myDay", "common"]);
  const report = useAppSelector((state) => selectReportById(state, reportId));
  const media = useAppSelector((state) => selectMediaByReportId(state, reportId));
  const job = useAppSelector((state) => selectJobById(state, report?.jobId));
  const site = useAppSelector((state) => selectSiteById(state, job?.siteId));
  const syncState = useAppSelector((state) => job && selectJobSyncState(state, job.id));
  const isOffline = useAppSelector(selectIsOffline);
  if (!report || !job) {
    return <MissingRecord entity="report" />;
  }

  const header = (
    <StackHeader
      title={t("report.title")}
      subtitle={site?.address}
      trailing={<StatusChip status={job.status} />}
    />
  );

  return (
    <Screen header={header}>
      {syncState === "pending" && (
        <Banner
          icon="cloud-upload"
          message={t(isOffline ? "common:offline.savedLocally" : "syncState.pending")}
        />
      )}
      <ReportDetails report={report} media={media} />
      <Banner tone="neutral" icon="lock-outline" message={t("report.readOnly")} />
    </Screen>
  );
}
