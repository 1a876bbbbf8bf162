import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { Banner, Card, DateField, FormField } from "../../../../shared/ui";
import { selectToday } from "../../../../store";
import type { JobFormValues } from "../../hooks/jobs/jobFormSchema";
import { AssigneeField } from "../assignment/AssigneeField";

interface ScheduleFieldsCardProps {
  isLocked: boolean;
}

export function ScheduleFieldsCard({ isLocked }: ScheduleFieldsCardProps): ReactElement {
  const { t } = useTranslation("jobs");
  const { control } = useFormContext<JobFormValues>();
  const plannedDate = useWatch({ control, name: "plannedDate" });
  const today = useAppSelector(selectToday);

  return (
    <Card title={t("editor.schedule")}>
      {isLocked && <Banner tone="neutral" icon="lock-outline" message={t("editor.locked")} />}
      <FormField
        control={control}
        name="plannedDate"
        render={(binding) => (
          <DateField
            {...binding}
            label={t("fields.date")}
            today={today}
            minDate={today}
            disabled={isLocked}
          />
        )}
      />
      <FormField
        control={control}
        name="assignment"
        render={(binding) => (
          <AssigneeField {...binding} plannedDate={plannedDate} disabled={isLocked} />
        )}
      />
    </Card>
  );
}
