import dotenv from 'dotenv';
import { parseConfig } from './config';
import { systemClock } from './infrastructure/clock';
import { createLogger } from './infrastructure/logger';
import { createSocketPushSender } from './infrastructure/push/socket-push-sender';
import { createWebhookClient } from './infrastructure/webhook/webhook-client';
import { startServer } from './server';
import { runEntryPoint } from './startup-error';
import { waitForShutdownSignal } from './infrastructure/shutdown-signal';

runEntryPoint(async () => {
  dotenv.config({ quiet: true });
  const config = parseConfig(process.env);
  const shutdownSignal = waitForShutdownSignal();
  const server = await startServer({
    config,
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    createPushSender: createSocketPushSender,
    webhookClient: createWebhookClient(),
  });

  await shutdownSignal;
  await server.close();
});
