import { buildApproveMutation, canApproveJob } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../../connected/requests/useCommandRunner";
import { useServices } from "../../../../platform/ServicesProvider";
import { Button, EqualColumns, useToast } from "../../../../shared/ui";
import type { LoadedJobRecords } from "../../hooks/jobs/useJobRecords";
import { ReopenSheet } from "./ReopenSheet";

interface DecisionActionsProps {
  /** The job's status must be completed or failed. */
  records: LoadedJobRecords;
  disabled: boolean;
  onDecided: () => void;
}

export function DecisionActions({
  records,
  disabled,
  onDecided,
}: DecisionActionsProps): ReactElement {
  const { t } = useTranslation("review");
  const { showToast } = useToast();
  const { haptics } = useServices();
  const runCommand = useCommandRunner();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { job, site, submitMutations } = records;
  const canApprove = canApproveJob(job.status);
  const openSheet = (): void => setIsSheetOpen(true);

  async function approveJob(): Promise<void> {
    if (await runCommand(() => submitMutations([buildApproveMutation(job)]))) {
      haptics.playFeedback("success");
      showToast(t("decision.approved", { address: site.address }));
      onDecided();
    }
  }

  return (
    <>
      {canApprove ? (
        <EqualColumns>
          <Button
            variant="tonal"
            label={t("reopen.title")}
            disabled={disabled}
            onPress={openSheet}
          />
          <Button
            icon="done-all"
            label={t("decision.approve")}
            disabled={disabled}
            onPress={approveJob}
          />
        </EqualColumns>
      ) : (
        <Button
          icon="event-repeat"
          label={t("revisit.title", { count: 1 })}
          disabled={disabled}
          onPress={openSheet}
        />
      )}
      {isSheetOpen && (
        <ReopenSheet
          purpose={canApprove ? "reopen" : "revisit"}
          jobs={[job]}
          subtitle={site.address}
          submitMutations={submitMutations}
          onSaved={onDecided}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
