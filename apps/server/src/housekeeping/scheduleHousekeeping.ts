import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import type { ServerContext } from "../context";
import { deleteExpiredRows } from "./expiredRows";
import { deleteOrphanedFiles } from "./orphanedFiles";

/** Shorter than any interval, so that a server that restarts often still runs every task. */
export const FIRST_RUN_DELAY_MS = 10 * millisecondsInMinute;

const TASKS = [
  { runTask: deleteExpiredRows, intervalMs: millisecondsInHour },
  { runTask: deleteOrphanedFiles, intervalMs: 12 * millisecondsInHour },
];

/** Returns the function that cancels the schedule. Several servers may run the tasks at once. */
export function scheduleHousekeeping(context: ServerContext): () => void {
  const timers = TASKS.flatMap(({ runTask, intervalMs }) => {
    function startTask(): void {
      runTask(context).catch((error: unknown) => {
        context.logger.error({ err: error, task: runTask.name }, "Housekeeping failed");
      });
    }
    return [setTimeout(startTask, FIRST_RUN_DELAY_MS), setInterval(startTask, intervalMs)];
  });
  return () => timers.forEach(clearTimeout);
}
