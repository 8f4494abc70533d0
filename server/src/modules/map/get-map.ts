import { mapAlertSchema, type MapContent } from '@frostcall/contract';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { alertColumns, toAlert } from '../alerts/alert-columns';
import { alerts } from '../alerts/schema';
import { isVisibleAlert } from '../alerts/sent-alerts';
import type { Caller } from '../auth/caller';
import { sites } from '../sites/schema';
import { sourceEvents } from '../weather/schema';
import { isCurrentAlert } from './current-alerts';
import { listAreas } from './list-areas';

export async function getMap({ db, clock }: Context, caller: Caller): Promise<MapContent> {
  const rows = await db
    .select({ ...alertColumns, siteZoneCodes: sites.zoneCodes })
    .from(alerts)
    .innerJoin(sites, eq(sites.id, alerts.siteId))
    .leftJoin(sourceEvents, eq(sourceEvents.id, alerts.sourceEventId))
    .where(and(isVisibleAlert(caller), isCurrentAlert(clock.now()), isNull(sites.archivedAt)))
    .orderBy(desc(alerts.sentAt), desc(alerts.id));

  const sourceEventIds = new Set(rows.flatMap(row => row.alert.sourceEventId ?? []));
  const siteZoneCodes = new Set(rows.flatMap(row => row.siteZoneCodes));
  return {
    alerts: rows.map(row => mapAlertSchema.parse({ ...toAlert(row), replacedByAlertId: null })),
    areas: await listAreas(db, [...sourceEventIds], siteZoneCodes),
  };
}
