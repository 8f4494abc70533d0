import type { alertRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import type { ServerModule } from '../module';
import { createAlertFeedLoader } from './list-alerts';
import { getAlert } from './sent-alerts';

export function createAlertModule(context: Context): ServerModule<typeof alertRoutes> {
  const loadAlertFeed = createAlertFeedLoader(context.db);
  return {
    handlers: {
      listAlerts: ({ caller, query }) => loadAlertFeed({ caller, query }),
      getAlert: ({ caller, params }) => getAlert(context, caller, params.id),
    },
  };
}
