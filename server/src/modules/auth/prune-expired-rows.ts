import { subDays } from 'date-fns/subDays';
import { lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { passwordResets, sessions, throttleCounters } from './schema';
import { REFRESH_TOKEN_LIFETIME_DAYS } from './sessions';

export const PRUNE_INTERVAL_MS = 60 * 60_000;

/** Expired invites stay, at most one per membership, so that their links can say why they fail. */
export async function pruneExpiredRows({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db
    .delete(sessions)
    .where(lte(sessions.refreshedAt, subDays(now, REFRESH_TOKEN_LIFETIME_DAYS)));
  await db.delete(passwordResets).where(lte(passwordResets.expiresAt, now));
  await db.delete(throttleCounters).where(lte(throttleCounters.expiresAt, now));
}
