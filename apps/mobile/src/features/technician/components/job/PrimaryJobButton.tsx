import { canStartJob } from "@meterway/domain";
import type { Job } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../../shared/navigation";
import { Button } from "../../../../shared/ui";
import { ReportButton } from "./ReportButton";
import { StartButton } from "./StartButton";

interface PrimaryJobButtonProps {
  job: Job;
  onStarted?: () => void;
}

/** The job's next step: Start, then Report, then View report. */
export function PrimaryJobButton({ job, onStarted }: PrimaryJobButtonProps): ReactElement {
  const { t } = useTranslation("myDay");
  const navigation = useAppNavigation();
  const { reportId } = job;

  if (canStartJob(job.status)) {
    return <StartButton job={job} onStarted={onStarted} />;
  }
  if (reportId === null) {
    return <ReportButton jobId={job.id} />;
  }
  return (
    <Button
      icon="description"
      label={t("actions.viewReport")}
      onPress={() => navigation.navigate("ClosedReport", { reportId })}
    />
  );
}
