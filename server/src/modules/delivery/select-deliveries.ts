import type { Delivery, Page, PageQuery } from '@frostcall/contract';
import { subHours } from 'date-fns/subHours';
import { and, desc, eq, gt, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { isBeforeCursor, toPage } from '../../infrastructure/db/pagination';
import { getRowOrNotFound } from '../../infrastructure/db/rows';
import { alerts } from '../alerts/schema';
import { getAlert, isVisibleAlert } from '../alerts/sent-alerts';
import type { Caller } from '../auth/caller';
import { channels } from '../channels/schema';
import { maskTarget } from '../channels/target';
import { sites } from '../sites/schema';
import { deliveries } from './schema';

const RECENT_FAILURE_HOURS = 24;

/** Newest alert first. */
async function selectDeliveries(
  executor: Executor,
  caller: Caller,
  condition: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<Delivery>> {
  const rows = await executor
    .select({
      delivery: deliveries,
      channel: { type: channels.type, target: channels.target },
      alertTitle: alerts.title,
      sentAt: alerts.sentAt,
      siteId: sites.id,
      siteName: sites.name,
    })
    .from(deliveries)
    .innerJoin(alerts, eq(alerts.id, deliveries.alertId))
    .innerJoin(sites, eq(sites.id, alerts.siteId))
    .leftJoin(channels, eq(channels.id, deliveries.channelId))
    .where(
      and(isVisibleAlert(caller), condition, isBeforeCursor(alerts.sentAt, deliveries.id, cursor)),
    )
    .orderBy(desc(alerts.sentAt), desc(deliveries.id))
    .limit(limit + 1);

  const page = toPage(rows, limit, row => [row.sentAt, row.delivery.id]);
  const items = page.items.map(({ delivery, channel, sentAt, ...alertFields }) => {
    const { deliveredAddresses, updatedAt, ...deliveryFields } = delivery;
    return {
      ...deliveryFields,
      ...alertFields,
      target: channel && maskTarget(channel),
      updatedAt: updatedAt.toISOString(),
    };
  });
  return { ...page, items };
}

export async function getDelivery(
  executor: Executor,
  caller: Caller,
  deliveryId: string,
): Promise<Delivery> {
  const page = await selectDeliveries(executor, caller, eq(deliveries.id, deliveryId), {
    limit: 1,
  });
  return getRowOrNotFound(page.items, 'Delivery');
}

export async function listDeliveries(
  context: Context,
  caller: Caller,
  alertId: string,
  query: PageQuery,
): Promise<Page<Delivery>> {
  const alert = await getAlert(context, caller, alertId);
  return selectDeliveries(context.db, caller, eq(deliveries.alertId, alert.id), query);
}

/** The failures that a lead can still usefully retry. */
export function listFailedDeliveries(
  { db, clock }: Context,
  caller: Caller,
  query: PageQuery,
): Promise<Page<Delivery>> {
  const condition = and(
    eq(deliveries.status, 'failed'),
    gt(deliveries.updatedAt, subHours(clock.now(), RECENT_FAILURE_HOURS)),
    isNotNull(deliveries.channelId),
    isNull(alerts.replacedByAlertId),
  );
  return selectDeliveries(db, caller, condition, query);
}
