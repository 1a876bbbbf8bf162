import type { CalendarDate, Job, Workday } from "@meterway/domain";
import type { RefObject } from "react";
import type { View } from "react-native";
import type { Haptics } from "../../../../platform/haptics/Haptics";
import { computeScrollStep, findAreaAt } from "./dragGeometry";
import type { Point, Rectangle } from "./dragGeometry";

export type DropTarget =
  | { kind: "workday"; workday: Workday }
  | { kind: "date"; date: CalendarDate }
  | { kind: "unassigned" }
  | { kind: "index"; index: number }
  /** The job was released without having been moved. */
  | { kind: "source" };

export type ViewRef = RefObject<Pick<View, "measureInWindow"> | null>;

/** A view that offers `job` for dragging, accepts a drop as `target`, or both. */
export interface DragRegion {
  viewRef: ViewRef;
  viewportRef: ViewRef | null;
  job?: Job;
  target?: DropTarget;
}

export interface ScrollRegion {
  viewportRef: ViewRef;
  scrollBy: (distance: number) => void;
}

interface Drag {
  job: Job;
  /** The window position of the gesture's view. */
  origin: Point;
  startPoint: Point;
  point: Point;
  hasMoved: boolean;
}

const UPDATE_INTERVAL_MS = 32;
const MIN_MOVE_DISTANCE = 12;

function measureView({ current: view }: ViewRef): Promise<Rectangle> {
  return new Promise((resolve) => {
    if (view) {
      view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height }));
    } else {
      resolve({ x: 0, y: 0, width: 0, height: 0 });
    }
  });
}

function toWindowPoint({ origin, point }: Pick<Drag, "origin" | "point">): Point {
  return { x: origin.x + point.x, y: origin.y + point.y };
}

/**
 * The state of one screen's drag, kept outside React so that a move re-renders only the regions
 * that it enters and leaves. Points are relative to the gesture's view.
 */
export class DragController {
  readonly regions = new Set<DragRegion>();
  readonly scrollRegions = new Set<ScrollRegion>();
  private readonly listeners = new Set<() => void>();
  private readonly haptics: Haptics;
  private drag: Drag | null = null;
  private hoveredViewRef: ViewRef | undefined;
  private isGestureActive = false;
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(haptics: Haptics) {
    this.haptics = haptics;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly getDraggedJob = (): Job | undefined => this.drag?.job;

  isHovered(viewRef: ViewRef): boolean {
    return this.hoveredViewRef === viewRef;
  }

  /** Picks up the job at `point`, if there is one. */
  async startDrag(gestureViewRef: ViewRef, point: Point): Promise<void> {
    this.isGestureActive = true;
    const origin = await measureView(gestureViewRef);
    const source = await this.findRegion("job", toWindowPoint({ origin, point }));
    if (source?.job && this.isGestureActive && !this.drag) {
      const drag = { job: source.job, origin, startPoint: point, point, hasMoved: false };
      this.drag = drag;
      // A list scrolls under a finger that rests, so move events alone would not be enough.
      this.timer = setInterval(() => void this.updateDrag(drag), UPDATE_INTERVAL_MS);
      this.haptics.playFeedback("tick");
      this.notifyListeners();
    }
  }

  moveDrag(point: Point): void {
    if (this.drag) {
      const { startPoint } = this.drag;
      this.drag.point = point;
      this.drag.hasMoved ||=
        Math.hypot(point.x - startPoint.x, point.y - startPoint.y) >= MIN_MOVE_DISTANCE;
    }
  }

  /** Resolves with null if no job was dragged, or if it was released outside every target. */
  async finishDrag(): Promise<{ job: Job; target: DropTarget } | null> {
    const { drag } = this;
    const target = drag && (await this.findTarget(drag));
    this.resetDrag();
    return drag && target ? { job: drag.job, target } : null;
  }

  resetDrag(): void {
    clearInterval(this.timer);
    this.isGestureActive = false;
    this.drag = null;
    this.hoveredViewRef = undefined;
    this.notifyListeners();
  }

  private async findTarget(drag: Drag): Promise<DropTarget | undefined> {
    if (!drag.hasMoved) {
      return { kind: "source" };
    }
    return (await this.findRegion("target", toWindowPoint(drag)))?.target;
  }

  private async findRegion(
    property: "job" | "target",
    windowPoint: Point,
  ): Promise<DragRegion | undefined> {
    const areas = await Promise.all(
      [...this.regions]
        .filter((region) => region[property])
        .map(async (region) => ({
          region,
          bounds: await measureView(region.viewRef),
          viewport: region.viewportRef && (await measureView(region.viewportRef)),
        })),
    );
    return findAreaAt(areas, windowPoint)?.region;
  }

  private async updateDrag(drag: Drag): Promise<void> {
    if (!drag.hasMoved) {
      return;
    }
    const windowPoint = toWindowPoint(drag);
    await this.scrollLists(windowPoint);
    const viewRef = (await this.findRegion("target", windowPoint))?.viewRef;
    if (this.drag === drag && viewRef !== this.hoveredViewRef) {
      this.hoveredViewRef = viewRef;
      if (viewRef) {
        this.haptics.playFeedback("tick");
      }
      this.notifyListeners();
    }
  }

  private async scrollLists(windowPoint: Point): Promise<void> {
    for (const { viewportRef, scrollBy } of this.scrollRegions) {
      const step = computeScrollStep(await measureView(viewportRef), windowPoint);
      if (step !== 0) {
        scrollBy(step);
      }
    }
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
