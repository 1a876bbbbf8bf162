import {
  calendarDateSchema,
  countDaysInRange,
  idSchema,
  jobsPerDaySchema,
  listPlanDates,
  MAX_PLAN_DAY_COUNT,
} from "@meterway/domain";
import type { DateRange } from "@meterway/domain";
import type { TFunction } from "i18next";
import { z } from "zod";
import type { PlanOptions } from "../../selectors/planningAutomatic";

export interface AutoPlanValues extends DateRange {
  contractId: string | null;
  crewIds: string[];
  /** 1 is Monday. */
  weekdays: number[];
  jobsPerDay: string;
}

export function createAutoPlanSchema(
  t: TFunction<"autoPlan">,
): z.ZodType<PlanOptions, AutoPlanValues> {
  return z
    .object({
      contractId: idSchema.nullable(),
      crewIds: z.array(idSchema).min(1, t("validation.noCrew")),
      from: calendarDateSchema,
      to: calendarDateSchema,
      weekdays: z.array(z.int()),
      jobsPerDay: z
        .string()
        .trim()
        .regex(/^\d+$/, t("validation.wholeNumber"))
        .transform(Number)
        .pipe(jobsPerDaySchema),
    })
    .refine(({ from, to }) => from <= to, {
      path: ["to"],
      error: t("validation.reversedRange"),
      abort: true,
    })
    .refine((range) => countDaysInRange(range) <= MAX_PLAN_DAY_COUNT, {
      path: ["to"],
      error: t("validation.rangeTooLong", { maximum: MAX_PLAN_DAY_COUNT }),
      abort: true,
    })
    .refine((values) => listPlanDates(values, values.weekdays).length > 0, {
      path: ["weekdays"],
      error: t("validation.noDay"),
    })
    .transform(({ from, to, weekdays, ...options }) => ({
      ...options,
      dates: listPlanDates({ from, to }, weekdays),
    }));
}
