import {
  buildAssignChange,
  buildDeleteChange,
  buildRescheduleChange,
  buildUnassignChange,
} from "@meterway/domain";
import type { BulkChange, CalendarDate, Job, Workday } from "@meterway/domain";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../../connected/requests/useCommandRunner";
import { useAppStore, useCommands } from "../../../../connected/runtime";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { useToast } from "../../../../shared/ui";
import { selectJobs } from "../../../../store";
import { useAssigneeName } from "./useAssigneeName";
import { useUndoableSubmit } from "./useUndoableSubmit";

/** Each function reports its result in a toast, and resolves with false if saving failed. */
interface JobChanges {
  assignJobs: (jobs: readonly Job[], workday: Workday) => Promise<boolean>;
  rescheduleJobs: (jobs: readonly Job[], plannedDate: CalendarDate) => Promise<boolean>;
  unassignJobs: (jobs: readonly Job[]) => Promise<boolean>;
  /** Has no Undo; `DeleteJobsSheet` asks first. */
  deleteJobs: (jobs: readonly Job[]) => Promise<boolean>;
}

export function useJobChanges(): JobChanges {
  const { t } = useTranslation("planning");
  const { formatDate } = useFormatters();
  const { submitMutations } = useCommands();
  const { showToast } = useToast();
  const store = useAppStore();
  const runCommand = useCommandRunner();
  const submitWithUndo = useUndoableSubmit();
  const getAssigneeName = useAssigneeName();

  async function submitChange(
    { mutations, skippedJobs }: BulkChange,
    formatMessage: (count: number) => string,
  ): Promise<boolean> {
    const skippedText = skippedJobs.length > 0 && t("toast.skipped", { count: skippedJobs.length });
    if (mutations.length === 0) {
      showToast(joinDetails(t("toast.unchanged"), skippedText));
      return true;
    }
    return submitWithUndo(mutations, joinDetails(formatMessage(mutations.length), skippedText));
  }

  return {
    assignJobs(jobs, workday) {
      const change = buildAssignChange(jobs, workday, selectJobs(store.getState()));
      const name = getAssigneeName(workday);
      const date = formatDate(workday.plannedDate, "weekdayDayMonthShort");
      return submitChange(change, (count) => t("toast.assigned", { count, name, date }));
    },

    rescheduleJobs(jobs, plannedDate) {
      const change = buildRescheduleChange(jobs, plannedDate, selectJobs(store.getState()));
      const date = formatDate(plannedDate, "weekdayDayMonthShort");
      return submitChange(change, (count) => t("toast.rescheduled", { count, date }));
    },

    unassignJobs(jobs) {
      return submitChange(buildUnassignChange(jobs), (count) => t("toast.unassigned", { count }));
    },

    deleteJobs(jobs) {
      const { mutations } = buildDeleteChange(jobs);
      return runCommand(async () => {
        await submitMutations(mutations);
        showToast(t("toast.deleted", { count: mutations.length }));
      });
    },
  };
}
