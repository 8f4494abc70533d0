import { z } from 'zod';
import { StartupError } from './startup-error';

const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, ''));
const intervalSchema = z.coerce.number().min(1);
const listSchema = z.string().transform(text => text.split(',').map(item => item.trim()));

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: baseUrlSchema,
  SESSION_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  NWS_USER_AGENT: z.string(),
  NWS_BASE_URL: baseUrlSchema.default('https://api.weather.gov'),
  NWS_POLL_INTERVAL_SECONDS: intervalSchema.default(30),
  IPAWS_BASE_URL: baseUrlSchema.optional(),
  IPAWS_PIN: z.string().optional(),
  IPAWS_POLL_INTERVAL_SECONDS: intervalSchema.default(120),
  TRUSTED_PROXIES: listSchema.default([]),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug']).default('info'),
  IOS_APP_ID: z.string().optional(),
  ANDROID_CERT_FINGERPRINTS: listSchema.default([]),
});
export type Config = z.infer<typeof configSchema>;

/** Validates the settings in `environment`. An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return name in variables ? `${name} is invalid (${issue.message})` : `${name} is not set`;
  });
  throw new StartupError(`Invalid configuration: ${problems.join('; ')}. See .env.example.`);
}
