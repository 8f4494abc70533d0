import type { Page, PageQuery, SentAlert } from '@frostcall/contract';
import { and, eq } from 'drizzle-orm';
import { createGroupedLoader } from '../../infrastructure/db/batch-loader';
import type { Executor } from '../../infrastructure/db/database';
import { isBeforeCursor, toPage } from '../../infrastructure/db/pagination';
import { isInScope, type Actor } from '../auth/caller';
import { alerts } from './schema';
import { selectCheckIns } from './select-check-ins';
import { selectSentAlerts } from './sent-alerts';

interface FeedRequest {
  caller: Actor;
  query: PageQuery & { siteId?: string };
}

/** Loads one page for callers who have the same sites and query, each with their own check-ins. */
async function loadPages(
  executor: Executor,
  requests: [FeedRequest, ...FeedRequest[]],
): Promise<Page<SentAlert>[]> {
  const [{ caller, query }] = requests;
  const condition = and(
    isInScope(caller, alerts),
    query.siteId ? eq(alerts.siteId, query.siteId) : undefined,
    isBeforeCursor(alerts.sentAt, alerts.id, query.cursor),
  );
  const sentAlerts = await selectSentAlerts(executor, condition, query.limit + 1);
  const { items, nextCursor } = toPage(sentAlerts, query.limit, alert => [alert.sentAt, alert.id]);

  const userIds = requests.map(request => request.caller.userId);
  const checkIns = await selectCheckIns(
    executor,
    items.map(alert => alert.id),
    userIds,
  );
  const checkInsById = new Map(checkIns.map(checkIn => [checkIn.id, checkIn]));
  return userIds.map(userId => ({
    items: items.map(alert => ({
      ...alert,
      checkIn: checkInsById.get(`${alert.id}_${userId}`) ?? null,
    })),
    nextCursor,
  }));
}

/** A site's phones refetch together after a reconnect, so simultaneous requests share their queries. */
export function createAlertFeedLoader(
  executor: Executor,
): (request: FeedRequest) => Promise<Page<SentAlert>> {
  return createGroupedLoader(
    ({ caller, query }: FeedRequest) => JSON.stringify([caller.orgId, caller.siteIds, query]),
    requests => loadPages(executor, requests),
  );
}
