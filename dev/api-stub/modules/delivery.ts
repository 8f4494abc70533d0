import { randomUUID } from 'node:crypto';
import type { Delivery, deliveryRoutes } from '@frostcall/contract';
import { getRelativeTime } from '../builders';
import { getRecord, paginateItems, type StubModule } from '../stub-module';
import { buildChannel } from './channels';

export function buildDelivery(alertId: string, values: Partial<Delivery> = {}): Delivery {
  const channel = buildChannel();
  return {
    id: randomUUID(),
    alertId,
    alertTitle: 'Blizzard Warning',
    siteId: channel.siteId,
    siteName: 'Buffalo Hub',
    channelId: channel.id,
    channelType: channel.type,
    target: channel.target,
    status: 'delivered',
    attemptCount: 1,
    failureCause: null,
    failedAddresses: [],
    updatedAt: getRelativeTime(-3),
    ...values,
  };
}

export function createDeliveryStub(): StubModule<
  typeof deliveryRoutes,
  { deliveries: Map<string, Delivery>; receivedAlertIds: Set<string> }
> {
  const deliveries = new Map<string, Delivery>();
  const receivedAlertIds = new Set<string>();
  return {
    records: { deliveries, receivedAlertIds },
    handlers: {
      listDeliveries: ({ params, query }) =>
        paginateItems(
          [...deliveries.values()].filter(delivery => delivery.alertId === params.id),
          query,
        ),
      listFailedDeliveries: ({ query }) =>
        paginateItems(
          [...deliveries.values()].filter(delivery => delivery.status === 'failed'),
          query,
        ),
      retryDelivery: ({ params }) =>
        Object.assign(getRecord(deliveries, params.id), { status: 'pending', failureCause: null }),
      confirmReceipts: ({ body }) => body.alertIds.forEach(id => receivedAlertIds.add(id)),
    },
  };
}
