import { Mutex } from "async-mutex";

/** Runs `task` one at a time. Calls made during a run share the one run that follows it. */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const mutex = new Mutex();
  let queuedRun: Promise<Result> | null = null;
  return () => {
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
