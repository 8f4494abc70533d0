import {
  createTextSchema,
  idSchema,
  type Dashboard,
  type DashboardQuery,
  type DashboardRow,
} from '@frostcall/contract';
import { and, arrayContains, eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { decodeCursor, toPage } from '../../infrastructure/db/pagination';
import type { Caller } from '../auth/caller';
import { memberships } from '../memberships/schema';
import { getAlertSummary } from './alert-summary';
import { selectHelpRequests } from './help/select-help-requests';
import { getNextReminderTime } from './remind-members';
import { countResponses, listRoster, type RosterRow } from './roster';
import { helpRequests } from './schema';

const MAX_SORT_NAME_LENGTH = 1000;
const sortKeySchema = z.tuple([z.int32(), createTextSchema(MAX_SORT_NAME_LENGTH), idSchema]);

async function toDashboardRows(executor: Executor, rows: RosterRow[]): Promise<DashboardRow[]> {
  const requestIds = rows.flatMap(row => row.helpRequestId ?? []);
  const requests =
    requestIds.length > 0
      ? await selectHelpRequests(executor, inArray(helpRequests.id, requestIds))
      : [];
  return rows.map(row => ({
    userId: row.userId,
    displayName: row.displayName,
    response: row.response,
    note: row.note,
    updatedAt: row.updatedAt?.toISOString() ?? null,
    isSiteMember: row.isSiteMember,
    receivedAt: row.receivedAt?.toISOString() ?? null,
    emailedAt: row.emailedAt?.toISOString() ?? null,
    helpRequest: requests.find(request => request.id === row.helpRequestId) ?? null,
  }));
}

export async function getDashboard(
  { db, clock }: Context,
  caller: Caller,
  alertId: string,
  { cursor, limit, response, search }: DashboardQuery,
): Promise<Dashboard> {
  const afterKey = cursor ? decodeCursor(cursor, sortKeySchema) : undefined;
  const alert = await getAlertSummary(db, caller, alertId);
  const [rows, counts, invitedCount] = await Promise.all([
    listRoster(db, alert, { response, search, afterKey, limit: limit + 1 }),
    countResponses(db, alert),
    db.$count(
      memberships,
      and(eq(memberships.status, 'invited'), arrayContains(memberships.siteIds, [alert.siteId])),
    ),
  ]);
  const page = toPage(rows, limit, row => [row.helpRank, row.sortName, row.userId]);
  const nextReminderAt = alert.remindedAt && getNextReminderTime(alert.remindedAt);

  return {
    items: await toDashboardRows(db, page.items),
    nextCursor: page.nextCursor,
    alertTitle: alert.title,
    siteName: alert.siteName,
    counts,
    invitedCount,
    nextReminderAt:
      nextReminderAt && nextReminderAt > clock.now() ? nextReminderAt.toISOString() : null,
  };
}
