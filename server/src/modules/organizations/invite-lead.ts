import { ApiError } from '@frostcall/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/db/database';
import { getOnlyRow } from '../../infrastructure/db/rows';
import { enqueueJob } from '../../infrastructure/jobs/job';
import { disconnectUsersJob } from '../auth/disconnect-users-job';
import { replaceInvites } from '../auth/invites';
import { memberships } from '../memberships/schema';
import { sites } from '../sites/schema';
import { getOrganization } from './get-organization';

export interface LeadInvitation {
  /** Null for an active member, who is promoted without an invite. */
  inviteId: string | null;
}

export interface LeadValues {
  orgId: string;
  email: string;
  /** Defaults to every site of the organization. */
  siteIds?: string[];
}

async function resolveSiteIds(
  executor: Executor,
  { orgId, siteIds }: LeadValues,
): Promise<string[]> {
  const rows = await executor
    .select({ id: sites.id })
    .from(sites)
    .where(and(eq(sites.orgId, orgId), isNull(sites.archivedAt)));
  const knownIds = rows.map(row => row.id);
  const unknownId = siteIds?.find(id => !knownIds.includes(id));
  if (unknownId) {
    throw new ApiError('not_found', `Site ${unknownId} not found in organization ${orgId}`);
  }
  return [...new Set(siteIds ?? knownIds)];
}

/** Makes `email` a lead. An existing member keeps their sites. The caller sends the invite's email. */
export function inviteLead(
  executor: Executor,
  values: LeadValues,
  now: Date,
): Promise<LeadInvitation> {
  const { orgId, email } = values;
  return executor.transaction(async transaction => {
    if (!(await getOrganization(transaction, orgId)).subscriptionActive) {
      throw new ApiError('not_set_up', `The subscription of organization ${orgId} is off`);
    }
    const siteIds = await resolveSiteIds(transaction, values);
    const membership = getOnlyRow(
      await transaction
        .insert(memberships)
        .values({ orgId, email, siteIds, role: 'lead', status: 'invited' })
        .onConflictDoUpdate({
          target: [memberships.orgId, memberships.email],
          set: {
            role: 'lead',
            siteIds: sql`array(select distinct unnest(${memberships.siteIds} || excluded.site_ids))`,
            status: sql`case when ${memberships.status} = 'active' then 'active' else 'invited' end`,
          },
        })
        .returning(),
    );

    if (membership.status === 'active' && membership.userId) {
      await enqueueJob(transaction, disconnectUsersJob, { userIds: [membership.userId] });
      return { inviteId: null };
    }
    return { inviteId: getOnlyRow(await replaceInvites(transaction, [membership.id], now)) };
  });
}
