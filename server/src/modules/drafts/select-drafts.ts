import {
  DRAFT_STATUSES,
  isDraftStatus,
  type Draft,
  type Page,
  type PageQuery,
} from '@frostcall/contract';
import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { isBeforeCursor, toPage } from '../../infrastructure/db/pagination';
import { getRowOrNotFound } from '../../infrastructure/db/rows';
import { alertColumns, toAlert } from '../alerts/alert-columns';
import { alerts } from '../alerts/schema';
import { isInScope, type Caller } from '../auth/caller';
import { sites } from '../sites/schema';
import { sourceEvents } from '../weather/schema';
import { createMemberCounter, listMemberGroups } from './member-groups';

export type DraftRecord = Omit<Draft, 'memberCount'> & { editedSourceEventId: string | null };

/**
 * The condition for a draft that can still be approved. Expiry runs on a timer, so a stored status
 * can outlast the hazard. The query joins `sites` and left-joins `sourceEvents`.
 */
export function isOpenDraft(now: Date): SQL<boolean> {
  return sql`(${inArray(alerts.status, DRAFT_STATUSES)} and ${sites.archivedAt} is null
    and (${alerts.kind} = 'all_clear' or ${sourceEvents.endsAt} is null or ${sourceEvents.endsAt} > ${now}))`;
}

/** Selects the caller's alerts, newest first. A draft that is no longer open has the status `expired`. */
export async function selectDrafts(
  executor: Executor,
  caller: Caller,
  now: Date,
  condition: SQL | undefined,
  limit: number,
): Promise<DraftRecord[]> {
  const rows = await executor
    .select({ ...alertColumns, isOpen: isOpenDraft(now) })
    .from(alerts)
    .innerJoin(sites, eq(sites.id, alerts.siteId))
    .leftJoin(sourceEvents, eq(sourceEvents.id, alerts.sourceEventId))
    .where(and(isInScope(caller, alerts), condition))
    .orderBy(desc(alerts.createdAt), desc(alerts.id))
    .limit(limit);
  return rows.map(row => ({
    ...toAlert(row),
    status: isDraftStatus(row.alert.status) && !row.isOpen ? 'expired' : row.alert.status,
    version: row.alert.version,
    matchReason: row.alert.matchReason,
    updateReasons: row.alert.updateReasons,
    replacedEvent: row.alert.replacedEvent,
    unlistedAt: row.alert.unlistedAt?.toISOString() ?? null,
    editedSourceEventId: row.alert.editedSourceEventId,
  }));
}

export async function listDrafts(
  { db, clock }: Context,
  caller: Caller,
  { cursor, limit, siteId }: PageQuery & { siteId?: string },
): Promise<Page<Draft>> {
  const now = clock.now();
  const condition = and(
    isOpenDraft(now),
    siteId ? eq(alerts.siteId, siteId) : undefined,
    isBeforeCursor(alerts.createdAt, alerts.id, cursor),
  );
  const drafts = await selectDrafts(db, caller, now, condition, limit + 1);
  const memberGroups = await listMemberGroups(
    db,
    drafts.map(draft => draft.siteId),
  );
  const items = drafts.map(createMemberCounter(memberGroups));
  return toPage(items, limit, draft => [draft.createdAt, draft.id]);
}

/** Returns the alert in whatever status it has now. */
export async function getDraftRecord(
  executor: Executor,
  caller: Caller,
  now: Date,
  draftId: string,
): Promise<DraftRecord> {
  const drafts = await selectDrafts(executor, caller, now, eq(alerts.id, draftId), 1);
  return getRowOrNotFound(drafts, 'Draft');
}

export async function getDraft(
  executor: Executor,
  caller: Caller,
  now: Date,
  draftId: string,
): Promise<Draft> {
  const draft = await getDraftRecord(executor, caller, now, draftId);
  return createMemberCounter(await listMemberGroups(executor, [draft.siteId]))(draft);
}
