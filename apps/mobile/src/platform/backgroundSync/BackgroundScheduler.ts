/** Schedules the background sync task, which the entry point defines. */
export interface BackgroundScheduler {
  registerSyncTask(minimumIntervalMinutes: number): Promise<void>;
  unregisterSyncTask(): Promise<void>;
}
