import { deliveryTypeSchema, type DeliveryType } from '@frostcall/contract';
import { isAnyOf } from '../../infrastructure/db/conditions';
import type { Executor } from '../../infrastructure/db/database';
import { channels } from './schema';

/** Returns a lookup of the delivery types that each of `siteIds` has: push and its channels' types. */
export async function loadDeliveryTypes(
  executor: Executor,
  siteIds: string[],
): Promise<(siteId: string) => DeliveryType[]> {
  const rows = await executor
    .selectDistinct({ siteId: channels.siteId, type: channels.type })
    .from(channels)
    .where(isAnyOf(channels.siteId, siteIds));
  const configuredKeys = new Set(rows.map(row => `${row.siteId}:${row.type}`));
  return siteId =>
    deliveryTypeSchema.options.filter(
      type => type === 'push' || configuredKeys.has(`${siteId}:${type}`),
    );
}
