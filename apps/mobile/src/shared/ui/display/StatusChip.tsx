import type { JobStatus } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { STATUS_APPEARANCE } from "../../theme";
import { Chip } from "./Chip";

interface StatusChipProps {
  status: JobStatus;
}

export function StatusChip({ status }: StatusChipProps): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`jobStatus.${status}`)} {...STATUS_APPEARANCE[status]} />;
}
