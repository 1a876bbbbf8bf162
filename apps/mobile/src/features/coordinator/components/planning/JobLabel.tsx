import type { Job } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../../shared/ui";
import { useJobAddress } from "../../hooks/planning/useJobAddress";

interface JobLabelProps {
  job: Job;
}

export function JobLabel({ job }: JobLabelProps): ReactElement {
  const { t } = useTranslation();
  const address = useJobAddress(job);
  return (
    <>
      <AppText variant="calloutStrong" numberOfLines={3}>
        {address}
      </AppText>
      <AppText variant="secondary" numberOfLines={1}>
        {t(`jobType.${job.type}`)}
      </AppText>
    </>
  );
}
