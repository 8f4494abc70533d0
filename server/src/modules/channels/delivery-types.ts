import { deliveryTypeSchema, type DeliveryType } from '@frostcall/contract';
import { sql } from 'drizzle-orm';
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
    .where(sql`${channels.siteId} = any(${sql.param(siteIds)}::uuid[])`);
  const configuredKeys = new Set(rows.map(row => `${row.siteId}:${row.type}`));
  return siteId =>
    deliveryTypeSchema.options.filter(
      type => type === 'push' || configuredKeys.has(`${siteId}:${type}`),
    );
}
