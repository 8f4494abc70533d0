import type { siteRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import type { ServerModule } from '../module';
import { listSites } from './list-sites';

export function createSiteModule(context: Context): ServerModule<typeof siteRoutes> {
  return {
    handlers: {
      listSites: ({ caller, query }) => listSites(context, caller, query),
    },
  };
}
