import type { deliveryRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import type { ServerModule } from '../module';
import { createJobHandler } from '../../infrastructure/jobs/job';
import { sendAlert, sendAlertJob } from './send-alert';

export function createDeliveryModule(context: Context): ServerModule<typeof deliveryRoutes> {
  return {
    handlers: {},
    jobHandlers: [createJobHandler(sendAlertJob, ({ alertId }) => sendAlert(context, alertId))],
  };
}
