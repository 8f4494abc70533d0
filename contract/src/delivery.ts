import { z } from 'zod';
import { channelTypeSchema, failureCauseSchema } from './channels';
import { idParamsSchema, idSchema, timestampSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';
import type { RouteTable } from './route';

export const deliveryStatusSchema = z.enum(['pending', 'delivered', 'failed']);

const deliverySchema = z.object({
  id: idSchema,
  alertId: idSchema,
  alertTitle: z.string(),
  siteId: idSchema,
  siteName: z.string(),
  /** Null once the channel has been deleted. */
  channelId: idSchema.nullable(),
  channelType: channelTypeSchema,
  /** The channel's current target, masked as in `Channel`. */
  target: z.string().nullable(),
  status: deliveryStatusSchema,
  attemptCount: z.int(),
  /** Why the latest attempt failed. Also set while a `pending` delivery waits for its next attempt. */
  failureCause: failureCauseSchema.nullable(),
  failedAddresses: z.array(z.string()),
  updatedAt: timestampSchema,
});
export type Delivery = z.infer<typeof deliverySchema>;

export const MAX_RECEIPT_BATCH_SIZE = 50;

export const deliveryRoutes = {
  listDeliveries: {
    method: 'GET',
    path: '/alerts/:id/deliveries',
    access: 'lead',
    summary: "List a sent alert's result for each channel",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(deliverySchema),
  },
  listFailedDeliveries: {
    method: 'GET',
    path: '/deliveries/failed',
    access: 'lead',
    summary: "List the deliveries at the caller's sites that failed in the last 24 hours",
    query: pageQuerySchema,
    response: createPageSchema(deliverySchema),
  },
  retryDelivery: {
    method: 'POST',
    path: '/deliveries/:id/retry',
    access: 'lead',
    summary: 'Restart a failed delivery. A delivery in any other status is returned unchanged',
    params: idParamsSchema,
    response: deliverySchema,
  },
  confirmReceipts: {
    method: 'POST',
    path: '/receipts',
    access: 'member',
    summary: "Record that the caller's device showed these alerts. Unknown ids are ignored",
    body: z.object({ alertIds: z.array(idSchema).min(1).max(MAX_RECEIPT_BATCH_SIZE) }),
  },
} satisfies RouteTable;
