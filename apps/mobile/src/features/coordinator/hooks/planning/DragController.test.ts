import { buildJob } from "../../../../../../../test/support/builders";
import { DragController } from "./DragController";

const job = buildJob();
const target = { kind: "unassigned" } as const;
const SOURCE_POINT = { x: 50, y: 25 };
const TARGET_POINT = { x: 250, y: 25 };

function buildViewRef(x: number, y: number, width: number, height: number) {
  return { current: { measureInWindow: (report) => report(x, y, width, height) } };
}

/** The gesture's view starts 100 points below the top of the window. */
const gestureViewRef = buildViewRef(0, 100, 400, 600);
let controller: DragController;

beforeEach(() => {
  jest.useFakeTimers();
  controller = new DragController({ playFeedback: jest.fn() });
  controller.regions.add({ viewRef: buildViewRef(0, 100, 100, 50), viewportRef: null, job });
  controller.regions.add({ viewRef: buildViewRef(200, 100, 100, 50), viewportRef: null, target });
});
afterEach(() => jest.useRealTimers());

it("drops the job on the target under the pointer", async () => {
  await controller.startDrag(gestureViewRef, SOURCE_POINT);
  controller.moveDrag(TARGET_POINT);

  expect(await controller.finishDrag()).toEqual({ job, target });
});

it("drops nothing outside every target", async () => {
  await controller.startDrag(gestureViewRef, SOURCE_POINT);
  controller.moveDrag({ x: 250, y: 125 });

  expect(await controller.finishDrag()).toBeNull();
});

it("reports a job that was released without being moved", async () => {
  await controller.startDrag(gestureViewRef, SOURCE_POINT);

  expect(await controller.finishDrag()).toEqual({ job, target: { kind: "source" } });
});

it("starts no drag where there is no job", async () => {
  await controller.startDrag(gestureViewRef, TARGET_POINT);

  expect(controller.getDraggedJob()).toBeUndefined();
});

it("starts no drag if the gesture is cancelled during the measurement", async () => {
  const start = controller.startDrag(gestureViewRef, SOURCE_POINT);
  controller.resetDrag();
  await start;

  expect(controller.getDraggedJob()).toBeUndefined();
});

it("keeps scrolling a list while the pointer rests at its edge", async () => {
  const scrollBy = jest.fn();
  controller.scrollRegions.add({ viewportRef: gestureViewRef, scrollBy });
  await controller.startDrag(gestureViewRef, SOURCE_POINT);

  controller.moveDrag({ x: 250, y: 590 });
  await jest.advanceTimersToNextTimerAsync(3);

  expect(scrollBy).toHaveBeenCalledTimes(3);
});
