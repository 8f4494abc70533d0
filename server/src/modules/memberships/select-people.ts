import {
  createTextSchema,
  idSchema,
  INVITE_LIFETIME_DAYS,
  LIMITS,
  type PageQuery,
  type PeopleFilter,
  type PeoplePage,
  type Person,
} from '@frostcall/contract';
import { addHours } from 'date-fns/addHours';
import { and, count, eq, ilike, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { decodeCursor, toPage } from '../../infrastructure/db/pagination';
import { getOnlyRow, getRowOrNotFound } from '../../infrastructure/db/rows';
import { users } from '../account/schema';
import type { Caller } from '../auth/caller';
import { isMemberInScope, loadLeadScope, type LeadScope } from './lead-scope';
import { memberships } from './schema';

const sortName = sql`lower(coalesce(${users.displayName}, ${memberships.email}))`;
const sortKeySchema = z.tuple([createTextSchema(LIMITS.emailLength), idSchema]);

async function selectPeople(
  executor: Executor,
  scope: LeadScope,
  condition: SQL | undefined,
  limit: number,
): Promise<Person[]> {
  const rows = await executor
    .select({ membership: memberships, displayName: users.displayName })
    .from(memberships)
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(condition)
    .orderBy(sortName, memberships.id)
    .limit(limit);
  return rows.map(({ membership, displayName }) => ({
    ...membership,
    displayName,
    siteIds: membership.siteIds.filter(id => scope.siteNames.has(id)),
    invitedAt: membership.invitedAt.toISOString(),
    inviteExpiresAt:
      membership.status === 'invited'
        ? addHours(membership.invitedAt, INVITE_LIFETIME_DAYS * 24).toISOString()
        : null,
  }));
}

function containsText(text: string): SQL | undefined {
  const pattern = `%${text.replace(/[\\%_]/g, '\\$&')}%`;
  return or(ilike(users.displayName, pattern), ilike(memberships.email, pattern));
}

function isAfterCursor(cursor: string): SQL {
  const [name, id] = decodeCursor(cursor, sortKeySchema);
  return sql`(${sortName}, ${memberships.id}) > (lower(${name}), ${id}::uuid)`;
}

export async function listPeople(
  { db }: Context,
  caller: Caller,
  { cursor, limit, search, role, status }: PageQuery & PeopleFilter,
): Promise<PeoplePage> {
  const scope = await loadLeadScope(db, caller);
  const filter = and(
    isMemberInScope(scope),
    search ? containsText(search) : undefined,
    role && eq(memberships.role, role),
    status && eq(memberships.status, status),
  );
  const [people, countRows] = await Promise.all([
    selectPeople(db, scope, and(filter, cursor ? isAfterCursor(cursor) : undefined), limit + 1),
    db
      .select({ totalCount: count() })
      .from(memberships)
      .leftJoin(users, eq(users.id, memberships.userId))
      .where(filter),
  ]);
  return {
    ...toPage(people, limit, person => [person.displayName ?? person.email, person.id]),
    ...getOnlyRow(countRows),
  };
}

export async function getPerson({ db }: Context, caller: Caller, id: string): Promise<Person> {
  const scope = await loadLeadScope(db, caller);
  const condition = and(eq(memberships.id, id), isMemberInScope(scope));
  return getRowOrNotFound(await selectPeople(db, scope, condition, 1), 'Person');
}

/** Returns the person after a change by the caller, which may have moved them out of `scope`. */
export async function getChangedPerson(
  transaction: Executor,
  scope: LeadScope,
  id: string,
): Promise<Person> {
  return getOnlyRow(await selectPeople(transaction, scope, eq(memberships.id, id), 1));
}
