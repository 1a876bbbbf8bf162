import type { BackgroundScheduler } from "../../../apps/mobile/src/platform/backgroundSync/BackgroundScheduler";

/** Only records the registration. A test runs the task with `runtime.runBackgroundSync`. */
export class RecordingScheduler implements BackgroundScheduler {
  /** Null while no task is registered. */
  intervalMinutes: number | null = null;

  registerSyncTask(minimumIntervalMinutes: number): Promise<void> {
    this.intervalMinutes = minimumIntervalMinutes;
    return Promise.resolve();
  }

  unregisterSyncTask(): Promise<void> {
    this.intervalMinutes = null;
    return Promise.resolve();
  }
}
