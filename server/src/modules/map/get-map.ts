import type { MapContent } from '@frostcall/contract';
import { and, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { isAnyOf } from '../../infrastructure/db/conditions';
import { isVisibleAlert, selectSentAlerts } from '../alerts/sent-alerts';
import type { Caller } from '../auth/caller';
import { sites } from '../sites/schema';
import { isCurrentAlert } from './current-alerts';
import { listAreas } from './list-areas';

/** Two concurrent alerts at each of 10,000 sites. */
const MAX_ALERT_COUNT = 20_000;

export async function getMap({ db, clock }: Context, caller: Caller): Promise<MapContent> {
  const alerts = await selectSentAlerts(
    db,
    and(isVisibleAlert(caller), isCurrentAlert(clock.now()), isNull(sites.archivedAt)),
    MAX_ALERT_COUNT,
  );
  const sourceEventIds = [...new Set(alerts.flatMap(alert => alert.sourceEventId ?? []))];
  if (sourceEventIds.length === 0) return { alerts, areas: [] };

  const alertedSites = await db
    .select({ zoneCodes: sites.zoneCodes })
    .from(sites)
    .where(isAnyOf(sites.id, [...new Set(alerts.map(alert => alert.siteId))]));
  const siteZoneCodes = new Set(alertedSites.flatMap(site => site.zoneCodes));
  return { alerts, areas: await listAreas(db, sourceEventIds, siteZoneCodes) };
}
