import { and, eq, isNull, notExists, sql } from 'drizzle-orm';
import type { Database, Executor } from '../../infrastructure/db/database';
import { getOnlyRow } from '../../infrastructure/db/rows';
import { enqueueJob, enqueueJobs } from '../../infrastructure/jobs/job';
import { disconnectUsersJob } from '../auth/disconnect-users-job';
import { revokeMembershipSessions } from '../auth/sessions';
import { memberships } from '../memberships/schema';
import { isActiveSiteMember } from '../memberships/site-members';
import { sites } from '../sites/schema';
import { matchSiteJob } from '../weather/match-jobs';
import { getOrganization } from './get-organization';
import { inviteLead, type LeadInvitation } from './invite-lead';
import { organizations, type OrganizationRow } from './schema';

/** Creates an organization and invites its first lead, who has no sites yet. */
export function createOrganization(
  db: Database,
  values: { name: string; publicAlertsEnabled: boolean; leadEmail: string },
  now: Date,
): Promise<LeadInvitation & { organization: OrganizationRow }> {
  const { name, publicAlertsEnabled, leadEmail } = values;
  return db.transaction(async transaction => {
    const organization = getOnlyRow(
      await transaction
        .insert(organizations)
        .values({ name, publicAlertsEnabled, createdAt: now })
        .returning(),
    );
    const invitation = await inviteLead(
      transaction,
      { orgId: organization.id, email: leadEmail },
      now,
    );
    return { ...invitation, organization };
  });
}

interface OrganizationSummary extends OrganizationRow {
  activeMemberCount: number;
  siteCount: number;
  sitesWithoutLead: { id: string; name: string }[];
}

export async function listOrganizations(db: Database): Promise<OrganizationSummary[]> {
  const isCurrentSite = isNull(sites.archivedAt);
  const rows = await db
    .select({
      organization: organizations,
      activeMemberCount: db.$count(
        memberships,
        and(eq(memberships.orgId, organizations.id), eq(memberships.status, 'active')),
      ),
      siteCount: db.$count(sites, and(eq(sites.orgId, organizations.id), isCurrentSite)),
    })
    .from(organizations)
    .orderBy(organizations.name);

  const siteLeads = db
    .select({ id: memberships.id })
    .from(memberships)
    .where(and(eq(memberships.role, 'lead'), isActiveSiteMember(sites.id)));
  const siteGroups = await db
    .select({
      orgId: sites.orgId,
      sites: sql<OrganizationSummary['sitesWithoutLead']>`json_agg(
        json_build_object('id', ${sites.id}, 'name', ${sites.name}) order by ${sites.name})`,
    })
    .from(sites)
    .where(and(isCurrentSite, notExists(siteLeads)))
    .groupBy(sites.orgId);
  const sitesByOrgId = new Map(siteGroups.map(group => [group.orgId, group.sites]));

  return rows.map(({ organization, ...counts }) => ({
    ...organization,
    ...counts,
    sitesWithoutLead: sitesByOrgId.get(organization.id) ?? [],
  }));
}

export type OrganizationChanges =
  { subscriptionActive: boolean } | { publicAlertsEnabled: boolean };

async function signOutMembers(transaction: Executor, orgId: string): Promise<void> {
  const members = await transaction
    .select({ id: memberships.id, userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.orgId, orgId), eq(memberships.status, 'active')));
  await revokeMembershipSessions(
    transaction,
    members.map(member => member.id),
  );
  await enqueueJob(transaction, disconnectUsersJob, {
    userIds: members.flatMap(member => member.userId ?? []),
  });
}

async function enqueueSiteMatching(transaction: Executor, orgId: string): Promise<void> {
  const payloads = await transaction
    .select({ siteId: sites.id })
    .from(sites)
    .where(and(eq(sites.orgId, orgId), isNull(sites.archivedAt)));
  await enqueueJobs(transaction, matchSiteJob, payloads);
}

/** Switching a subscription off signs every member out. Switching either setting on drafts the alerts in force. */
export function updateOrganization(
  db: Database,
  orgId: string,
  changes: OrganizationChanges,
): Promise<OrganizationRow> {
  return db.transaction(async transaction => {
    const organization = { ...(await getOrganization(transaction, orgId)), ...changes };
    await transaction.update(organizations).set(changes).where(eq(organizations.id, orgId));
    if (organization.subscriptionActive) await enqueueSiteMatching(transaction, orgId);
    else await signOutMembers(transaction, orgId);
    return organization;
  });
}
