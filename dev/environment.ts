import { parseConfig } from '@frostcall/server/config';
import { systemClock, type Clock } from '@frostcall/server/infrastructure/clock';
import { createLogger } from '@frostcall/server/infrastructure/logger';
import { createSocketPushSender } from '@frostcall/server/infrastructure/push/socket-push-sender';
import { startServer, type RunningServer } from '@frostcall/server/server';
import type { Logger } from 'pino';
import { createPushRecorder, type RecordedPush } from './fakes/push-recorder';
import { startSmtpSink, type SmtpSink } from './fakes/smtp-sink';
import { startWeatherFeeds, type WeatherFeeds } from './fakes/weather/weather-feeds';
import { createStubWebhookClient, startWebhookStub, type WebhookStub } from './fakes/webhook-stub';

export const LOOPBACK_ORIGINS = [/^http:\/\/(127\.0\.0\.1|localhost):\d+$/];

export interface Fakes {
  weather: WeatherFeeds;
  smtp: SmtpSink;
  webhooks: WebhookStub;
  close(): Promise<void>;
}

export async function startFakes(): Promise<Fakes> {
  const [weather, smtp, webhooks] = await Promise.all([
    startWeatherFeeds(),
    startSmtpSink(),
    startWebhookStub(),
  ]);
  return {
    weather,
    smtp,
    webhooks,
    close: async () => void (await Promise.all([weather.close(), smtp.close(), webhooks.close()])),
  };
}

/** The environment variables of a server that talks only to `fakes`. */
export function getServerVariables(databaseUrl: string, fakes: Fakes): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    PUBLIC_URL: 'https://frostcall.example',
    SESSION_SECRET: 'development-only-session-secret-0000',
    SMTP_URL: fakes.smtp.url,
    MAIL_FROM: 'Frostcall <alerts@frostcall.example>',
    NWS_USER_AGENT: 'Frostcall development (developer@frostcall.example)',
    NWS_BASE_URL: fakes.weather.nwsUrl,
    IPAWS_BASE_URL: fakes.weather.ipawsUrl,
    LOG_LEVEL: 'error',
  };
}

export interface EnvironmentOptions {
  databaseUrl: string;
  /** Overrides for the server's environment variables. */
  variables?: Record<string, string>;
  clock?: Clock;
  logger?: Logger;
  webhookTimeoutMs?: number;
}

export interface Environment extends RunningServer, Omit<Fakes, 'close'> {
  pushes: RecordedPush[];
  /** The server's environment variables. */
  variables: Record<string, string>;
}

/** Starts the real server with a fake for each external system. */
export async function startEnvironment(options: EnvironmentOptions): Promise<Environment> {
  const fakes = await startFakes();
  const pushes: RecordedPush[] = [];
  const variables = {
    ...getServerVariables(options.databaseUrl, fakes),
    ...options.variables,
  };
  const config = parseConfig(variables);
  const server = await startServer({
    config,
    clock: options.clock ?? systemClock,
    logger: options.logger ?? createLogger(config.LOG_LEVEL),
    createPushSender: realtime => createPushRecorder(createSocketPushSender(realtime), pushes),
    webhookClient: createStubWebhookClient(fakes.webhooks.url, options.webhookTimeoutMs),
    corsOrigins: LOOPBACK_ORIGINS,
  });

  return {
    ...fakes,
    ...server,
    pushes,
    variables,
    async close() {
      await server.close();
      await fakes.close();
    },
  };
}
