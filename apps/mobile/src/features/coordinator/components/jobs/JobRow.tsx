import type { Job, Site } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails } from "../../../../shared/format";
import { ListRow, StatusChip } from "../../../../shared/ui";

export interface JobRowProps {
  job: Job;
  site: Site;
  /** Follows the job's type. */
  details: string;
  variant?: "surface" | "inset" | "plain";
  onPress?: () => void;
}

export function JobRow({ job, site, details, ...rowProps }: JobRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ListRow
      {...rowProps}
      title={site.address}
      titleLineCount={3}
      subtitle={joinDetails(t(`jobType.${job.type}`), details)}
      trailing={<StatusChip status={job.status} />}
    />
  );
}
