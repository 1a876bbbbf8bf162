import { canMoveJob, hasAssignment } from "@meterway/domain";
import type { CalendarDate, Job } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { Button, Sheet } from "../../../../shared/ui";
import { selectSiteById } from "../../../../store";
import { useJobChanges } from "../../hooks/assignment/useJobChanges";
import { AssignOptions } from "./AssignOptions";

interface AssignSheetProps {
  visible: boolean;
  jobs: readonly Job[];
  /** Defaults to the date of the first job. A past date becomes today. */
  initialDate?: CalendarDate;
  /** Called once the change is saved. */
  onSaved?: () => void;
  onClose: () => void;
}

/** Assigns, moves or unassigns `jobs` as soon as an option is chosen, and shows an Undo toast. */
export function AssignSheet({
  visible,
  jobs,
  initialDate,
  onSaved,
  onClose,
}: AssignSheetProps): ReactElement {
  const { t } = useTranslation("planning");
  const { assignJobs, rescheduleJobs, unassignJobs } = useJobChanges();
  const singleJob = jobs.length === 1 ? jobs[0] : undefined;
  const address = useAppSelector((state) => selectSiteById(state, singleJob?.siteId)?.address);
  const canUnassign = jobs.some((job) => canMoveJob(job) && hasAssignment(job));

  async function finishChange(saveResult: Promise<boolean>): Promise<void> {
    onClose();
    if (await saveResult) {
      onSaved?.();
    }
  }

  return (
    <Sheet
      visible={visible}
      body="fixed"
      title={t("assign.title", { count: jobs.length })}
      subtitle={address ?? t("assign.subtitle")}
      onClose={onClose}
      footer={
        canUnassign && (
          <Button
            variant="tonal"
            icon="inbox"
            label={t("assign.unassign")}
            onPress={() => void finishChange(unassignJobs(jobs))}
          />
        )
      }
    >
      <AssignOptions
        jobs={jobs}
        initialDate={initialDate ?? jobs[0]?.plannedDate}
        onAssign={(workday) => void finishChange(assignJobs(jobs, workday))}
        onReschedule={(plannedDate) => void finishChange(rescheduleJobs(jobs, plannedDate))}
      />
    </Sheet>
  );
}
