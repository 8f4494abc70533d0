import { ApiError } from '@frostcall/contract';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { emitDraftEvents } from '../alerts/draft-events';
import { expireDrafts, lockDrafts } from '../alerts/expire-drafts';
import { alerts } from '../alerts/schema';
import type { Caller } from '../auth/caller';
import { helpRequests } from '../check-ins/schema';
import { lockLeadScope } from '../memberships/lead-scope';
import { lockSiteMatching } from './matching-lock';
import { sites, weatherRules } from './schema';
import { lockSite } from './select-site';

async function assertNoUnresolvedHelpRequest(executor: Executor, siteId: string): Promise<void> {
  const [helpRequest] = await executor
    .select({ id: helpRequests.id })
    .from(helpRequests)
    .innerJoin(alerts, eq(alerts.id, helpRequests.alertId))
    .where(and(eq(alerts.siteId, siteId), ne(helpRequests.status, 'resolved')))
    .limit(1);
  if (helpRequest) {
    throw new ApiError(
      'unresolved_help_request',
      `Site ${siteId} has unresolved help request ${helpRequest.id}`,
    );
  }
}

export async function archiveSite(
  { db, clock, realtime }: Context,
  caller: Caller,
  id: string,
): Promise<void> {
  const now = clock.now();
  const expiredDrafts = await db.transaction(async transaction => {
    await lockLeadScope(transaction, caller);
    await lockSiteMatching(transaction, [id]);
    await lockSite(transaction, caller, id);
    await assertNoUnresolvedHelpRequest(transaction, id);

    await transaction.update(sites).set({ archivedAt: now }).where(eq(sites.id, id));
    await transaction.delete(weatherRules).where(eq(weatherRules.siteId, id));
    const drafts = await lockDrafts(transaction, eq(alerts.siteId, id));
    await expireDrafts(transaction, drafts, now, caller.userId);
    return drafts;
  });
  emitDraftEvents(realtime, 'draft:updated', expiredDrafts);
}
