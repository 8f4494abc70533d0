import type { alertRoutes } from '@frostcall/contract';
import { getRecord, paginateItems, type SharedRecords, type StubModule } from '../stub-module';

export function createAlertStub(records: SharedRecords): StubModule<typeof alertRoutes> {
  return {
    records: {},
    handlers: {
      listAlerts: ({ query }) =>
        paginateItems(
          [...records.alerts.values()]
            .filter(alert => !query.siteId || alert.siteId === query.siteId)
            .sort((first, second) => second.sentAt.localeCompare(first.sentAt)),
          query,
        ),
      getAlert: ({ params }) => getRecord(records.alerts, params.id),
    },
  };
}
