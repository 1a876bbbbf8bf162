import { memo } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { useAppNavigation } from "../../../../shared/navigation";
import { ListRow, StatusChip } from "../../../../shared/ui";
import type { ContractJobEntry } from "../../selectors/contractJobs";

export const ContractJobRow = memo(function ContractJobRow({
  job,
  site,
}: ContractJobEntry): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const details = joinDetails(t(`jobType.${job.type}`), formatDate(job.plannedDate));

  return (
    <ListRow
      title={site.address}
      subtitle={job.clientReference ? `${details}\n${job.clientReference}` : details}
      titleLineCount={2}
      trailing={<StatusChip status={job.status} />}
      onPress={() => navigation.navigate("JobOverview", { jobId: job.id })}
    />
  );
});
