import { canMoveJob, hasAssignment } from "@meterway/domain";
import type { Job } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../../shared/navigation";
import { Button } from "../../../../shared/ui";
import type { ButtonVariant } from "../../../../shared/ui";
import { AssignButton } from "../assignment/AssignButton";

interface NextActionButtonProps {
  job: Job;
  variant?: ButtonVariant;
}

/** Assigns an open job, or opens the report of a closed one. */
export function NextActionButton({ job, variant }: NextActionButtonProps): ReactElement {
  const { t } = useTranslation("jobs");
  const navigation = useAppNavigation();

  if (canMoveJob(job)) {
    const label = t(hasAssignment(job) ? "actions.reassign" : "actions.assign");
    return <AssignButton variant={variant} label={label} jobs={[job]} />;
  }
  return (
    <Button
      variant={variant}
      label={t("actions.openReport")}
      onPress={() => navigation.navigate("ReportReview", { jobId: job.id })}
    />
  );
}
