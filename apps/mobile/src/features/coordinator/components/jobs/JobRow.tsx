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
  /** Tells the jobs at one address apart, on a line of its own. */
  identifier: string | null;
  variant?: "surface" | "inset" | "plain";
  onPress?: () => void;
}

export function JobRow({ job, site, details, identifier, ...rowProps }: JobRowProps): ReactElement {
  const { t } = useTranslation();
  const summary = joinDetails(t(`jobType.${job.type}`), details);

  return (
    <ListRow
      {...rowProps}
      title={site.address}
      titleLineCount={3}
      subtitle={identifier ? `${summary}\n${identifier}` : summary}
      trailing={<StatusChip status={job.status} />}
    />
  );
}
