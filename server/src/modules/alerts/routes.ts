import type { alertRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import type { ServerModule } from '../module';
import { createAlertFeedLoader } from './list-alerts';
import { getAlert } from './sent-alerts';

export function createAlertModule(context: Context): ServerModule<typeof alertRoutes> {
  const loadAlertFeed = createAlertFeedLoader(context.db);
  return {
    handlers: {
      listAlerts({ caller, query, reply }) {
        // The page is built field by field, so the costly filtering by the response schema is skipped.
        reply.type('application/json; charset=utf-8').serializer(JSON.stringify);
        return loadAlertFeed({ caller, query });
      },
      getAlert: ({ caller, params }) => getAlert(context, caller, params.id),
    },
  };
}
