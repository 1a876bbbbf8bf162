import {
  addExpirationListener,
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import type { BackgroundScheduler } from "./BackgroundScheduler";

const SYNC_TASK_NAME = "meterway-sync";

/** Call it at module scope: the system unregisters a task that fires while undefined. */
export function defineSyncTask(runSync: (abortSignal: AbortSignal) => Promise<unknown>): void {
  defineTask(SYNC_TASK_NAME, async () => {
    const controller = new AbortController();
    const expiration =
      Platform.OS === "ios" ? addExpirationListener(() => controller.abort()) : null;
    try {
      await runSync(controller.signal);
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn("Background sync failed", error);
      return BackgroundTaskResult.Failed;
    } finally {
      expiration?.remove();
    }
  });
}

export const nativeBackgroundScheduler: BackgroundScheduler = {
  registerSyncTask: (minimumIntervalMinutes) =>
    registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: minimumIntervalMinutes }),
  unregisterSyncTask: () => unregisterTaskAsync(SYNC_TASK_NAME),
};
