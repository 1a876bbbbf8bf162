import { canMoveJob } from "@meterway/domain";
import type { Job } from "@meterway/domain";
import { createContext, useContext, useEffect, useRef, useSyncExternalStore } from "react";
import type { RefObject } from "react";
import type { View } from "react-native";
import type { DragController, DragRegion, ViewRef } from "./DragController";

interface DragRegionState {
  /** For a view with `collapsable={false}`. */
  viewRef: RefObject<View | null>;
  isDragged: boolean;
  isHovered: boolean;
}

export const DragContext = createContext<DragController | null>(null);
export const ViewportContext = createContext<ViewRef | null>(null);

export function useDragController(): DragController {
  const controller = useContext(DragContext);
  if (!controller) {
    throw new Error("useDragController requires a DragProvider ancestor");
  }
  return controller;
}

export function useDraggedJob(): Job | undefined {
  const { subscribe, getDraggedJob } = useDragController();
  return useSyncExternalStore(subscribe, getDraggedJob);
}

/** Makes a view draggable if `job` can move, and a drop target if `target` is given. */
export function useDragRegion({
  job,
  target,
}: Pick<DragRegion, "job" | "target">): DragRegionState {
  const controller = useDragController();
  const viewportRef = useContext(ViewportContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const region = { viewRef, viewportRef, job: job && canMoveJob(job) ? job : undefined, target };
    controller.regions.add(region);
    return () => void controller.regions.delete(region);
  }, [controller, viewportRef, job, target]);

  return {
    viewRef,
    isDragged: useSyncExternalStore(
      controller.subscribe,
      () => job !== undefined && controller.getDraggedJob()?.id === job.id,
    ),
    isHovered: useSyncExternalStore(controller.subscribe, () => controller.isHovered(viewRef)),
  };
}
