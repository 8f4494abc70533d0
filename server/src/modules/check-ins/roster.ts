import type { CheckInResponse, ResponseCounts, ResponseFilter } from '@frostcall/contract';
import { and, asc, count, eq, isNull, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/db/database';
import { users } from '../account/schema';
import { receipts } from '../delivery/schema';
import { memberships } from '../memberships/schema';
import { isActiveSiteMember } from '../memberships/site-members';
import { checkIns, helpRequests } from './schema';

export interface SiteAlert {
  id: string;
  siteId: string;
}

/** Help rank, lower-case name and user id. */
type RosterSortKey = [number, string, string];

export interface RosterRow {
  userId: string;
  displayName: string;
  email: string;
  notificationsEnabled: boolean;
  response: CheckInResponse | null;
  note: string | null;
  updatedAt: Date | null;
  isSiteMember: boolean;
  receivedAt: Date | null;
  emailedAt: Date | null;
  helpRequestId: string | null;
  helpRank: number;
  sortName: string;
}

interface RosterOptions {
  response?: ResponseFilter;
  search?: string;
  afterKey?: RosterSortKey;
  limit?: number;
}

const NO_HELP_RANK = 3;

/**
 * An alert's roster is the site's active members and everyone who responded. A full join is always
 * a hash or merge join, so the cost stays linear while the planner's statistics lag a burst.
 */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the columns.
function buildRoster(executor: Executor, alert: SiteAlert) {
  const members = executor
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(isActiveSiteMember(alert.siteId))
    .as('members');
  const responses = executor
    .select()
    .from(checkIns)
    .where(eq(checkIns.alertId, alert.id))
    .as('responses');
  return executor
    .select({
      userId: sql<string>`coalesce(${members.userId}, ${responses.userId})`.as('roster_user_id'),
      isSiteMember: sql<boolean>`${members.userId} is not null`.as('is_site_member'),
      response: responses.response,
      note: responses.note,
      updatedAt: responses.updatedAt,
      helpRequestId: responses.helpRequestId,
    })
    .from(members)
    .fullJoin(responses, eq(responses.userId, members.userId))
    .as('roster');
}

export async function countResponses(
  executor: Executor,
  alert: SiteAlert,
): Promise<ResponseCounts> {
  const roster = buildRoster(executor, alert);
  const rows = await executor
    .select({ response: roster.response, memberCount: count() })
    .from(roster)
    .groupBy(roster.response);
  const counts = { got_it: 0, safe: 0, need_help: 0, no_response: 0 };
  for (const { response, memberCount } of rows) counts[response ?? 'no_response'] = memberCount;
  return counts;
}

/** A subquery, unlike a join, runs only for the rows of the page. */
function selectReceiptTime(column: AnyColumn, alertId: string): SQL<Date | null> {
  return sql`(
    select ${column} from ${receipts}
    where ${receipts.alertId} = ${alertId} and ${receipts.userId} = ${users.id}
  )`.mapWith(receipts.receivedAt);
}

/** Orders open requests, acknowledged requests, other `need_help` responses, then everyone else. */
export function listRoster(
  executor: Executor,
  alert: SiteAlert,
  { response, search, afterKey, limit }: RosterOptions = {},
): Promise<RosterRow[]> {
  const roster = buildRoster(executor, alert);
  const sortName = sql<string>`lower(${users.displayName})`;
  const helpRank = sql<number>`case
    when ${helpRequests.status} = 'open' then 0
    when ${helpRequests.status} = 'acknowledged' then 1
    when ${roster.response} = 'need_help' then 2
    else ${sql.raw(String(NO_HELP_RANK))} end`;
  const responseConditions: Record<ResponseFilter, SQL> = {
    got_it: eq(roster.response, 'got_it'),
    safe: eq(roster.response, 'safe'),
    need_help: sql`${helpRank} < ${NO_HELP_RANK}`,
    no_response: isNull(roster.response),
  };

  const query = executor
    .select({
      userId: users.id,
      displayName: users.displayName,
      email: users.email,
      notificationsEnabled: users.notificationsEnabled,
      response: roster.response,
      note: roster.note,
      updatedAt: roster.updatedAt,
      isSiteMember: roster.isSiteMember,
      helpRequestId: roster.helpRequestId,
      receivedAt: selectReceiptTime(receipts.receivedAt, alert.id),
      emailedAt: selectReceiptTime(receipts.emailedAt, alert.id),
      helpRank,
      sortName,
    })
    .from(roster)
    .innerJoin(users, eq(users.id, roster.userId))
    .leftJoin(helpRequests, eq(helpRequests.id, roster.helpRequestId))
    .where(
      and(
        response && responseConditions[response],
        search ? sql`strpos(${sortName}, lower(${search})) > 0` : undefined,
        afterKey && sql`(${helpRank}, ${sortName}, ${users.id}) > ${afterKey}`,
      ),
    )
    .orderBy(asc(helpRank), asc(sortName), asc(users.id));
  return limit ? query.limit(limit) : query;
}
