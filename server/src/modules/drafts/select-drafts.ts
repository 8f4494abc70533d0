import { DRAFT_STATUSES, type Draft, type Page, type PageQuery } from '@frostcall/contract';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { isBeforeCursor, toPage } from '../../infrastructure/db/pagination';
import { getRowOrNotFound } from '../../infrastructure/db/rows';
import { alertColumns, toAlert } from '../alerts/alert-columns';
import { alerts } from '../alerts/schema';
import { isInScope, type Caller } from '../auth/caller';
import { memberships } from '../memberships/schema';
import { isActiveSiteMember } from '../memberships/site-members';
import { sites } from '../sites/schema';
import { sourceEvents } from '../weather/schema';

async function selectDrafts(
  executor: Executor,
  caller: Caller,
  condition: SQL | undefined,
  limit: number,
): Promise<Draft[]> {
  const rows = await executor
    .select({
      ...alertColumns,
      memberCount: executor.$count(memberships, isActiveSiteMember(alerts.siteId)),
    })
    .from(alerts)
    .innerJoin(sites, eq(sites.id, alerts.siteId))
    .leftJoin(sourceEvents, eq(sourceEvents.id, alerts.sourceEventId))
    .where(and(isInScope(caller, alerts), condition))
    .orderBy(desc(alerts.createdAt), desc(alerts.id))
    .limit(limit);
  return rows.map(row => ({
    ...toAlert(row),
    version: row.alert.version,
    memberCount: row.memberCount,
    matchReason: row.alert.matchReason,
    updateReasons: row.alert.updateReasons,
    replacedEvent: row.alert.replacedEvent,
    unlistedAt: row.alert.unlistedAt?.toISOString() ?? null,
  }));
}

export async function listDrafts(
  { db }: Context,
  caller: Caller,
  { cursor, limit, siteId }: PageQuery & { siteId?: string },
): Promise<Page<Draft>> {
  const condition = and(
    inArray(alerts.status, DRAFT_STATUSES),
    siteId ? eq(alerts.siteId, siteId) : undefined,
    isBeforeCursor(alerts.createdAt, alerts.id, cursor),
  );
  const items = await selectDrafts(db, caller, condition, limit + 1);
  return toPage(items, limit, draft => [draft.createdAt, draft.id]);
}

/** Returns the alert in whatever status it has now. */
export async function getDraft(
  executor: Executor,
  caller: Caller,
  draftId: string,
): Promise<Draft> {
  return getRowOrNotFound(await selectDrafts(executor, caller, eq(alerts.id, draftId), 1), 'Draft');
}
