import { isJobOverdue } from "@meterway/domain";
import type { Job } from "@meterway/domain";
import { useAppSelector } from "../../../../connected/runtime";
import { selectToday } from "../../../../store";

export const OVERDUE_APPEARANCE = { icon: "history", tone: "error" } as const;

export function useIsOverdue(job: Job): boolean {
  return useAppSelector((state) => isJobOverdue(job, selectToday(state)));
}
