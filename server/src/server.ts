import type { Logger } from 'pino';
import type { Config } from './config';
import type { Context } from './context';
import type { Clock } from './infrastructure/clock';
import { openDatabase } from './infrastructure/db/database';
import { createHttpServer, listenOnAddress } from './infrastructure/http/http-server';
import { registerRoutes } from './infrastructure/http/register-routes';
import { startJobWorkers } from './infrastructure/jobs/workers';
import { createMailer } from './infrastructure/mail/mailer';
import type { PushSender } from './infrastructure/push/push-sender';
import { createRealtime, type Realtime } from './infrastructure/realtime/realtime';
import type { WebhookClient } from './infrastructure/webhook/webhook-client';
import { createSessionAuthenticator } from './modules/auth/authenticate-session';
import { createModules } from './modules/create-modules';

export interface ServerDependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  createPushSender: (realtime: Realtime) => PushSender;
  webhookClient: WebhookClient;
  /** Browser origins that may call the API. The phone app needs none. */
  corsOrigins?: (string | RegExp)[];
}

export interface RunningServer {
  url: string;
  context: Context;
  /** Finishes in-flight requests and jobs, then releases every connection. */
  close(): Promise<void>;
}

export async function startServer(dependencies: ServerDependencies): Promise<RunningServer> {
  const { config, clock, logger, webhookClient, corsOrigins } = dependencies;
  const db = await openDatabase(config.DATABASE_URL, logger);
  const authenticator = createSessionAuthenticator({ config, db, clock });

  const app = await createHttpServer({ config, logger, corsOrigins });
  const realtime = createRealtime({
    httpServer: app.server,
    databaseUrl: config.DATABASE_URL,
    logger,
    authenticator,
  });
  const mailer = createMailer(config);
  const pushSender = dependencies.createPushSender(realtime);
  const context = { config, db, clock, logger, realtime, pushSender, mailer, webhookClient };

  const { handlers, jobHandlers, pagesPlugins } = createModules(context);
  registerRoutes(app, handlers, authenticator.authenticateToken);
  for (const plugin of pagesPlugins) await app.register(plugin);

  const workers = await startJobWorkers({
    databaseUrl: config.DATABASE_URL,
    db,
    logger,
    jobHandlers,
  });
  const url = await listenOnAddress(app, config);

  async function close(): Promise<void> {
    // The HTTP server waits for its WebSockets, and running jobs still emit to them.
    await Promise.all([app.close(), workers.stop().then(() => realtime.disconnectAll())]);
    await realtime.close();
    mailer.close();
    await db.$client.end();
  }

  return { url, context, close };
}
