import { z } from "zod";
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from "../limits";
import { calendarDateSchema, createTextSchema, idSchema, recordShape } from "../values/fields";

export const contractFieldsSchema = z.object({
  clientName: createTextSchema(MAX_NAME_LENGTH).min(1),
  code: createTextSchema(MAX_LABEL_LENGTH).min(1),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema.nullable(),
  status: z.enum(["open", "closed"]),
});

export const contractSchema = contractFieldsSchema.extend(recordShape);

/** Server totals over all of a contract's jobs, including those outside the phone's scope. */
export const contractProgressSchema = z.object({
  contractId: idSchema,
  totalCount: z.int(),
  /** Completed and approved jobs. */
  completedCount: z.int(),
  failedCount: z.int(),
});

export type ContractFields = z.infer<typeof contractFieldsSchema>;
export type Contract = z.infer<typeof contractSchema>;
export type ContractProgress = z.infer<typeof contractProgressSchema>;

export function isContractPeriodValid(period: Pick<Contract, "startDate" | "endDate">): boolean {
  return period.endDate === null || period.startDate <= period.endDate;
}
