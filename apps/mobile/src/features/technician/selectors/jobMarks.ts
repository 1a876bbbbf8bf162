import { hasCoordinates } from "@meterway/domain";
import type { Job } from "@meterway/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectEditedDrafts, selectReportById } from "../../../store";
import type { RootState } from "../../../store";

const selectEditedDraftJobIds = createSelector(
  [selectEditedDrafts],
  (drafts) => new Set(drafts.map((draft) => draft.jobId)),
);

export function selectHasEditedDraft(state: RootState, jobId: string): boolean {
  return selectEditedDraftJobIds(state).has(jobId);
}

export function selectIsClosedWithoutPosition(state: RootState, job: Job): boolean {
  const report = selectReportById(state, job.reportId);
  return report !== undefined && !hasCoordinates(report);
}
