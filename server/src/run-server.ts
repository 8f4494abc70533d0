import type { Config } from './config';
import { systemClock } from './infrastructure/clock';
import { createLogger } from './infrastructure/logger';
import { createSocketPushSender } from './infrastructure/push/socket-push-sender';
import { waitForShutdownSignal } from './infrastructure/shutdown-signal';
import type { WebhookClient } from './infrastructure/webhook/webhook-client';
import { startServer } from './server';

/** Serves until SIGINT or SIGTERM, then finishes in-flight requests and jobs. */
export async function runServer(config: Config, webhookClient: WebhookClient): Promise<void> {
  const shutdownSignal = waitForShutdownSignal();
  const server = await startServer({
    config,
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    createPushSender: createSocketPushSender,
    webhookClient,
  });
  await shutdownSignal;
  await server.close();
}
