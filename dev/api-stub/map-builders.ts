import type { AreaGeometry, SentAlertDetail, Site } from '@frostcall/contract';
import type { ApiStub } from './api-stub';
import { buildSite } from './builders';

export function addSites(stub: ApiStub, sites: Site[]): void {
  for (const site of sites) stub.records.sites.set(site.id, site);
}

/** Sites scattered from Illinois to New Jersey, the same on every call. Every 25th is a hub. */
export function buildScatteredSites(siteCount: number): Site[] {
  return Array.from({ length: siteCount }, (_, index) => {
    const isHub = index % 25 === 0;
    return buildSite({
      name: `${isHub ? 'Regional Hub' : 'Store'} ${index + 1}`,
      lat: 37.6 + (Math.abs(Math.sin(index + 1) * 10_000) % 3.8),
      lon: -88 + (Math.abs(Math.cos(index + 1) * 10_000) % 11),
      isHub,
    });
  });
}

/** Adds a sent alert and one area for each geometry. */
export function addStorm(
  stub: ApiStub,
  alert: SentAlertDetail,
  geometries: Record<string, AreaGeometry>,
): void {
  stub.records.alerts.set(alert.id, { ...alert, sourceEventId: alert.id });
  for (const [id, geometry] of Object.entries(geometries)) {
    stub.records.mapAreas.push({ id, geometry, sourceEventIds: [alert.id] });
  }
}
