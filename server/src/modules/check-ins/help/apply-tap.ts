import { max } from 'date-fns/max';
import { and, arrayContains, eq, ne, type SQL } from 'drizzle-orm';
import type { Executor } from '../../../infrastructure/db/database';
import { getOnlyRow } from '../../../infrastructure/db/rows';
import { enqueueJob } from '../../../infrastructure/jobs/job';
import { recordAuditEvents } from '../../audit/record-audit-events';
import { checkIns, helpRequests, type HelpRequestRow } from '../schema';
import type { StoredTap, Tap } from '../store-tap';
import { notifyHelpRequestJob, notifyHelpUpdateJob } from './jobs';
import { listHelpRecipients, type HelpChange } from './recipients';

type ClampedTap = Tap & Pick<StoredTap, 'clampedAt'>;

/**
 * Clamping erases the order of taps from a device whose clock is wrong, and would let a delayed
 * `safe` resolve a newer request. A clamped tap is therefore compared by the device's own times.
 */
function isTapAfterRequest(tap: ClampedTap, request: HelpRequestRow): boolean {
  const deviceTimeMs = Date.parse(tap.updatedAt);
  const isClamped = deviceTimeMs !== tap.clampedAt.getTime();
  return deviceTimeMs >= (isClamped ? request.deviceTimeMs : request.requestedAt.getTime());
}

function isCheckInOfTap({ alertId, actor }: Tap): SQL | undefined {
  return and(eq(checkIns.alertId, alertId), eq(checkIns.userId, actor.userId));
}

async function isTapSuperseded(transaction: Executor, tap: Tap): Promise<boolean> {
  const isListed = arrayContains(checkIns.supersededRequestIds, [tap.requestId]);
  return (await transaction.$count(checkIns, and(isCheckInOfTap(tap), isListed))) > 0;
}

async function insertHelpRequest(
  transaction: Executor,
  tap: ClampedTap,
  hasRecipients: boolean,
): Promise<HelpRequestRow> {
  const { alertId, actor } = tap;
  const request = getOnlyRow(
    await transaction
      .insert(helpRequests)
      .values({
        alertId,
        userId: actor.userId,
        note: tap.note || null,
        requestedAt: tap.clampedAt,
        deviceTimeMs: Date.parse(tap.updatedAt),
        hasRecipients,
      })
      .returning(),
  );
  await transaction.update(checkIns).set({ helpRequestId: request.id }).where(isCheckInOfTap(tap));
  return request;
}

/** Asking again needs a new acknowledgement. A tap without a note keeps the earlier note. */
async function reopenHelpRequest(
  transaction: Executor,
  tap: ClampedTap,
  hasRecipients: boolean,
  request: HelpRequestRow,
): Promise<HelpRequestRow> {
  const isLatestTap = isTapAfterRequest(tap, request);
  return getOnlyRow(
    await transaction
      .update(helpRequests)
      .set({
        status: 'open',
        handledBy: null,
        handledAt: null,
        note: (isLatestTap ? tap.note || request.note : request.note || tap.note) || null,
        requestedAt: max([tap.clampedAt, request.requestedAt]),
        deviceTimeMs: Math.max(Date.parse(tap.updatedAt), request.deviceTimeMs),
        tapCount: request.tapCount + 1,
        hasRecipients,
      })
      .where(eq(helpRequests.id, request.id))
      .returning(),
  );
}

/**
 * Opens a help request for `need_help`, whatever the stored check-in, and resolves one for a later
 * `safe`. The caller holds the lock on the member's check-in. Returns null when nothing changed.
 */
export async function applyTapToHelpRequest(
  transaction: Executor,
  receivedTap: Tap,
  { siteId, clampedAt }: StoredTap,
): Promise<HelpChange | null> {
  const tap = { ...receivedTap, clampedAt };
  const { alertId, receivedAt } = tap;
  const { orgId, userId } = tap.actor;
  const origin = { orgId, siteId, alertId, userId };
  const auditEvent = { alertId, actorUserId: userId, createdAt: receivedAt };
  const [request] = await transaction
    .select()
    .from(helpRequests)
    .where(
      and(
        eq(helpRequests.alertId, alertId),
        eq(helpRequests.userId, userId),
        ne(helpRequests.status, 'resolved'),
      ),
    )
    .for('update');

  if (tap.response === 'need_help') {
    const recipients = await listHelpRecipients(transaction, origin);
    const { id, tapCount } = request
      ? await reopenHelpRequest(transaction, tap, recipients.length > 0, request)
      : await insertHelpRequest(transaction, tap, recipients.length > 0);
    await recordAuditEvents(transaction, [
      { ...auditEvent, type: 'help_requested', details: { recipientCount: recipients.length } },
    ]);
    await enqueueJob(transaction, notifyHelpRequestJob, {
      helpRequestId: id,
      tapCount,
      repeatIndex: 0,
    });
    return { ...origin, recipients };
  }

  if (tap.response !== 'safe' || !request || !isTapAfterRequest(tap, request)) return null;
  if (await isTapSuperseded(transaction, tap)) return null;
  await transaction
    .update(helpRequests)
    .set({ status: 'resolved', handledBy: null, handledAt: receivedAt })
    .where(eq(helpRequests.id, request.id));
  await recordAuditEvents(transaction, [{ ...auditEvent, type: 'help_resolved' }]);
  await enqueueJob(transaction, notifyHelpUpdateJob, {
    helpRequestId: request.id,
    update: 'member_safe',
  });
  return { ...origin, recipients: await listHelpRecipients(transaction, origin) };
}
