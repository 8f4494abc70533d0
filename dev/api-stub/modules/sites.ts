import { randomUUID } from 'node:crypto';
import { DEFAULT_EVENT_TYPES, type siteRoutes, type WeatherRule } from '@frostcall/contract';
import { buildSite } from '../builders';
import { getRecord, paginateItems, type SharedRecords, type StubModule } from '../stub-module';

export function buildWeatherRule(siteId: string, values: Partial<WeatherRule> = {}): WeatherRule {
  return {
    id: randomUUID(),
    siteId,
    eventTypes: DEFAULT_EVENT_TYPES,
    minSeverity: 'Minor',
    autoDraft: true,
    ...values,
  };
}

export function createSiteStub(records: SharedRecords): StubModule<typeof siteRoutes> {
  function getWeatherRule(siteId: string): WeatherRule {
    return (getRecord(records.sites, siteId).rule ??= buildWeatherRule(siteId));
  }

  return {
    records: {},
    handlers: {
      listSites: ({ query }) =>
        paginateItems(
          [...records.sites.values()].map(site => ({ ...site, rule: getWeatherRule(site.id) })),
          query,
        ),
      createSite({ body }) {
        const site = buildSite(body);
        records.sites.set(site.id, site);
        return site;
      },
      updateSite: ({ params, body }) => Object.assign(getRecord(records.sites, params.id), body),
      archiveSite: ({ params }) => void records.sites.delete(params.id),
      getWeatherRule: ({ params }) => getWeatherRule(params.id),
      updateWeatherRule: ({ params, body }) => Object.assign(getWeatherRule(params.id), body),
    },
  };
}
