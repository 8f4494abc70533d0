import { MANUAL_ALERT_DURATION_MS } from '@frostcall/contract';
import { and, gt, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { alerts } from '../alerts/schema';
import { sourceEvents } from '../weather/schema';

/** The condition on `alerts` for which `getAlertPhase` gives `upcoming` or `active` at `now`. */
export function isCurrentAlert(now: Date): SQL | undefined {
  return and(
    isNull(alerts.replacedByAlertId),
    ne(alerts.kind, 'all_clear'),
    or(
      // With an array instead of a join, both branches use an index and skip the history.
      sql`${alerts.sourceEventId} = any(array(select ${sourceEvents.id} from ${sourceEvents} where ${gt(sourceEvents.endsAt, now)}))`,
      and(
        isNull(alerts.sourceEventId),
        gt(alerts.sentAt, new Date(now.getTime() - MANUAL_ALERT_DURATION_MS)),
      ),
    ),
  );
}
