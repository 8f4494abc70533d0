import type { Logger } from 'pino';
import type { Config } from './config';
import type { Clock } from './infrastructure/clock';
import type { Database } from './infrastructure/db/database';
import type { Mailer } from './infrastructure/mail/mailer';
import type { PushSender } from './infrastructure/push/push-sender';
import type { Realtime } from './infrastructure/realtime/realtime';
import type { WebhookClient } from './infrastructure/webhook/webhook-client';

/** The dependencies that operations take as their first argument. */
export interface Context {
  config: Config;
  db: Database;
  clock: Clock;
  logger: Logger;
  realtime: Realtime;
  pushSender: PushSender;
  mailer: Mailer;
  webhookClient: WebhookClient;
}
