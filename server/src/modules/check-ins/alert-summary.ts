import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/db/database';
import { getRowOrNotFound } from '../../infrastructure/db/rows';
import { alerts } from '../alerts/schema';
import { isVisibleAlert } from '../alerts/sent-alerts';
import type { Actor } from '../auth/caller';
import { sites } from '../sites/schema';
import { reminders } from './schema';

export interface AlertSummary {
  id: string;
  siteId: string;
  title: string;
  body: string;
  sentAt: Date | null;
  siteName: string;
  siteTimeZone: string | null;
  remindedAt: Date | null;
}

/** Loads a sent alert of one of the caller's sites, or throws a 404. */
export async function getAlertSummary(
  executor: Executor,
  caller: Actor,
  alertId: string,
): Promise<AlertSummary> {
  const rows = await executor
    .select({
      id: alerts.id,
      siteId: alerts.siteId,
      title: alerts.title,
      body: alerts.body,
      sentAt: alerts.sentAt,
      siteName: sites.name,
      siteTimeZone: sites.timeZone,
      remindedAt: reminders.remindedAt,
    })
    .from(alerts)
    .innerJoin(sites, eq(sites.id, alerts.siteId))
    .leftJoin(reminders, eq(reminders.alertId, alerts.id))
    .where(and(eq(alerts.id, alertId), isVisibleAlert(caller)));
  return getRowOrNotFound(rows, 'Alert');
}
