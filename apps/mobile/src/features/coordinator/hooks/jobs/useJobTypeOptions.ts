import { JOB_TYPES } from "@meterway/domain";
import type { JobType } from "@meterway/domain";
import { useTranslation } from "react-i18next";
import type { Option } from "../../../../shared/ui";

export function useJobTypeOptions(): Option<JobType>[] {
  const { t } = useTranslation();
  return JOB_TYPES.map((value) => ({ value, label: t(`jobType.${value}`) }));
}
