import { isJobClosed } from "@meterway/domain";
import type { Job, ReportDraft } from "@meterway/domain";
import { useAppSelector } from "../../../../connected/runtime";
import { selectIsJobRemoved } from "../../../../store";

export type JobChange = "removed" | "closed" | "reopened";

/** What others have done to `job` since `draft` was begun. None of it prevents closing the draft. */
export function useJobChange(job: Job, draft: ReportDraft): JobChange | null {
  const isRemoved = useAppSelector((state) => selectIsJobRemoved(state, job.id));
  if (isRemoved) {
    return "removed";
  }
  if (isJobClosed(job.status) && job.reportId !== draft.id) {
    return "closed";
  }
  return draft.visitNumber < job.visitNumber ? "reopened" : null;
}
