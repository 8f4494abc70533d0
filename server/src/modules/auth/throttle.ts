import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { getOnlyRow } from '../../infrastructure/db/rows';
import { throttleCounters } from './schema';
import { deriveToken } from './tokens';

export const THROTTLE_WINDOW_MINUTES = 15;

const ACCOUNT_COUNTER_NAMES = ['account-failures', 'account-resets'] as const;

/** An `account-` counter's subject is an email address, and an `address-` counter's an IP address. */
export interface Counter {
  name: (typeof ACCOUNT_COUNTER_NAMES)[number] | 'address-failures';
  subject: string;
}

type ThrottleContext = Pick<Context, 'config' | 'db' | 'clock'>;

function getCounterKey(secret: string, { name, subject }: Counter): string {
  return deriveToken(secret, name, subject);
}

export async function readCounter(
  { config, db, clock }: ThrottleContext,
  counter: Counter,
): Promise<number> {
  const [row] = await db
    .select({ count: throttleCounters.count })
    .from(throttleCounters)
    .where(
      and(
        eq(throttleCounters.key, getCounterKey(config.SESSION_SECRET, counter)),
        gt(throttleCounters.expiresAt, clock.now()),
      ),
    );
  return row?.count ?? 0;
}

/** Returns the new count. The first increment starts the window. */
export async function incrementCounter(
  { config, db, clock }: ThrottleContext,
  counter: Counter,
): Promise<number> {
  const now = clock.now();
  const isCurrent = gt(throttleCounters.expiresAt, now);
  const rows = await db
    .insert(throttleCounters)
    .values({
      key: getCounterKey(config.SESSION_SECRET, counter),
      count: 1,
      expiresAt: addMinutes(now, THROTTLE_WINDOW_MINUTES),
    })
    .onConflictDoUpdate({
      target: throttleCounters.key,
      set: {
        count: sql`case when ${isCurrent} then ${throttleCounters.count} + 1 else 1 end`,
        expiresAt: sql`case when ${isCurrent} then ${throttleCounters.expiresAt} else excluded.expires_at end`,
      },
    })
    .returning({ count: throttleCounters.count });
  return getOnlyRow(rows).count;
}

export async function deleteAccountCounters(
  executor: Executor,
  secret: string,
  email: string,
): Promise<void> {
  const keys = ACCOUNT_COUNTER_NAMES.map(name => getCounterKey(secret, { name, subject: email }));
  await executor.delete(throttleCounters).where(inArray(throttleCounters.key, keys));
}
