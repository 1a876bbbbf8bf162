import type { Assignment, CalendarDate, Job } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "../../../../shared/ui";
import { AssigneeField } from "../assignment/AssigneeField";

interface ReopenAssigneeFieldProps {
  jobs: Job[];
  plannedDate: CalendarDate;
  /** Null keeps each job's assignment. */
  value: Assignment | null;
  onChange: (assignment: Assignment | null) => void;
}

export function ReopenAssigneeField({
  jobs,
  plannedDate,
  value,
  onChange,
}: ReopenAssigneeFieldProps): ReactElement {
  const { t } = useTranslation("review");
  const isSingleJob = jobs.length === 1;
  const firstAssignment = {
    crewId: jobs[0]?.crewId ?? null,
    assigneeId: jobs[0]?.assigneeId ?? null,
  };

  return (
    <>
      {!isSingleJob && (
        <SwitchRow
          title={t("revisit.keepAssignments")}
          value={value === null}
          onChange={(isKept) => onChange(isKept ? null : firstAssignment)}
        />
      )}
      {(isSingleJob || value !== null) && (
        <AssigneeField
          value={value ?? firstAssignment}
          plannedDate={plannedDate}
          onChange={onChange}
        />
      )}
    </>
  );
}
