import { ApiError, DRAFT_STATUSES } from '@frostcall/contract';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { alerts } from '../alerts/schema';
import { recordAuditEvents } from '../audit/record-audit-events';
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
    // Every writer of several drafts locks them in id order, which prevents a deadlock.
    const draftIds = transaction
      .select({ id: alerts.id })
      .from(alerts)
      .where(and(eq(alerts.siteId, id), inArray(alerts.status, DRAFT_STATUSES)))
      .orderBy(alerts.id)
      .for('update');
    const drafts = await transaction
      .update(alerts)
      .set({ status: 'expired', version: sql`${alerts.version} + 1` })
      .where(inArray(alerts.id, draftIds))
      .returning({ draftId: alerts.id, siteId: alerts.siteId });
    await recordAuditEvents(
      transaction,
      drafts.map(({ draftId }) => ({
        alertId: draftId,
        type: 'expired',
        actorUserId: caller.userId,
        createdAt: now,
      })),
    );
    return drafts;
  });
  for (const draft of expiredDrafts) realtime.emitToSiteLeads(draft.siteId, 'draft:updated', draft);
}
