import { canStartJob } from "@meterway/domain";
import type { ReactElement } from "react";
import { useAppSelector } from "../../../connected/runtime";
import type { ScreenPropsOf } from "../../../shared/navigation";
import { EqualColumns, Screen } from "../../../shared/ui";
import { selectJobById, selectReportById, selectSiteById } from "../../../store";
import { ClosedJobCard } from "../components/job/ClosedJobCard";
import { JobBanners } from "../components/job/JobBanners";
import { JobFactsCard } from "../components/job/JobFactsCard";
import { JobHeader } from "../components/job/JobHeader";
import { LastVisitRow } from "../components/job/LastVisitRow";
import { MissingRecord } from "../components/job/MissingRecord";
import { PrimaryJobButton } from "../components/job/PrimaryJobButton";
import { ReportButton } from "../components/job/ReportButton";
import { SiteCard } from "../components/job/SiteCard";

export function JobDetailScreen({ route }: ScreenPropsOf<"JobDetail">): ReactElement {
  const job = useAppSelector((state) => selectJobById(state, route.params.jobId));
  const site = useAppSelector((state) => selectSiteById(state, job?.siteId));
  const report = useAppSelector((state) => selectReportById(state, job?.reportId));
  if (!job || !site) {
    return <MissingRecord entity="job" />;
  }

  const actionBar = (
    <EqualColumns>
      {canStartJob(job.status) && <ReportButton jobId={job.id} variant="tonal" />}
      <PrimaryJobButton job={job} />
    </EqualColumns>
  );

  return (
    <Screen header={<JobHeader job={job} site={site} />} actionBar={actionBar}>
      <JobBanners job={job} />
      {report && <ClosedJobCard report={report} />}
      <SiteCard key={site.id} site={site} status={job.status} />
      <JobFactsCard job={job} site={site} />
      {site.lastVisit && job.reportId === null && (
        <LastVisitRow site={site} visit={site.lastVisit} />
      )}
    </Screen>
  );
}
