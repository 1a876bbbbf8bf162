import { createDraft, isDraftUntouched, isJobClosed } from "@meterway/domain";
import type { Job, ReportDraft, Site } from "@meterway/domain";
import { useState } from "react";
import { useAppStore, useCommands } from "../../../../connected/runtime";
import { useServices } from "../../../../platform/ServicesProvider";
import { selectDraftByJobId } from "../../../../store";

/**
 * Returns the draft that the editor opens with. An edited one is resumed whatever became of its job.
 * An untouched one is replaced, because the site may have changed. A closed job gets no new one.
 */
export function useInitialDraft(job: Job | undefined, site: Site | undefined): ReportDraft | null {
  const store = useAppStore();
  const { device } = useServices();
  const { getTimestamp } = useCommands();

  const [initialDraft] = useState(() => {
    if (!job || !site) {
      return null;
    }
    const storedDraft = selectDraftByJobId(store.getState(), job.id);
    if (storedDraft && !isDraftUntouched(storedDraft)) {
      return storedDraft;
    }
    return isJobClosed(job.status)
      ? null
      : createDraft({ id: device.createId(), job, site, startedAt: getTimestamp() });
  });
  return initialDraft;
}
