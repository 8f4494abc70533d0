import type { CheckIn, Page, PageQuery, SentAlert, SentAlertDetail } from '@frostcall/contract';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { isBeforeCursor, toPage } from '../../infrastructure/db/pagination';
import { getRowOrNotFound } from '../../infrastructure/db/rows';
import { isInScope, type Actor } from '../auth/caller';
import { checkIns, helpRequests } from '../check-ins/schema';
import { sites } from '../sites/schema';
import { getOfficialText } from '../weather/official-text';
import { sourceEvents } from '../weather/schema';
import { alertColumns, toAlert, type JoinedAlertRow } from './alert-columns';
import { checkInColumns, toCheckIn } from './check-in-columns';
import { alerts } from './schema';

/** The condition on `alerts` for those that a member may read: sent, and for one of their sites. */
export function isVisibleAlert(caller: Actor): SQL {
  return sql`${alerts.status} = 'sent' and ${isInScope(caller, alerts)}`;
}

function toSentAlert(row: JoinedAlertRow, checkIn: CheckIn | null): SentAlert {
  const alert = toAlert(row);
  if (!alert.sentAt)
    throw new Error(`Expected alert ${alert.id} to be sent, found ${alert.status}`);
  return {
    ...alert,
    sentAt: alert.sentAt,
    replacedByAlertId: row.alert.replacedByAlertId,
    checkIn,
  };
}

async function selectVisibleAlerts(
  db: Executor,
  caller: Actor,
  condition: SQL | undefined,
  limit: number,
): Promise<SentAlert[]> {
  const rows = await db
    .select({ ...alertColumns, ...checkInColumns })
    .from(alerts)
    .innerJoin(sites, eq(sites.id, alerts.siteId))
    .leftJoin(sourceEvents, eq(sourceEvents.id, alerts.sourceEventId))
    .leftJoin(checkIns, and(eq(checkIns.alertId, alerts.id), eq(checkIns.userId, caller.userId)))
    .leftJoin(helpRequests, eq(helpRequests.id, checkIns.helpRequestId))
    .where(and(isVisibleAlert(caller), condition))
    .orderBy(desc(alerts.sentAt), desc(alerts.id))
    .limit(limit);
  return rows.map(row =>
    toSentAlert(row, row.checkIn && toCheckIn({ ...row, checkIn: row.checkIn })),
  );
}

export async function listAlerts(
  { db }: Context,
  caller: Actor,
  { cursor, limit, siteId }: PageQuery & { siteId?: string },
): Promise<Page<SentAlert>> {
  const condition = and(
    siteId ? eq(alerts.siteId, siteId) : undefined,
    isBeforeCursor(alerts.sentAt, alerts.id, cursor),
  );
  const items = await selectVisibleAlerts(db, caller, condition, limit + 1);
  return toPage(items, limit, alert => [alert.sentAt, alert.id]);
}

export async function getAlert(
  { db }: Context,
  caller: Actor,
  alertId: string,
): Promise<SentAlertDetail> {
  const alert = getRowOrNotFound(
    await selectVisibleAlerts(db, caller, eq(alerts.id, alertId), 1),
    'Alert',
  );
  return { ...alert, officialText: await getOfficialText(db, alert.sourceEventId) };
}

/** Loads a sent alert for a job, which has no caller. Undefined for any other status. */
export async function findSentAlert(
  executor: Executor,
  alertId: string,
): Promise<SentAlert | undefined> {
  const [row] = await executor
    .select(alertColumns)
    .from(alerts)
    .innerJoin(sites, eq(sites.id, alerts.siteId))
    .leftJoin(sourceEvents, eq(sourceEvents.id, alerts.sourceEventId))
    .where(and(eq(alerts.id, alertId), eq(alerts.status, 'sent')));
  return row && toSentAlert(row, null);
}
