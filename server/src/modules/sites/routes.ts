import type { siteRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import type { ServerModule } from '../module';
import { archiveSite } from './archive-site';
import { listSites } from './list-sites';
import { createSite, updateSite } from './save-site';
import { getWeatherRule, updateWeatherRule } from './weather-rule';

export function createSiteModule(context: Context): ServerModule<typeof siteRoutes> {
  return {
    handlers: {
      listSites: ({ caller, query }) => listSites(context, caller, query),
      createSite: ({ caller, body }) => createSite(context, caller, body),
      updateSite: ({ caller, params, body }) => updateSite(context, caller, params.id, body),
      archiveSite: ({ caller, params }) => archiveSite(context, caller, params.id),
      getWeatherRule: ({ caller, params }) => getWeatherRule(context, caller, params.id),
      updateWeatherRule: ({ caller, params, body }) =>
        updateWeatherRule(context, caller, params.id, body),
    },
  };
}
