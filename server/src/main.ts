import dotenv from 'dotenv';
import { parseConfig } from './config';
import { createWebhookClient } from './infrastructure/webhook/webhook-client';
import { runServer } from './run-server';
import { runEntryPoint } from './startup-error';

runEntryPoint(async () => {
  dotenv.config({ quiet: true });
  await runServer(parseConfig(process.env), createWebhookClient());
});
