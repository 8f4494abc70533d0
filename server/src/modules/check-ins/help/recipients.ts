import { and, eq, ne, notExists, or, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import type { Executor } from '../../../infrastructure/db/database';
import type { Realtime } from '../../../infrastructure/realtime/realtime';
import { alerts } from '../../alerts/schema';
import { isInScope, type Actor } from '../../auth/caller';
import { memberships } from '../../memberships/schema';
import { isActiveLead, isActiveSiteMember } from '../../memberships/site-members';
import { helpRequests } from '../schema';

/** Who asked for help, and where. */
export interface HelpOrigin {
  orgId: string;
  siteId: string;
  alertId: string;
  userId: string;
}

export interface HelpRecipient {
  userId: string;
  isSiteLead: boolean;
}

export interface HelpChange extends HelpOrigin {
  recipients: HelpRecipient[];
}

function isOtherActiveLead(orgId: string | AnyColumn, userId: string | AnyColumn): SQL | undefined {
  return and(eq(memberships.orgId, orgId), isActiveLead, ne(memberships.userId, userId));
}

/** The site's other leads or, when it has none, the organization's other leads. */
export async function listHelpRecipients(
  executor: Executor,
  { orgId, siteId, userId }: HelpOrigin,
): Promise<HelpRecipient[]> {
  const leads = await executor
    .select({
      userId: sql<string>`${memberships.userId}`,
      isSiteLead: sql<boolean>`${isActiveSiteMember(siteId)}`,
    })
    .from(memberships)
    .where(isOtherActiveLead(orgId, userId));
  const siteLeads = leads.filter(lead => lead.isSiteLead);
  return siteLeads.length > 0 ? siteLeads : leads;
}

/** The condition on `helpRequests` joined with `alerts` for the requests that `lead` can act on. */
export function canHandleHelpRequest(lead: Actor): SQL | undefined {
  const siteLeads = new QueryBuilder()
    .select({ id: memberships.id })
    .from(memberships)
    .where(
      and(isOtherActiveLead(alerts.orgId, helpRequests.userId), isActiveSiteMember(alerts.siteId)),
    );
  return and(eq(alerts.orgId, lead.orgId), or(isInScope(lead, alerts), notExists(siteLeads)));
}

export function emitHelpChange(
  realtime: Realtime,
  { siteId, alertId, userId, recipients }: HelpChange,
): void {
  const otherSiteLeadIds = recipients.filter(lead => !lead.isSiteLead).map(lead => lead.userId);
  realtime.emitToUsers([userId], 'alert:updated', { alertId });
  realtime.emitToSiteLeads(siteId, 'help:updated', { alertId });
  realtime.emitToUsers(otherSiteLeadIds, 'help:updated', { alertId });
}
