import type { alertRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import type { ServerModule } from '../module';
import { getAlert, listAlerts } from './sent-alerts';

export function createAlertModule(context: Context): ServerModule<typeof alertRoutes> {
  return {
    handlers: {
      listAlerts: ({ caller, query }) => listAlerts(context, caller, query),
      getAlert: ({ caller, params }) => getAlert(context, caller, params.id),
    },
  };
}
