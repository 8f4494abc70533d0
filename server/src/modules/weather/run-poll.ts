import type { WeatherSource } from '@frostcall/contract';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { NwsStatusError } from './nws-client';
import { notifyOutageIfDue } from './outage-email';
import { feedStates } from './schema';

/** At the default NWS interval, the longest backoff is 2 minutes. */
const MAX_BACKOFF_FACTOR = 4;
const MAX_RETRY_AFTER_MS = 10 * 60_000;
const RATE_LIMIT_STATUSES = [403, 429];

export interface Feed {
  source: WeatherSource;
  intervalMs: number;
  /** Rejects unless the source gave a usable result. */
  poll(context: Context, lastSuccessAt: Date | null): Promise<void>;
}

function getBackoffMs(intervalMs: number, failureCount: number, error: unknown): number {
  if (error instanceof NwsStatusError && RATE_LIMIT_STATUSES.includes(error.status)) {
    const retryAfterMs = Math.min(error.retryAfterMs, MAX_RETRY_AFTER_MS);
    return Math.max(intervalMs * MAX_BACKOFF_FACTOR, retryAfterMs);
  }
  return intervalMs * Math.min(2 ** (failureCount - 1), MAX_BACKOFF_FACTOR);
}

/** Polls `feed` unless it is backing off, and records the outcome. A failure changes no source event. */
export async function runPoll(context: Context, feed: Feed): Promise<void> {
  const { db, clock, logger } = context;
  const { source, intervalMs } = feed;
  const [state] = await db.select().from(feedStates).where(eq(feedStates.source, source));
  if (state?.nextAttemptAt && state.nextAttemptAt > clock.now()) {
    return notifyOutageIfDue(context, source);
  }

  async function saveState(values: Partial<typeof feedStates.$inferInsert>): Promise<void> {
    await db
      .insert(feedStates)
      .values({ source, firstAttemptAt: clock.now(), ...values })
      .onConflictDoUpdate({ target: feedStates.source, set: values });
  }

  try {
    await feed.poll(context, state?.lastSuccessAt ?? null);
  } catch (error) {
    const consecutiveFailureCount = (state?.consecutiveFailureCount ?? 0) + 1;
    logger.warn({ err: error, source, consecutiveFailureCount }, 'Weather poll failed');
    const backoffMs = getBackoffMs(intervalMs, consecutiveFailureCount, error);
    await saveState({
      consecutiveFailureCount,
      nextAttemptAt: addMilliseconds(clock.now(), backoffMs),
    });
    return notifyOutageIfDue(context, source);
  }
  await saveState({
    lastSuccessAt: clock.now(),
    consecutiveFailureCount: 0,
    nextAttemptAt: null,
    outageNotifiedAt: null,
  });
}
