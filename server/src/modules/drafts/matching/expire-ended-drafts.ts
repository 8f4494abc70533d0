import { DRAFT_STATUSES } from '@frostcall/contract';
import { subHours } from 'date-fns/subHours';
import { and, eq, inArray, lte, ne, or } from 'drizzle-orm';
import type { Context } from '../../../context';
import { emitDraftEvents } from '../../alerts/draft-events';
import { expireDrafts } from '../../alerts/expire-drafts';
import { alerts } from '../../alerts/schema';
import { sourceEvents } from '../../weather/schema';

const ALL_CLEAR_LIFETIME_HOURS = 24;
const BATCH_SIZE = 2000;

/** Depends only on the clock, so drafts also expire while the feeds are down. */
export async function expireEndedDrafts({ db, clock, realtime }: Context): Promise<void> {
  const now = clock.now();
  const hasEnded = or(
    and(ne(alerts.kind, 'all_clear'), lte(sourceEvents.endsAt, now)),
    and(
      eq(alerts.kind, 'all_clear'),
      lte(alerts.createdAt, subHours(now, ALL_CLEAR_LIFETIME_HOURS)),
    ),
  );

  let expiredCount: number;
  do {
    const drafts = await db.transaction(async transaction => {
      const endedDrafts = await transaction
        .select({ id: alerts.id, siteId: alerts.siteId })
        .from(alerts)
        .innerJoin(sourceEvents, eq(sourceEvents.id, alerts.sourceEventId))
        .where(and(inArray(alerts.status, DRAFT_STATUSES), hasEnded))
        .limit(BATCH_SIZE)
        .for('no key update', { of: alerts, skipLocked: true });
      await expireDrafts(transaction, endedDrafts, now);
      return endedDrafts;
    });
    emitDraftEvents(realtime, 'draft:updated', drafts);
    expiredCount = drafts.length;
  } while (expiredCount === BATCH_SIZE);
}
