import { canDeleteJob, canMoveJob, hasAssignment } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenPropsOf } from "../../../shared/navigation";
import { Button, EqualColumns, Screen, StackHeader, StatusChip } from "../../../shared/ui";
import { WrappingColumns } from "../components/WrappingColumns";
import { DeleteJobButton } from "../components/jobs/DeleteJobButton";
import { JobFactsCard } from "../components/jobs/JobFactsCard";
import { JobNotices } from "../components/jobs/JobNotices";
import { JobRecordsFallback } from "../components/jobs/JobRecordsFallback";
import { NextActionButton } from "../components/jobs/NextActionButton";
import { ReportRow } from "../components/jobs/ReportRow";
import { SiteFactsCard } from "../components/sites/SiteFactsCard";
import { SiteMapCard } from "../components/sites/SiteMapCard";
import { useJobChanges } from "../hooks/assignment/useJobChanges";
import { useJobRecords } from "../hooks/jobs/useJobRecords";

export function JobOverviewScreen({
  navigation,
  route,
}: ScreenPropsOf<"JobOverview">): ReactElement {
  const { t } = useTranslation(["jobs", "planning", "common"]);
  const records = useJobRecords(route.params.jobId);
  const { unassignJobs } = useJobChanges();

  if (records.status !== "ready") {
    return (
      <Screen header={<StackHeader title={t("overview.title")} />}>
        <JobRecordsFallback records={records} />
      </Screen>
    );
  }

  const { job, site, reports } = records;
  return (
    <Screen
      header={
        <StackHeader
          title={site.address}
          subtitle={t(`common:jobType.${job.type}`)}
          trailing={<StatusChip status={job.status} />}
        />
      }
      actionBar={
        <EqualColumns>
          <Button
            variant="tonal"
            label={t("common:actions.edit")}
            onPress={() => navigation.navigate("JobEditor", { jobId: job.id })}
          />
          <NextActionButton job={job} />
        </EqualColumns>
      }
    >
      <JobNotices job={job} />
      <SiteMapCard site={site} status={job.status} />
      <JobFactsCard job={job} />
      {reports.map((report) => (
        <ReportRow key={report.id} report={report} />
      ))}
      <SiteFactsCard site={site} />
      <WrappingColumns>
        {canMoveJob(job) && hasAssignment(job) && (
          <Button
            variant="tonal"
            icon="inbox"
            label={t("planning:assign.unassign")}
            onPress={() => unassignJobs([job])}
          />
        )}
        {canDeleteJob(job.status) && <DeleteJobButton job={job} address={site.address} />}
      </WrappingColumns>
    </Screen>
  );
}
