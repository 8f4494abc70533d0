import {
  getAlertPhase,
  getSeverityRank,
  type MapAlert,
  type MapArea,
  type MapContent,
  type Severity,
  type Site,
} from '@frostcall/contract';

export interface StormArea extends MapArea {
  /** The highest severity among the area's alerts. */
  severity: Severity;
}

export interface CurrentContent {
  /** The most severe first, then the newest. */
  alerts: MapAlert[];
  /** The most severe last, which is the drawing order. */
  areas: StormArea[];
}

export type Selection = { type: 'sites' | 'areas'; ids: string[] } | null;

export type CardItem = { type: 'alert'; alert: MapAlert } | { type: 'site'; site: Site };

function compareSeverity(first: { severity: Severity }, second: { severity: Severity }): number {
  return getSeverityRank(first.severity) - getSeverityRank(second.severity);
}

/** Removes what has ended since `content` was fetched, which can be long ago for cached data. */
export function getCurrentContent(content: MapContent, now: Date): CurrentContent {
  const alerts = content.alerts
    .filter(alert => ['upcoming', 'active'].includes(getAlertPhase(alert, now)))
    .sort(
      (first, second) =>
        compareSeverity(second, first) || Date.parse(second.sentAt) - Date.parse(first.sentAt),
    );

  const areas = content.areas.flatMap(area => {
    const severity = alerts.find(alert => coversAlert(area, alert))?.severity;
    return severity ? [{ ...area, severity }] : [];
  });
  return { alerts, areas: areas.sort(compareSeverity) };
}

function coversAlert(area: MapArea, { sourceEventId }: MapAlert): boolean {
  return sourceEventId !== null && area.sourceEventIds.includes(sourceEventId);
}

const toAlertItem = (alert: MapAlert): CardItem => ({ type: 'alert', alert });

/** A card for each alert of `sites`, then one for each site that has none. */
export function listSiteItems(sites: Site[], alerts: MapAlert[]): CardItem[] {
  const siteIds = new Set(sites.map(site => site.id));
  const alertedSiteIds = new Set(alerts.map(alert => alert.siteId));
  return [
    ...alerts.filter(alert => siteIds.has(alert.siteId)).map(toAlertItem),
    ...sites
      .filter(site => !alertedSiteIds.has(site.id))
      .map((site): CardItem => ({ type: 'site', site })),
  ];
}

function listSelectedItems(
  selection: Selection,
  sites: Site[],
  { alerts, areas }: CurrentContent,
): CardItem[] {
  const ids = new Set(selection?.ids);
  if (selection?.type === 'sites') {
    return listSiteItems(
      sites.filter(site => ids.has(site.id)),
      alerts,
    );
  }
  const selectedAreas = areas.filter(area => ids.has(area.id));
  return alerts
    .filter(alert => selectedAreas.some(area => coversAlert(area, alert)))
    .map(toAlertItem);
}

/** The cards of the selection. With none, or one that no longer exists, every alert has a card. */
export function listCardItems(
  selection: Selection,
  sites: Site[],
  content: CurrentContent,
): CardItem[] {
  const selectedItems = listSelectedItems(selection, sites, content);
  return selectedItems.length > 0 ? selectedItems : content.alerts.map(toAlertItem);
}

/** The ids of the pressed areas and of every other area of their alerts. */
export function listHighlightedAreaIds(selection: Selection, areas: MapArea[]): string[] {
  if (selection?.type !== 'areas') return [];
  const sourceEventIds = new Set(
    areas.filter(area => selection.ids.includes(area.id)).flatMap(area => area.sourceEventIds),
  );
  return areas
    .filter(area => area.sourceEventIds.some(id => sourceEventIds.has(id)))
    .map(area => area.id);
}

export function getItemKey(item: CardItem): string {
  return item.type === 'alert' ? item.alert.id : item.site.id;
}
