import {
  AUDIT_TYPES_BY_CATEGORY,
  REMINDER_INTERVAL_MINUTES,
  type AuditEvent,
  type checkInRoutes,
  type DashboardRow,
  type HelpRequest,
  type HelpRequestStatus,
  type ResponseCounts,
} from '@frostcall/contract';
import { getRelativeTime } from '../builders';
import { getRecord, paginateItems, type SharedRecords, type StubModule } from '../stub-module';

/** Every alert of the stub has the same dashboard, log and export. */
export interface CheckInRecords {
  dashboard: { rows: DashboardRow[]; invitedCount: number; nextReminderAt: string | null };
  helpRequests: Map<string, HelpRequest>;
  alertRecord: { events: AuditEvent[]; csv: string };
}

function countResponses(rows: DashboardRow[]): ResponseCounts {
  const counts = { got_it: 0, safe: 0, need_help: 0, no_response: 0 };
  for (const { response } of rows) counts[response ?? 'no_response'] += 1;
  return counts;
}

export function createCheckInStub(
  records: SharedRecords,
): StubModule<typeof checkInRoutes, CheckInRecords> {
  const dashboard: CheckInRecords['dashboard'] = {
    rows: [],
    invitedCount: 0,
    nextReminderAt: null,
  };
  const helpRequests = new Map<string, HelpRequest>();
  const alertRecord: CheckInRecords['alertRecord'] = { events: [], csv: '\uFEFFSection,Name\r\n' };

  function handleHelpRequest(id: string, status: HelpRequestStatus): HelpRequest {
    const { user } = records.account;
    return Object.assign(getRecord(helpRequests, id), {
      status,
      handledBy: user.id,
      leadName: user.displayName,
      handledAt: getRelativeTime(0),
    });
  }

  return {
    records: { dashboard, helpRequests, alertRecord },
    handlers: {
      getCheckIn: ({ params }) => getRecord(records.alerts, params.id).checkIn,
      putCheckIn({ params, body }) {
        const alert = getRecord(records.alerts, params.id);
        const userId = records.account.user.id;
        const newHelpRequest = { status: 'open', leadName: null, hasRecipients: true } as const;
        alert.checkIn = {
          id: `${alert.id}_${userId}`,
          alertId: alert.id,
          userId,
          response: body.response,
          note: body.note ?? null,
          updatedAt: body.updatedAt,
          helpRequest:
            body.response === 'need_help' ? newHelpRequest : (alert.checkIn?.helpRequest ?? null),
        };
        return alert.checkIn;
      },
      listCheckIns({ params, query }) {
        const { title, siteName } = getRecord(records.alerts, params.id);
        const rows = dashboard.rows.filter(
          row =>
            (!query.response || query.response === (row.response ?? 'no_response')) &&
            row.displayName.toLowerCase().includes(query.search?.toLowerCase() ?? ''),
        );
        return {
          ...paginateItems(rows, query),
          alertTitle: title,
          siteName,
          counts: countResponses(dashboard.rows),
          invitedCount: dashboard.invitedCount,
          nextReminderAt: dashboard.nextReminderAt,
        };
      },
      remindMembers() {
        dashboard.nextReminderAt = getRelativeTime(REMINDER_INTERVAL_MINUTES);
        return { remindedCount: countResponses(dashboard.rows).no_response, mutedCount: 0 };
      },
      listHelpRequests: ({ query }) =>
        paginateItems(
          [...helpRequests.values()].filter(request => request.status !== 'resolved'),
          query,
        ),
      acknowledgeHelpRequest: ({ params }) => handleHelpRequest(params.id, 'acknowledged'),
      resolveHelpRequest: ({ params }) => handleHelpRequest(params.id, 'resolved'),
      listAuditEvents({ query }) {
        const types = query.category && new Set<string>(AUDIT_TYPES_BY_CATEGORY[query.category]);
        return paginateItems(
          alertRecord.events.filter(event => !types || types.has(event.type)),
          query,
        );
      },
      exportAlertRecord: () => alertRecord.csv,
    },
  };
}
