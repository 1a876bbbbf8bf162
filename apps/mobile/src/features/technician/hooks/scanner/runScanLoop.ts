import type { CameraHandle } from "../../../../platform/camera/Camera";
import { rejectOnTimeout } from "../../../../platform/camera/rejectOnTimeout";
import { preparePhoto } from "../../../../platform/imageEditor/preparePhoto";
import type { Services } from "../../../../platform/Services";

/** With the time that a capture takes, this gives about one frame a second. */
export const FRAME_DELAY_MS = 400;
export const RECOGNITION_TIMEOUT_MS = 5000;
export const SCAN_TIME_LIMIT_MS = 60_000;
export const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

type ScanServices = Pick<Services, "device" | "files" | "imageEditor" | "textRecognizer">;

interface ScanLoopOptions {
  camera: CameraHandle;
  abortSignal: AbortSignal;
  onFrame: (lines: string[]) => void;
}

export type ScanLoopResult = "aborted" | "timedOut" | "failed";

async function recognizeFrame(services: ScanServices, camera: CameraHandle): Promise<string[]> {
  // Re-encoding makes the pixels upright; an iOS capture only has an EXIF orientation.
  const imageUri = await preparePhoto(services, await camera.capturePhoto());
  // ML Kit needs the file until it settles, which can be after the timeout.
  const recognition = services.textRecognizer
    .recognizeLines(imageUri)
    .finally(() => services.files.deleteFile(imageUri));
  return rejectOnTimeout(recognition, RECOGNITION_TIMEOUT_MS);
}

/** Recognizes one capture after another, because the camera gives no access to its preview frames. */
export async function runScanLoop(
  services: ScanServices,
  { camera, abortSignal, onFrame }: ScanLoopOptions,
): Promise<ScanLoopResult> {
  const deadlineMs = services.device.getTimeMs() + SCAN_TIME_LIMIT_MS;
  let failureCount = 0;

  while (!abortSignal.aborted) {
    const lines = await recognizeFrame(services, camera).catch(() => null);
    if (abortSignal.aborted) {
      break;
    }
    if (lines) {
      onFrame(lines);
    }
    failureCount = lines ? 0 : failureCount + 1;
    if (failureCount === MAX_CONSECUTIVE_FAILURE_COUNT) {
      return "failed";
    }
    if (services.device.getTimeMs() >= deadlineMs) {
      return "timedOut";
    }
    await new Promise<void>((resolve) => setTimeout(resolve, FRAME_DELAY_MS));
  }
  return "aborted";
}
