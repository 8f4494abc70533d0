import type { SentAlert, SentAlertDetail } from '@frostcall/contract';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { getRowOrNotFound } from '../../infrastructure/db/rows';
import { isInScope, type Actor } from '../auth/caller';
import { sites } from '../sites/schema';
import { getOfficialText } from '../weather/official-text';
import { sourceEvents } from '../weather/schema';
import { alertColumns, toAlert, type JoinedAlertRow } from './alert-columns';
import { selectCheckIns } from './select-check-ins';
import { alerts } from './schema';

const isSent = sql`${alerts.status} = 'sent'`;

/** The condition on `alerts` for those that a member may read: sent, and for one of their sites. */
export function isVisibleAlert(caller: Actor): SQL {
  return sql`${isSent} and ${isInScope(caller, alerts)}`;
}

function toSentAlert(row: JoinedAlertRow): SentAlert {
  const alert = toAlert(row);
  if (!alert.sentAt) {
    throw new Error(`Expected alert ${alert.id} to be sent, found ${alert.status}`);
  }
  const { previousAlertId, replacedByAlertId } = row.alert;
  return { ...alert, sentAt: alert.sentAt, previousAlertId, replacedByAlertId, checkIn: null };
}

/** Selects sent alerts, newest first, without any member's check-in. */
export async function selectSentAlerts(
  executor: Executor,
  condition: SQL | undefined,
  limit: number,
): Promise<SentAlert[]> {
  const rows = await executor
    .select(alertColumns)
    .from(alerts)
    .innerJoin(sites, eq(sites.id, alerts.siteId))
    .leftJoin(sourceEvents, eq(sourceEvents.id, alerts.sourceEventId))
    .where(and(isSent, condition))
    .orderBy(desc(alerts.sentAt), desc(alerts.id))
    .limit(limit);
  return rows.map(toSentAlert);
}

export async function getAlert(
  { db }: Context,
  caller: Actor,
  alertId: string,
): Promise<SentAlertDetail> {
  const condition = and(eq(alerts.id, alertId), isInScope(caller, alerts));
  const alert = getRowOrNotFound(await selectSentAlerts(db, condition, 1), 'Alert');
  const [[checkIn = null], officialText] = await Promise.all([
    selectCheckIns(db, [alertId], [caller.userId]),
    getOfficialText(db, alert.sourceEventId),
  ]);
  return { ...alert, checkIn, officialText };
}

/** Loads a sent alert for a job, which has no caller. Undefined for any other status. */
export async function findSentAlert(
  executor: Executor,
  alertId: string,
): Promise<SentAlert | undefined> {
  const [alert] = await selectSentAlerts(executor, eq(alerts.id, alertId), 1);
  return alert;
}
