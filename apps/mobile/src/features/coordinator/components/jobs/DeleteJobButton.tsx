import type { Job } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { useAppNavigation } from "../../../../shared/navigation";
import { Button, ListRow } from "../../../../shared/ui";
import { DeleteJobsSheet } from "../assignment/DeleteJobsSheet";

interface DeleteJobButtonProps {
  job: Job;
  address: string;
}

export function DeleteJobButton({ job, address }: DeleteJobButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="dangerTonal"
        icon="delete-outline"
        label={t("actions.delete")}
        onPress={() => setIsConfirming(true)}
      />
      <DeleteJobsSheet
        visible={isConfirming}
        jobs={[job]}
        onDeleted={() => navigation.goBack()}
        onClose={() => setIsConfirming(false)}
      >
        <ListRow
          variant="inset"
          title={address}
          subtitle={joinDetails(
            t(`jobType.${job.type}`),
            job.clientReference,
            formatDate(job.plannedDate),
          )}
        />
      </DeleteJobsSheet>
    </>
  );
}
