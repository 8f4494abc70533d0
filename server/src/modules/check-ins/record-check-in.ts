import type { CheckIn, CheckInInput } from '@frostcall/contract';
import { clamp } from 'date-fns/clamp';
import { lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { getRowOrNotFound } from '../../infrastructure/db/rows';
import { getAlert } from '../alerts/sent-alerts';
import type { Actor } from '../auth/caller';
import { checkIns } from './schema';

export async function recordCheckIn(
  context: Context,
  caller: Actor,
  alertId: string,
  input: CheckInInput,
): Promise<CheckIn> {
  const alert = await getAlert(context, caller, alertId);
  const updatedAt = clamp<Date, { start: Date; end: Date }>(new Date(input.updatedAt), {
    start: new Date(alert.sentAt),
    end: context.clock.now(),
  });
  const values = { response: input.response, note: input.note ?? null, updatedAt };
  await context.db
    .insert(checkIns)
    .values({ alertId, userId: caller.userId, ...values })
    .onConflictDoUpdate({
      target: [checkIns.alertId, checkIns.userId],
      set: values,
      setWhere: lte(checkIns.updatedAt, updatedAt),
    });
  context.realtime.emitToSiteLeads(alert.siteId, 'checkin:updated', { alertId });

  const { checkIn } = await getAlert(context, caller, alertId);
  return getRowOrNotFound(checkIn ? [checkIn] : [], 'Check-in');
}
