import { millisecondsInHour } from "date-fns/constants";
import type { ServerContext } from "../context";
import { deleteExpiredRows } from "./expiredRows";
import { deleteOrphanedFiles } from "./orphanedFiles";

const TASKS = [
  { runTask: deleteExpiredRows, intervalMs: millisecondsInHour },
  { runTask: deleteOrphanedFiles, intervalMs: 12 * millisecondsInHour },
];

/** Returns the function that cancels the schedule. Several servers may run the tasks at once. */
export function scheduleHousekeeping(context: ServerContext): () => void {
  const timers = TASKS.map(({ runTask, intervalMs }) =>
    setInterval(() => {
      runTask(context).catch((error: unknown) => {
        context.logger.error({ err: error, task: runTask.name }, "Housekeeping failed");
      });
    }, intervalMs),
  );
  return () => timers.forEach(clearInterval);
}
