/** A problem that the operator can fix. It is printed as one line, without a stack trace. */
export class StartupError extends Error {}

/** Runs an entry point and exits with status 1 when it throws. */
export function runEntryPoint(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  });
}
