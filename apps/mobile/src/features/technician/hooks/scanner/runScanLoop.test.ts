import axios from "axios";
import { StandInImages } from "../../../../../../../dev/standins/camera/StandInImages";
import { ControlledDevice } from "../../../../../../../dev/standins/core/ControlledDevice";
import { MemoryFileStore } from "../../../../../../../dev/standins/core/MemoryFileStore";
import {
  FRAME_DELAY_MS,
  MAX_CONSECUTIVE_FAILURE_COUNT,
  RECOGNITION_TIMEOUT_MS,
  SCAN_TIME_LIMIT_MS,
  runScanLoop,
} from "./runScanLoop";

const LINES = ["Nr. 46260789"];

function createScanner() {
  const files = new MemoryFileStore(axios.create());
  const images = new StandInImages(files);
  const capturePhoto = jest.fn(async () =>
    images.addImage({ width: 4000, height: 3000, lines: LINES }),
  );
  const recognizeLines = jest.fn((uri: string) => images.recognizeLines(uri));
  const onFrame = jest.fn();
  const controller = new AbortController();
  const startLoop = () =>
    runScanLoop(
      {
        device: new ControlledDevice(),
        files,
        imageEditor: images,
        textRecognizer: { recognizeLines },
      },
      { camera: { capturePhoto }, abortSignal: controller.signal, onFrame },
    );
  return { files, capturePhoto, recognizeLines, onFrame, controller, startLoop };
}

function createSlowRecognition(durationMs: number) {
  return () => new Promise<string[]>((resolve) => setTimeout(resolve, durationMs, LINES));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("reports the lines of each frame", async () => {
  const { startLoop, onFrame } = createScanner();

  startLoop();
  await jest.advanceTimersByTimeAsync(FRAME_DELAY_MS);

  expect(onFrame.mock.calls).toEqual([[LINES], [LINES]]);
});

it("deletes the files of a recognized frame", async () => {
  const { startLoop, files } = createScanner();

  startLoop();
  await jest.advanceTimersByTimeAsync(FRAME_DELAY_MS);

  expect(files.bytesByUri.size).toBe(0);
});

it("deletes the files of a frame whose recognition fails", async () => {
  const { startLoop, files, recognizeLines } = createScanner();
  recognizeLines.mockRejectedValue(new Error("Module is not linked"));

  startLoop();
  await jest.runAllTimersAsync();

  expect(files.bytesByUri.size).toBe(0);
});

it("keeps the file of a timed-out recognition that is still pending", async () => {
  const { startLoop, files, recognizeLines } = createScanner();
  recognizeLines.mockImplementationOnce(createSlowRecognition(2 * RECOGNITION_TIMEOUT_MS));

  startLoop();
  await jest.advanceTimersByTimeAsync(RECOGNITION_TIMEOUT_MS + FRAME_DELAY_MS);

  expect([...files.bytesByUri.keys()]).toEqual(recognizeLines.mock.calls[0]);
});

it("starts no capture while a frame is being recognized", async () => {
  const { startLoop, capturePhoto, recognizeLines } = createScanner();
  recognizeLines.mockImplementation(createSlowRecognition(5 * FRAME_DELAY_MS));

  startLoop();
  await jest.advanceTimersByTimeAsync(4 * FRAME_DELAY_MS);

  expect(capturePhoto).toHaveBeenCalledTimes(1);
});

it("drops the pending frame when aborted", async () => {
  const { startLoop, controller, onFrame } = createScanner();

  const result = startLoop();
  controller.abort();

  expect(await result).toBe("aborted");
  expect(onFrame).not.toHaveBeenCalled();
});

it("continues after a single failed capture", async () => {
  const { startLoop, capturePhoto, onFrame } = createScanner();
  capturePhoto.mockRejectedValueOnce(new Error("Camera is busy"));

  startLoop();
  await jest.advanceTimersByTimeAsync(FRAME_DELAY_MS);

  expect(onFrame).toHaveBeenCalledTimes(1);
});

it("fails after MAX_CONSECUTIVE_FAILURE_COUNT recognitions that never settle", async () => {
  const { startLoop, recognizeLines } = createScanner();
  recognizeLines.mockReturnValue(new Promise(() => {}));

  const result = startLoop();
  await jest.runAllTimersAsync();

  expect(await result).toBe("failed");
  expect(recognizeLines).toHaveBeenCalledTimes(MAX_CONSECUTIVE_FAILURE_COUNT);
});

it("stops after SCAN_TIME_LIMIT_MS", async () => {
  const result = createScanner().startLoop();

  await jest.advanceTimersByTimeAsync(SCAN_TIME_LIMIT_MS);

  expect(await result).toBe("timedOut");
});
