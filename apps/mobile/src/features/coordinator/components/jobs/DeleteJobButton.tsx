import type { Job } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { useAppNavigation } from "../../../../shared/navigation";
import { Button, ConfirmSheet, ListRow } from "../../../../shared/ui";
import { useJobChanges } from "../../hooks/assignment/useJobChanges";

interface DeleteJobButtonProps {
  job: Job;
  address: string;
}

export function DeleteJobButton({ job, address }: DeleteJobButtonProps): ReactElement {
  const { t } = useTranslation(["jobs", "planning", "common"]);
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const { deleteJobs } = useJobChanges();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteJob(): Promise<void> {
    setIsConfirming(false);
    if (await deleteJobs([job])) {
      navigation.goBack();
    }
  }

  return (
    <>
      <Button
        variant="dangerTonal"
        icon="delete-outline"
        label={t("common:actions.delete")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        variant="destructive"
        title={t("deletion.title")}
        message={t("planning:deletion.message", { count: 1 })}
        confirmLabel={t("deletion.confirm")}
        onConfirm={deleteJob}
        onClose={() => setIsConfirming(false)}
      >
        <ListRow
          variant="inset"
          title={address}
          subtitle={joinDetails(
            t(`common:jobType.${job.type}`),
            job.clientReference,
            formatDate(job.plannedDate),
          )}
        />
      </ConfirmSheet>
    </>
  );
}
