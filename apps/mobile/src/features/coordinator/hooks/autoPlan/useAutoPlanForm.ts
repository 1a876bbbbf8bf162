import { addCalendarDays, DAYS_PER_WEEK } from "@meterway/domain";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { useSchemaForm } from "../../../../shared/ui";
import { selectCrews, selectToday } from "../../../../store";
import { selectStaffedAssigneeIds } from "../../selectors/company";
import type { PlanOptions } from "../../selectors/planningAutomatic";
import { createAutoPlanSchema } from "./autoPlanSchema";
import type { AutoPlanValues } from "./autoPlanSchema";

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const DEFAULT_JOBS_PER_DAY = "25";

export type AutoPlanForm = UseFormReturn<AutoPlanValues, unknown, PlanOptions>;

/** Proposes one working week from today, for every crew that has an active technician. */
export function useAutoPlanForm(contractId: string | null): AutoPlanForm {
  const { t } = useTranslation("autoPlan");
  const today = useAppSelector(selectToday);
  const crews = useAppSelector(selectCrews);
  const staffedIds = useAppSelector(selectStaffedAssigneeIds);

  return useSchemaForm(createAutoPlanSchema(t), {
    contractId,
    crewIds: crews.map((crew) => crew.id).filter((id) => staffedIds.has(id)),
    from: today,
    to: addCalendarDays(today, DAYS_PER_WEEK - 1),
    weekdays: MONDAY_TO_FRIDAY,
    jobsPerDay: DEFAULT_JOBS_PER_DAY,
  });
}
