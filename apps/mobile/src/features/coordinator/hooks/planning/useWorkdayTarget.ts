import { getWorkdayKey } from "@meterway/domain";
import type { Workday } from "@meterway/domain";
import { useSyncExternalStore } from "react";
import { useAppSelector } from "../../../../connected/runtime";
import { selectToday } from "../../../../store";
import { useDragController, useDragRegion } from "./useDrag";

/** Makes a view the drop target of `workday`, unless it is past or holds the dragged job. */
export function useWorkdayTarget(workday: Workday): ReturnType<typeof useDragRegion> {
  const { subscribe, getDraggedJob } = useDragController();
  const isPast = useAppSelector((state) => workday.plannedDate < selectToday(state));
  const isSource = useSyncExternalStore(subscribe, () => {
    const job = getDraggedJob();
    return job !== undefined && getWorkdayKey(job) === getWorkdayKey(workday);
  });
  return useDragRegion({ target: isPast || isSource ? undefined : { kind: "workday", workday } });
}
