import { isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { isAnyOf } from '../../infrastructure/db/conditions';
import { alerts } from '../alerts/schema';
import { isVisibleAlert } from '../alerts/sent-alerts';
import type { Caller } from '../auth/caller';
import { receipts } from './schema';

/** One prepared statement, because every phone of a site calls this at the same moment. */
export async function confirmReceipts(
  { db, clock, realtime }: Context,
  caller: Caller,
  alertIds: string[],
): Promise<void> {
  const newReceipts = await db
    .insert(receipts)
    .select(
      sql`select ${alerts.id}, ${caller.userId}::uuid, ${clock.now()}::timestamptz, null, null
        from ${alerts}
        where ${isAnyOf(alerts.id, alertIds)} and ${isVisibleAlert(caller)}
        order by ${alerts.id}`,
    )
    .onConflictDoUpdate({
      target: [receipts.alertId, receipts.userId],
      set: { receivedAt: sql`excluded.received_at` },
      setWhere: isNull(receipts.receivedAt),
    })
    .returning({
      alertId: receipts.alertId,
      siteId: sql<string>`(select site_id from ${alerts} where id = alert_id)`,
    })
    .prepare('confirm_receipts')
    .execute();

  for (const { alertId, siteId } of newReceipts) {
    realtime.emitToSiteLeadsThrottled(siteId, 'checkin:updated', { alertId });
  }
}
