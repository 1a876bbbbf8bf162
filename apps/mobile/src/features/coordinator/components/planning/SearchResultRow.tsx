import { hasAssignment } from "@meterway/domain";
import { memo } from "react";
import type { ReactElement } from "react";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { useAssigneeName } from "../../hooks/assignment/useAssigneeName";
import { JobCheckbox } from "./JobCheckbox";
import type { JobCheckboxProps } from "./JobCheckbox";
import { PlanningJobRow } from "./PlanningJobRow";

export const SearchResultRow = memo(function SearchResultRow({
  job,
  isSelected,
  onToggle,
}: JobCheckboxProps): ReactElement {
  const { formatDate } = useFormatters();
  const getAssigneeName = useAssigneeName();
  const details = hasAssignment(job)
    ? joinDetails(getAssigneeName(job), formatDate(job.plannedDate, "weekdayDayMonthShort"))
    : job.clientReference;

  return (
    <PlanningJobRow job={job} details={details} isHighlighted={isSelected}>
      <JobCheckbox job={job} isSelected={isSelected} onToggle={onToggle} />
    </PlanningJobRow>
  );
});
