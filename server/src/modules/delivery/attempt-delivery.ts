import { idSchema } from '@frostcall/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { enqueueJob, type Job } from '../../infrastructure/jobs/job';
import { findSentAlert } from '../alerts/sent-alerts';
import { recordAuditEvents } from '../audit/record-audit-events';
import { buildAlertMessage } from '../channels/messages/message';
import { keepListedAddresses } from '../channels/listed-addresses';
import { channels } from '../channels/schema';
import type { SendFailure } from '../channels/send-failure';
import { sendToChannel } from '../channels/send-to-channel';
import { deliveries } from './schema';

interface Attempt {
  deliveryId: string;
  attemptNumber: number;
}

export const attemptDeliveryJob: Job<Attempt> = {
  name: 'attempt-delivery',
  payloadSchema: z.object({ deliveryId: idSchema, attemptNumber: z.int() }),
  workerPool: 'channel',
};

const RETRY_DELAYS_MS = [5000, 15_000, 45_000];
const ATTEMPTS_PER_ROUND = RETRY_DELAYS_MS.length + 1;
const MAX_RETRY_AFTER_MS = 60 * 60 * 1000;

/** Undefined after the last attempt of a round. A lead's retry starts the next round. */
function getRetryDelayMs(attemptNumber: number, failure: SendFailure): number | undefined {
  const backoffMs = RETRY_DELAYS_MS[(attemptNumber - 1) % ATTEMPTS_PER_ROUND];
  if (backoffMs === undefined || failure.cause === 'channel_deleted') return undefined;
  return Math.max(backoffMs, Math.min(failure.retryAfterMs ?? 0, MAX_RETRY_AFTER_MS));
}

/** False once the attempt's result is stored, so a job that runs again sends nothing. */
function isAttemptDue({ deliveryId, attemptNumber }: Attempt): SQL | undefined {
  return and(
    eq(deliveries.id, deliveryId),
    eq(deliveries.status, 'pending'),
    eq(deliveries.attemptCount, attemptNumber - 1),
  );
}

/** Stores the result together with the next attempt's job or the final audit event. */
async function recordAttempt(
  { db, clock }: Context,
  attempt: Attempt,
  failure: SendFailure | undefined,
): Promise<void> {
  const { deliveryId, attemptNumber } = attempt;
  const delayMs = failure && getRetryDelayMs(attemptNumber, failure);
  const finalStatus = failure ? 'failed' : 'delivered';

  await db.transaction(async transaction => {
    const [delivery] = await transaction
      .update(deliveries)
      .set({
        status: delayMs === undefined ? finalStatus : 'pending',
        attemptCount: attemptNumber,
        failureCause: failure?.cause ?? null,
        failedAddresses: keepListedAddresses(deliveries.channelId, failure?.failedAddresses ?? []),
        updatedAt: clock.now(),
      })
      .where(isAttemptDue(attempt))
      .returning();
    if (!delivery) return;

    if (delayMs !== undefined) {
      const nextAttempt = { deliveryId, attemptNumber: attemptNumber + 1 };
      return enqueueJob(transaction, attemptDeliveryJob, nextAttempt, { delayMs });
    }
    const { alertId, channelType, deliveredAddresses, updatedAt } = delivery;
    const emailDetails = channelType === 'email' && { recipientCount: deliveredAddresses.length };
    await recordAuditEvents(transaction, [
      {
        alertId,
        type: failure ? 'delivery_failed' : 'delivered',
        details: {
          deliveryId,
          channelType,
          ...(failure ? { cause: failure.cause } : emailDetails),
        },
        createdAt: updatedAt,
      },
    ]);
  });
}

/** Reads the channel's current target, so a retry benefits from a lead's correction. */
export async function attemptDelivery(context: Context, attempt: Attempt): Promise<void> {
  const { db, realtime } = context;
  const [row] = await db
    .select({ delivery: deliveries, channel: channels })
    .from(deliveries)
    .leftJoin(channels, eq(channels.id, deliveries.channelId))
    .where(isAttemptDue(attempt));
  const alert = row && (await findSentAlert(db, row.delivery.alertId));
  if (!row || !alert) return;
  const { delivery, channel } = row;

  async function recordDeliveredAddress(address: string): Promise<void> {
    await db
      .update(deliveries)
      .set({
        deliveredAddresses: sql`${deliveries.deliveredAddresses} || ${keepListedAddresses(deliveries.channelId, [address])}`,
      })
      .where(eq(deliveries.id, delivery.id));
  }

  const failure: SendFailure | undefined = channel
    ? await sendToChannel(context, channel, buildAlertMessage(alert), {
        messageKey: `delivery.${delivery.id}`,
        skippedAddresses: delivery.deliveredAddresses,
        onAddressDelivered: recordDeliveredAddress,
      })
    : { cause: 'channel_deleted' };
  await recordAttempt(context, attempt, failure);
  realtime.emitToSiteLeads(alert.siteId, 'delivery:updated', { alertId: alert.id });
}
