import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/**
 * Forwards graphile-worker's messages at debug level only: they embed raw error messages, which can
 * hold query parameters. Job failures are logged separately through the error serializer.
 */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (_level, message) => logger.debug(message));
}
