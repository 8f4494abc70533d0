import type { ImportProgress, ImportResult } from '@frostcall/contract';
import { and, count, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../../context';
import { isAnyOf } from '../../../infrastructure/db/conditions';
import type { Executor } from '../../../infrastructure/db/database';
import { getOnlyRow } from '../../../infrastructure/db/rows';
import type { Caller } from '../../auth/caller';
import { issueInvites } from '../../auth/invites';
import { invites } from '../../auth/schema';
import { isMemberInScope, loadLeadScope, lockLeadScope, type LeadScope } from '../lead-scope';
import { memberships } from '../schema';
import { parseInChildProcess } from './parse-in-child-process';
import type { ParsedPeopleFile } from './parse-people-file';
import { planImport, type ImportPlan, type MembershipWrite } from './plan-import';

async function loadPlan(
  executor: Executor,
  scope: LeadScope,
  file: ParsedPeopleFile,
  { shouldLock = false } = {},
): Promise<ImportPlan> {
  const emails = file.entries.map(entry => entry.email);
  const { email, role, siteIds, status } = memberships;
  const query = executor
    .select({ email, role, siteIds, status })
    .from(memberships)
    .where(and(eq(memberships.orgId, scope.orgId), isAnyOf(email, emails)));
  return planImport(file, await (shouldLock ? query.for('no key update') : query), scope);
}

/** One parameter holds every row, so the statement count does not grow with the file. */
function toRecordSet(writes: MembershipWrite[]): SQL {
  return sql`jsonb_to_recordset(${JSON.stringify(writes)}::jsonb) as imported (email text, role text, "siteIds" uuid[])`;
}

/** Returns the ids of the users whose sockets must be disconnected after the commit. */
async function applyPlan(
  transaction: Executor,
  orgId: string,
  plan: ImportPlan,
  now: Date,
): Promise<string[]> {
  const updated = await transaction.execute<{ user_id: string | null }>(sql`
    update ${memberships} set role = imported.role, site_ids = imported."siteIds"
    from ${toRecordSet(plan.updates)}
    where ${memberships.orgId} = ${orgId} and ${memberships.email} = imported.email
    returning user_id`);
  const inserted = await transaction.execute<{ id: string }>(sql`
    insert into ${memberships} (org_id, email, role, site_ids, status)
    select ${orgId}, email, role, "siteIds", 'invited' from ${toRecordSet(plan.insertions)}
    on conflict (org_id, email) do nothing
    returning id`);
  await issueInvites(
    transaction,
    inserted.rows.map(row => row.id),
    now,
  );
  return updated.rows.flatMap(row => row.user_id ?? []);
}

export async function importPeople(
  { db, clock, realtime }: Context,
  caller: Caller,
  bytes: Uint8Array,
  { dryRun }: { dryRun: boolean },
): Promise<ImportResult> {
  const initialScope = await loadLeadScope(db, caller);
  const file = await parseInChildProcess({ bytes, scope: initialScope });
  if (dryRun) {
    const { rows } = await loadPlan(db, initialScope, file);
    return { rows, importedAt: null };
  }

  const now = clock.now();
  const { rows, changedUserIds } = await db.transaction(async transaction => {
    const scope = await lockLeadScope(transaction, caller);
    const plan = await loadPlan(transaction, scope, file, { shouldLock: true });
    return {
      rows: plan.rows,
      changedUserIds: await applyPlan(transaction, caller.orgId, plan, now),
    };
  });
  realtime.disconnectUsers(changedUserIds);
  return { rows, importedAt: now.toISOString() };
}

export async function getImportProgress(
  { db }: Context,
  caller: Caller,
  importedAt: Date,
): Promise<ImportProgress> {
  const scope = await loadLeadScope(db, caller);
  const rows = await db
    .select({ unsentInviteCount: count() })
    .from(memberships)
    .innerJoin(invites, eq(invites.membershipId, memberships.id))
    .where(
      and(
        isMemberInScope(scope),
        // Unlike `eq`, the driver's own serialization covers years outside 1 to 9999.
        sql`${memberships.invitedAt} = ${importedAt}`,
        eq(memberships.status, 'invited'),
        isNull(invites.emailedAt),
      ),
    );
  return getOnlyRow(rows);
}
