import type { checkInRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import { createJobHandler } from '../../infrastructure/jobs/job';
import type { ServerModule } from '../module';
import { getDashboard } from './dashboard';
import { notifyHelpClosure, sendHelpClosureEmail } from './help/close-help-requests';
import { handleHelpRequest } from './help/handle-help-request';
import {
  notifyHelpClosureJob,
  notifyHelpRequestJob,
  notifyHelpUpdateJob,
  sendHelpClosureEmailJob,
  sendHelpEmailJob,
} from './help/jobs';
import { notifyHelpRequest, notifyHelpUpdate, sendHelpEmail } from './help/notify';
import { listHelpRequests } from './help/select-help-requests';
import { getCheckIn, recordCheckIn } from './record-check-in';
import { exportAlertRecord } from './record/export-record';
import { listAuditEvents } from './record/list-audit-events';
import { pushReminder, pushReminderJob, remindMembers } from './remind-members';

export function createCheckInModule(context: Context): ServerModule<typeof checkInRoutes> {
  return {
    handlers: {
      getCheckIn: ({ caller, params }) => getCheckIn(context, caller, params.id),
      putCheckIn: ({ caller, params, body }) => recordCheckIn(context, caller, params.id, body),
      listCheckIns: ({ caller, params, query }) => getDashboard(context, caller, params.id, query),
      remindMembers: ({ caller, params }) => remindMembers(context, caller, params.id),
      listHelpRequests: ({ caller, query }) => listHelpRequests(context, caller, query),
      acknowledgeHelpRequest: ({ caller, params }) =>
        handleHelpRequest(context, caller, params.id, 'acknowledged'),
      resolveHelpRequest: ({ caller, params }) =>
        handleHelpRequest(context, caller, params.id, 'resolved'),
      listAuditEvents: ({ caller, params, query }) =>
        listAuditEvents(context, caller, params.id, query),
      async exportAlertRecord({ caller, params, reply }) {
        const csv = await exportAlertRecord(context, caller, params.id);
        reply.header('Content-Disposition', 'attachment; filename="frostcall-record.csv"');
        return csv;
      },
    },
    jobHandlers: [
      createJobHandler(notifyHelpRequestJob, payload => notifyHelpRequest(context, payload)),
      createJobHandler(notifyHelpUpdateJob, payload => notifyHelpUpdate(context, payload)),
      createJobHandler(sendHelpEmailJob, payload => sendHelpEmail(context, payload)),
      createJobHandler(notifyHelpClosureJob, payload => notifyHelpClosure(context, payload)),
      createJobHandler(sendHelpClosureEmailJob, payload => sendHelpClosureEmail(context, payload)),
      createJobHandler(pushReminderJob, payload => pushReminder(context, payload)),
    ],
  };
}
