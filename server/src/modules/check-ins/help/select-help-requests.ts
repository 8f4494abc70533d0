import type { HelpRequest, Page, PageQuery, Severity } from '@frostcall/contract';
import { and, desc, eq, ne, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../../context';
import type { Executor } from '../../../infrastructure/db/database';
import { isBeforeCursor, toPage } from '../../../infrastructure/db/pagination';
import { users } from '../../account/schema';
import { alerts } from '../../alerts/schema';
import type { Caller } from '../../auth/caller';
import { sites } from '../../sites/schema';
import { checkIns, helpRequests } from '../schema';
import { canHandleHelpRequest, type HelpOrigin } from './recipients';

/** The response schema strips the fields that `HelpRequest` lacks. */
export interface HelpRequestDetail extends HelpRequest, HelpOrigin {
  severity: Severity;
  tapCount: number;
  hasRecipients: boolean;
}

const leads = alias(users, 'leads');

/** Selects help requests, newest first. `condition` can refer to `helpRequests` and `alerts`. */
export async function selectHelpRequests(
  executor: Executor,
  condition: SQL | undefined,
  limit?: number,
): Promise<HelpRequestDetail[]> {
  const query = executor
    .select({
      request: helpRequests,
      orgId: alerts.orgId,
      siteId: alerts.siteId,
      alertTitle: alerts.title,
      severity: alerts.severity,
      siteName: sites.name,
      displayName: users.displayName,
      phone: users.phone,
      response: checkIns.response,
      leadName: leads.displayName,
    })
    .from(helpRequests)
    .innerJoin(alerts, eq(alerts.id, helpRequests.alertId))
    .innerJoin(sites, eq(sites.id, alerts.siteId))
    .innerJoin(users, eq(users.id, helpRequests.userId))
    .leftJoin(checkIns, and(eq(checkIns.alertId, alerts.id), eq(checkIns.userId, users.id)))
    .leftJoin(leads, eq(leads.id, helpRequests.handledBy))
    .where(condition)
    .orderBy(desc(helpRequests.requestedAt), desc(helpRequests.id));
  const rows = await (limit ? query.limit(limit) : query);
  return rows.map(({ request, ...columns }) => ({
    ...request,
    ...columns,
    requestedAt: request.requestedAt.toISOString(),
    handledAt: request.handledAt?.toISOString() ?? null,
  }));
}

/** Undefined once the member's account has been deleted. */
export async function findHelpRequest(
  executor: Executor,
  helpRequestId: string,
): Promise<HelpRequestDetail | undefined> {
  const [request] = await selectHelpRequests(executor, eq(helpRequests.id, helpRequestId));
  return request;
}

export async function listHelpRequests(
  { db }: Context,
  caller: Caller,
  { cursor, limit }: PageQuery,
): Promise<Page<HelpRequest>> {
  const condition = and(
    ne(helpRequests.status, 'resolved'),
    canHandleHelpRequest(caller),
    isBeforeCursor(helpRequests.requestedAt, helpRequests.id, cursor),
  );
  const items = await selectHelpRequests(db, condition, limit + 1);
  return toPage(items, limit, request => [request.requestedAt, request.id]);
}
