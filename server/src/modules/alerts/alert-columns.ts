import type { Alert, WeatherSource } from '@frostcall/contract';
import { sites } from '../sites/schema';
import { sourceEvents } from '../weather/schema';
import { getAttribution } from './attribution';
import { alerts, type AlertRow } from './schema';

/** The selection for `toAlert`. The query joins `sites` and left-joins `sourceEvents`. */
export const alertColumns = {
  alert: alerts,
  site: { name: sites.name, timeZone: sites.timeZone },
  sourceEvent: {
    source: sourceEvents.source,
    event: sourceEvents.event,
    startsAt: sourceEvents.startsAt,
    endsAt: sourceEvents.endsAt,
  },
};

export interface JoinedAlertRow {
  alert: AlertRow;
  site: { name: string; timeZone: string | null };
  sourceEvent: { source: WeatherSource; event: string; startsAt: Date; endsAt: Date } | null;
}

export function toAlert({ alert, site, sourceEvent }: JoinedAlertRow): Alert {
  return {
    id: alert.id,
    orgId: alert.orgId,
    siteId: alert.siteId,
    siteName: site.name,
    siteTimeZone: site.timeZone,
    sourceEventId: alert.sourceEventId,
    sourceEvent: sourceEvent && {
      source: sourceEvent.source,
      event: sourceEvent.event,
      startsAt: sourceEvent.startsAt.toISOString(),
      endsAt: sourceEvent.endsAt.toISOString(),
    },
    kind: alert.kind,
    title: alert.title,
    body: alert.body,
    severity: alert.severity,
    status: alert.status,
    channels: alert.channels,
    isEdited: alert.isEdited,
    attribution: getAttribution(sourceEvent?.source, alert.isEdited),
    createdAt: alert.createdAt.toISOString(),
    editedBy: alert.editedBy,
    approvedBy: alert.approvedBy,
    sentAt: alert.sentAt?.toISOString() ?? null,
  };
}
