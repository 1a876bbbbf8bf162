import type { Job, Site } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { StackHeader, StatusChip } from "../../../../shared/ui";
import { selectTodayStops } from "../../selectors/stops";

interface JobHeaderProps {
  job: Job;
  site: Site;
}

export function JobHeader({ job, site }: JobHeaderProps): ReactElement {
  const { t } = useTranslation(["myDay", "common"]);
  const { formatDate } = useFormatters();
  const todayJobs = useAppSelector(selectTodayStops);
  const stopIndex = todayJobs.findIndex(({ id }) => id === job.id);
  const schedule =
    stopIndex === -1
      ? formatDate(job.plannedDate, "weekdayDayMonthShort")
      : t("job.stopOfTotal", { stopNumber: stopIndex + 1, stopCount: todayJobs.length });

  return (
    <StackHeader
      title={site.address}
      subtitle={joinDetails(t(`common:jobType.${job.type}`), schedule)}
      trailing={<StatusChip status={job.status} />}
    />
  );
}
