import { ApiError, type HelpRequest } from '@frostcall/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../../context';
import { getRowOrNotFound } from '../../../infrastructure/db/rows';
import { enqueueJob } from '../../../infrastructure/jobs/job';
import { recordAuditEvents } from '../../audit/record-audit-events';
import type { Actor } from '../../auth/caller';
import { helpRequests } from '../schema';
import { notifyHelpUpdateJob } from './jobs';
import { canHandleHelpRequest, emitHelpChange, listHelpRecipients } from './recipients';
import { selectHelpRequests } from './select-help-requests';

const PREVIOUS_STATUSES = {
  acknowledged: ['open'],
  resolved: ['open', 'acknowledged'],
} as const;

/**
 * Acknowledges or resolves a help request. When another lead did so first, nothing changes and the
 * result names that lead.
 */
export async function handleHelpRequest(
  { db, clock, realtime }: Context,
  lead: Actor,
  helpRequestId: string,
  status: keyof typeof PREVIOUS_STATUSES,
): Promise<HelpRequest> {
  const isRequest = eq(helpRequests.id, helpRequestId);
  const request = getRowOrNotFound(
    await selectHelpRequests(db, and(isRequest, canHandleHelpRequest(lead))),
    'Help request',
  );
  if (status === 'acknowledged' && request.userId === lead.userId) {
    throw new ApiError('forbidden', 'A lead cannot acknowledge their own help request');
  }

  const helpChange = await db.transaction(async transaction => {
    const now = clock.now();
    const { rowCount } = await transaction
      .update(helpRequests)
      .set({ status, handledBy: lead.userId, handledAt: now })
      .where(and(isRequest, inArray(helpRequests.status, PREVIOUS_STATUSES[status])));
    if (rowCount === 0) return null;

    await recordAuditEvents(transaction, [
      {
        alertId: request.alertId,
        type: `help_${status}`,
        actorUserId: lead.userId,
        subjectUserId: request.userId,
        createdAt: now,
      },
    ]);
    if (status === 'acknowledged') {
      await enqueueJob(transaction, notifyHelpUpdateJob, { helpRequestId, update: status });
    }
    return { ...request, recipients: await listHelpRecipients(transaction, request) };
  });
  if (helpChange) emitHelpChange(realtime, helpChange);
  return getRowOrNotFound(await selectHelpRequests(db, isRequest), 'Help request');
}
