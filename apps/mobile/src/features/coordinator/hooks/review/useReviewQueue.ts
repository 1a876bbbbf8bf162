import { canReopenJob } from "@meterway/domain";
import { useEffect, useState } from "react";
import { useAppStore } from "../../../../connected/runtime";
import type { ScreenPropsOf } from "../../../../shared/navigation";
import { selectJobById } from "../../../../store";

/** Longer than a double tap, whose second tap would otherwise decide the next report. */
export const DECISION_COOLDOWN_MS = 600;

export interface ReviewQueue {
  index: number;
  reportCount: number;
  isCoolingDown: boolean;
  showReport: (index: number) => void;
  /** Shows the next undecided report, or leaves the screen if there is none. */
  advanceQueue: () => void;
}

export function useReviewQueue({ navigation, route }: ScreenPropsOf<"ReportReview">): ReviewQueue {
  const store = useAppStore();
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  const { jobId, jobIds = [jobId] } = route.params;
  const index = jobIds.indexOf(jobId);

  useEffect(() => {
    if (!isCoolingDown) {
      return;
    }
    const timer = setTimeout(() => setIsCoolingDown(false), DECISION_COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [isCoolingDown]);

  function isUndecided(id: string): boolean {
    const job = selectJobById(store.getState(), id);
    return job !== undefined && canReopenJob(job.status);
  }

  function advanceQueue(): void {
    // The user may have left while the decision was being saved.
    if (!navigation.isFocused()) {
      return;
    }
    const nextJobId = jobIds.slice(index + 1).find(isUndecided);
    if (nextJobId) {
      setIsCoolingDown(true);
      navigation.setParams({ jobId: nextJobId });
    } else {
      navigation.goBack();
    }
  }

  return {
    index,
    reportCount: jobIds.length,
    isCoolingDown,
    showReport: (reportIndex) => navigation.setParams({ jobId: jobIds[reportIndex] ?? jobId }),
    advanceQueue,
  };
}
