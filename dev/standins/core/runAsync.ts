/** Runs `operation` after the caller's code, like a native call. An exception becomes a rejection. */
export function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}
