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

  return (
    <ListRow
      title={site.address}
      subtitle={joinDetails(
        t(`jobType.${job.type}`),
        formatDate(job.plannedDate),
        job.clientReference,
      )}
      titleLineCount={2}
      trailing={<StatusChip status={job.status} />}
      onPress={() => navigation.navigate("JobOverview", { jobId: job.id })}
    />
  );
});
