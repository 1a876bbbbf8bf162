import { buildMoveToIndexMutations, MAX_ROUTE_JOB_COUNT, shortenRoute } from "@meterway/domain";
import type { Job, Workday } from "@meterway/domain";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../../connected/requests/useCommandRunner";
import { useAppStore, useCommands } from "../../../../connected/runtime";
import { useFormatters } from "../../../../shared/format";
import { useToast } from "../../../../shared/ui";
import { selectPlanningJobs, selectWorkdayJobs } from "../../selectors/planning";
import { useUndoableSubmit } from "../assignment/useUndoableSubmit";
import { waitForPaint } from "../waitForPaint";

interface WorkdayOrder {
  moveJob: (job: Job, targetIndex: number) => Promise<void>;
  shortenWorkdayRoute: () => Promise<void>;
}

export function useWorkdayOrder(workday: Workday): WorkdayOrder {
  const { t } = useTranslation("planning");
  const { formatDistance } = useFormatters();
  const { submitMutations } = useCommands();
  const { showToast } = useToast();
  const store = useAppStore();
  const runCommand = useCommandRunner();
  const submitWithUndo = useUndoableSubmit();

  const moveJob = useCallback(
    async (job: Job, targetIndex: number) => {
      const jobs = selectWorkdayJobs(store.getState(), workday);
      const mutations = buildMoveToIndexMutations(jobs, job.id, targetIndex);
      if (mutations.length > 0) {
        await runCommand(() => submitMutations(mutations));
      }
    },
    [store, workday, runCommand, submitMutations],
  );

  async function shortenWorkdayRoute(): Promise<void> {
    await waitForPaint();
    const state = store.getState();
    const jobs = selectPlanningJobs(state, selectWorkdayJobs(state, workday));
    if (jobs.length > MAX_ROUTE_JOB_COUNT) {
      showToast(t("route.tooLong", { maximum: MAX_ROUTE_JOB_COUNT }));
      return;
    }
    const { mutations, distanceBeforeM, distanceAfterM } = shortenRoute(jobs);
    if (mutations.length === 0) {
      showToast(t("route.unchanged"));
      return;
    }
    const message =
      distanceAfterM < distanceBeforeM
        ? t("route.shortened", {
            saved: formatDistance(distanceBeforeM - distanceAfterM),
            distance: formatDistance(distanceAfterM),
          })
        : t("route.sortedByAddress");
    await submitWithUndo(mutations, message);
  }

  return { moveJob, shortenWorkdayRoute };
}
