import type { deliveryRoutes } from '@frostcall/contract';
import { getOnlyRow } from '../../../src/infrastructure/db/rows';
import { deliveries } from '../../../src/modules/delivery/schema';
import type { AccessCases, AccessFixture } from '../access-case';

async function insertFailedDelivery({ server, lead, site, alert }: AccessFixture) {
  const channel = await lead.createChannel({
    params: site,
    body: { type: 'email', target: 'dispatch@lakeside.example' },
  });
  const rows = await server.context.db
    .insert(deliveries)
    .values({
      alertId: alert.id,
      channelId: channel.id,
      channelType: 'email',
      status: 'failed',
      updatedAt: new Date(),
    })
    .returning();
  return getOnlyRow(rows);
}

export const deliveryCases: AccessCases<typeof deliveryRoutes> = {
  listDeliveries: ({ alert }) => ({ input: { params: alert }, outsiderResult: 'not_found' }),
  listFailedDeliveries: async fixture => ({
    input: {},
    outsiderResult: 'success',
    privateValues: [(await insertFailedDelivery(fixture)).id],
  }),
  retryDelivery: async fixture => ({
    input: { params: await insertFailedDelivery(fixture) },
    outsiderResult: 'not_found',
  }),
  confirmReceipts: ({ alert }) => ({
    input: { body: { alertIds: [alert.id] } },
    outsiderResult: 'success',
  }),
};
