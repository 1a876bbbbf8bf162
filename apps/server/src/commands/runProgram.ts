function describeError(error: unknown): string {
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join("; ");
  }
  if (error instanceof Error) {
    return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
  }
  return String(error);
}

/** Runs an entry point. A failure prints one line and exits with status 1. */
export function runProgram(program: () => Promise<void>): void {
  program().catch((error: unknown) => {
    console.error(`Error: ${describeError(error)}`);
    process.exit(1);
  });
}
