import type { siteRoutes } from '@frostcall/contract';
import { paginateItems, type SharedRecords, type StubModule } from '../stub-module';

export function createSiteStub(records: SharedRecords): StubModule<typeof siteRoutes> {
  return {
    records: {},
    handlers: {
      listSites: ({ query }) => paginateItems([...records.sites.values()], query),
    },
  };
}
