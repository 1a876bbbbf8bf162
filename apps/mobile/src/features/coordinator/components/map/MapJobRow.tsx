import { hasAssignment, hasCoordinates } from "@meterway/domain";
import { memo } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { selectToday } from "../../../../store";
import { useAssigneeName } from "../../hooks/assignment/useAssigneeName";
import type { MapEntry } from "../../selectors/mapFilters";
import { JobRow } from "../jobs/JobRow";
import type { JobRowProps } from "../jobs/JobRow";

export interface MapJobRowProps extends MapEntry {
  variant: JobRowProps["variant"];
  onOpen?: (jobId: string) => void;
}

export const MapJobRow = memo(function MapJobRow({
  job,
  site,
  variant,
  onOpen,
}: MapJobRowProps): ReactElement {
  const { t } = useTranslation("map");
  const { formatDate } = useFormatters();
  const getAssigneeName = useAssigneeName();
  const today = useAppSelector(selectToday);
  const details = joinDetails(
    hasAssignment(job) && getAssigneeName(job),
    job.plannedDate !== today && formatDate(job.plannedDate, "weekdayDayMonthShort"),
    t(`precision.${hasCoordinates(site) ? site.precision : "none"}`),
  );

  return (
    <JobRow
      job={job}
      site={site}
      details={details}
      identifier={site.meterSerial}
      variant={variant}
      onPress={onOpen && (() => onOpen(job.id))}
    />
  );
});
