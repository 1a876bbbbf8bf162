import { canDeleteJob } from "@meterway/domain";
import type { Job } from "@meterway/domain";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, ConfirmSheet } from "../../../../shared/ui";
import { useJobChanges } from "../../hooks/assignment/useJobChanges";

interface DeleteJobsSheetProps {
  visible: boolean;
  /** At least one of them must be deletable. */
  jobs: readonly Job[];
  onDeleted?: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for confirmation, then deletes those of `jobs` whose status allows it. */
export function DeleteJobsSheet({
  visible,
  jobs,
  onDeleted,
  onClose,
  children,
}: DeleteJobsSheetProps): ReactElement {
  const { t } = useTranslation("planning");
  const { deleteJobs } = useJobChanges();
  const count = jobs.filter((job) => canDeleteJob(job.status)).length;
  const skippedCount = jobs.length - count;

  async function confirmDeletion(): Promise<void> {
    onClose();
    if (await deleteJobs(jobs)) {
      onDeleted?.();
    }
  }

  return (
    <ConfirmSheet
      visible={visible}
      variant="destructive"
      title={t("deletion.title", { count })}
      message={t("deletion.message", { count })}
      confirmLabel={t("deletion.confirm", { count })}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {children}
      {skippedCount > 0 && (
        <Banner tone="warning" message={t("deletion.skipped", { count: skippedCount })} />
      )}
    </ConfirmSheet>
  );
}
