import { inspect } from 'node:util';

/** Runs `main`. On failure, prints the error's message without a stack trace and exits with status 1. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    // The AggregateError of a refused dual-stack connection has an empty message.
    console.error(error instanceof Error && error.message ? error.message : inspect(error));
    process.exit(1);
  }
}
