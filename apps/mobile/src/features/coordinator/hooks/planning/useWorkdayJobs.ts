import { canMoveJob } from "@meterway/domain";
import type { Job, Workday } from "@meterway/domain";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../../../connected/runtime";
import { selectWorkdayJobs } from "../../selectors/planning";

const PREVIEW_JOB_COUNT = 2;

/** In planned order. A change to another workday causes no render. */
export function useWorkdayJobs(workday: Workday): Job[] {
  return useAppSelector((state) => selectWorkdayJobs(state, workday), shallowEqual);
}

/** Returns the jobs that stand for a workday on the board: from the first open one onwards. */
export function listPreviewJobs(workdayJobs: readonly Job[]): Job[] {
  const lastStartIndex = workdayJobs.length - PREVIEW_JOB_COUNT;
  const startIndex = Math.max(0, Math.min(workdayJobs.findIndex(canMoveJob), lastStartIndex));
  return workdayJobs.slice(startIndex, startIndex + PREVIEW_JOB_COUNT);
}
