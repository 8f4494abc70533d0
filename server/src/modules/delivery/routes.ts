import type { deliveryRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import { createJobHandler } from '../../infrastructure/jobs/job';
import type { ServerModule } from '../module';
import { attemptDelivery, attemptDeliveryJob } from './attempt-delivery';
import { createCheckInPagePlugin } from './check-in-page';
import { confirmReceipts } from './confirm-receipts';
import {
  checkReceiptsJob,
  emailMembersWithoutReceipt,
  planFallbackEmails,
  planFallbackEmailsJob,
} from './fallback-emails';
import { emailMembers, emailMembersJob } from './member-emails';
import { retryDelivery } from './retry-delivery';
import { listDeliveries, listFailedDeliveries } from './select-deliveries';
import { sendAlert, sendAlertJob } from './send-alert';

export function createDeliveryModule(context: Context): ServerModule<typeof deliveryRoutes> {
  return {
    handlers: {
      listDeliveries: ({ caller, params, query }) =>
        listDeliveries(context, caller, params.id, query),
      listFailedDeliveries: ({ caller, query }) => listFailedDeliveries(context, caller, query),
      retryDelivery: ({ caller, params }) => retryDelivery(context, caller, params.id),
      confirmReceipts: ({ caller, body }) => confirmReceipts(context, caller, body.alertIds),
    },
    jobHandlers: [
      createJobHandler(sendAlertJob, ({ alertId }) => sendAlert(context, alertId)),
      createJobHandler(attemptDeliveryJob, attempt => attemptDelivery(context, attempt)),
      createJobHandler(planFallbackEmailsJob, ({ alertId }) =>
        planFallbackEmails(context, alertId),
      ),
      createJobHandler(checkReceiptsJob, payload => emailMembersWithoutReceipt(context, payload)),
      createJobHandler(emailMembersJob, batch => emailMembers(context, batch)),
    ],
    pagesPlugin: createCheckInPagePlugin(context),
  };
}
