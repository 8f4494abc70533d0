import { ApiError } from '@frostcall/contract';
import { parseConfig } from '../config';
import type { Context } from '../context';
import { systemClock } from '../infrastructure/clock';
import { openDatabase } from '../infrastructure/db/database';
import { createLogger } from '../infrastructure/logger';
import { createMailer } from '../infrastructure/mail/mailer';
import { StartupError } from '../startup-error';

export type CommandContext = Pick<Context, 'config' | 'db' | 'clock' | 'mailer'>;

/** Connects only once a command runs, so that `--help` needs no configuration. */
export async function runCommand(
  command: (context: CommandContext) => Promise<void>,
): Promise<void> {
  const config = parseConfig(process.env);
  const db = await openDatabase(config.DATABASE_URL, createLogger('error'));
  const mailer = createMailer(config);
  try {
    await command({ config, db, mailer, clock: systemClock });
  } catch (error) {
    throw error instanceof ApiError ? new StartupError(`error: ${error.message}`) : error;
  } finally {
    mailer.close();
    await db.$client.end();
  }
}
