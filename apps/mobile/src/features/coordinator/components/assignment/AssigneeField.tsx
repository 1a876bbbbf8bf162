import type { Assignment, CalendarDate } from "@meterway/domain";
import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { SelectField } from "../../../../shared/ui";
import type { FieldHandle } from "../../../../shared/ui";
import { useAssigneeName } from "../../hooks/assignment/useAssigneeName";
import { useAssigneeOptions } from "../../hooks/assignment/useAssigneeOptions";

const NO_ASSIGNMENT: Assignment = { crewId: null, assigneeId: null };

interface AssigneeFieldProps {
  value: Assignment;
  onChange: (assignment: Assignment) => void;
  /** When given, each option shows its job count on this date. */
  plannedDate?: CalendarDate;
  label?: string;
  hint?: string;
  error?: string;
  disabled?: boolean;
  ref?: Ref<FieldHandle>;
}

/** Chooses a crew, a single technician or nobody. */
export function AssigneeField({
  value,
  onChange,
  plannedDate,
  label,
  ...fieldProps
}: AssigneeFieldProps): ReactElement {
  const { t } = useTranslation("planning");
  const getAssigneeName = useAssigneeName();
  const options = useAssigneeOptions(plannedDate);

  return (
    <SelectField<string | null>
      {...fieldProps}
      label={label ?? t("assignee.label")}
      icon="groups"
      // A disabled technician is not an option, but may still hold the job.
      placeholder={getAssigneeName(value)}
      options={[
        { value: null, label: getAssigneeName(NO_ASSIGNMENT), icon: "inbox", tone: "neutral" },
        ...options,
      ]}
      value={value.crewId ?? value.assigneeId}
      onChange={(id) =>
        onChange(options.find((option) => option.value === id)?.assignment ?? NO_ASSIGNMENT)
      }
    />
  );
}
