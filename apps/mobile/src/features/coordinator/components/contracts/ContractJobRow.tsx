import { memo } from "react";
import type { ReactElement } from "react";
import { useFormatters } from "../../../../shared/format";
import { useAppNavigation } from "../../../../shared/navigation";
import type { ContractJobEntry } from "../../selectors/contractJobs";
import { JobRow } from "../jobs/JobRow";

export const ContractJobRow = memo(function ContractJobRow({
  job,
  site,
}: ContractJobEntry): ReactElement {
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();

  return (
    <JobRow
      job={job}
      site={site}
      details={formatDate(job.plannedDate)}
      identifier={job.clientReference ?? site.meterSerial}
      onPress={() => navigation.navigate("JobOverview", { jobId: job.id })}
    />
  );
});
