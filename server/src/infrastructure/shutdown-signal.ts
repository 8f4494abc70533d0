/** Resolves on the first SIGINT or SIGTERM. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise(resolve => {
    process.on('SIGINT', () => resolve());
    process.on('SIGTERM', () => resolve());
  });
}
