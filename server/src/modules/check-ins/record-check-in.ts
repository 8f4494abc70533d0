import type { CheckIn, CheckInInput } from '@frostcall/contract';
import type { Context } from '../../context';
import { getOnlyRow } from '../../infrastructure/db/rows';
import { toCheckIn } from '../alerts/check-in-columns';
import { getAlert } from '../alerts/sent-alerts';
import type { Actor } from '../auth/caller';
import { applyTapToHelpRequest } from './help/apply-tap';
import { emitHelpChange } from './help/recipients';
import { storeTap, tryStoreTap, type StoredTap, type Tap } from './store-tap';

export async function getCheckIn(
  context: Context,
  actor: Actor,
  alertId: string,
): Promise<CheckIn | null> {
  return (await getAlert(context, actor, alertId)).checkIn;
}

/** Commits a tap together with its effect on the member's help request and its notification jobs. */
async function storeTapInTransaction(context: Context, tap: Tap): Promise<StoredTap> {
  const { storedTap, helpChange } = await context.db.transaction(async transaction => {
    const storedTap = await storeTap(transaction, tap);
    return {
      storedTap,
      helpChange:
        storedTap.isRecorded && (await applyTapToHelpRequest(transaction, tap, storedTap)),
    };
  });
  if (!helpChange) return storedTap;
  emitHelpChange(context.realtime, helpChange);
  return { ...storedTap, isWholeCheckIn: false };
}

async function commitTap(context: Context, tap: Tap): Promise<StoredTap> {
  const storedTap = tap.response === 'need_help' ? null : await tryStoreTap(context.db, tap);
  return storedTap ?? storeTapInTransaction(context, tap);
}

/** Records one tap and returns the stored check-in, which a newer tap may have determined. */
export async function recordCheckIn(
  context: Context,
  actor: Actor,
  alertId: string,
  input: CheckInInput,
): Promise<CheckIn> {
  const tap = { ...input, actor, alertId, receivedAt: context.clock.now() };
  const { siteId, clampedAt, isRecorded, isWholeCheckIn } = await commitTap(context, tap);
  if (isRecorded) {
    context.realtime.emitToSiteLeadsThrottled(siteId, 'checkin:updated', { alertId });
  }

  if (isWholeCheckIn) {
    const checkIn = {
      alertId,
      userId: actor.userId,
      response: tap.response,
      note: tap.note || null,
      updatedAt: clampedAt,
    };
    return toCheckIn({ checkIn, helpRequest: null, leadName: null });
  }
  const checkIn = await getCheckIn(context, actor, alertId);
  return getOnlyRow(checkIn ? [checkIn] : []);
}
