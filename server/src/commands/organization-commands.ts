import { enqueueJob } from '../infrastructure/jobs/job';
import { buildInviteUrl, sendInviteEmail, sendInviteJob } from '../modules/auth/invites';
import { inviteLead, type LeadValues } from '../modules/organizations/invite-lead';
import {
  createOrganization,
  listOrganizations,
  updateOrganization,
  type OrganizationChanges,
} from '../modules/organizations/manage-organizations';
import type { OrganizationRow } from '../modules/organizations/schema';
import { printLines } from './print-lines';
import type { CommandContext } from './run-command';

function printOrganization(organization: OrganizationRow): void {
  printLines(
    organization.name,
    `  Id: ${organization.id}`,
    `  Subscription: ${organization.subscriptionActive ? 'on' : 'off'}`,
    `  Public alerts: ${organization.publicAlertsEnabled ? 'on' : 'off'}`,
  );
}

/** Sends the email from this process, so that it needs no running server. */
async function deliverInvite(
  context: CommandContext,
  email: string,
  inviteId: string | null,
): Promise<void> {
  if (!inviteId) return printLines(`${email} is already an active member and is now a lead.`);
  printLines(`Invite link: ${buildInviteUrl(context.config, inviteId)}`);
  try {
    await sendInviteEmail(context, inviteId);
    printLines(`Emailed the link to ${email}.`);
  } catch (error) {
    await enqueueJob(context.db, sendInviteJob, { inviteId });
    console.warn(`Could not email ${email} (${String(error)}). The server will retry.`);
  }
}

export async function runCreateOrganization(
  context: CommandContext,
  { name, leadEmail, publicAlerts }: { name: string; leadEmail: string; publicAlerts: boolean },
): Promise<void> {
  const { organization, inviteId } = await createOrganization(
    context.db,
    { name, leadEmail, publicAlertsEnabled: publicAlerts },
    context.clock.now(),
  );
  printOrganization(organization);
  await deliverInvite(context, leadEmail, inviteId);
}

export async function runListOrganizations({ db }: CommandContext): Promise<void> {
  const organizations = await listOrganizations(db);
  if (organizations.length === 0) printLines('No organizations. Add one with create-org.');
  for (const organization of organizations) {
    printOrganization(organization);
    printLines(
      `  Active members: ${organization.activeMemberCount}`,
      `  Sites: ${organization.siteCount}`,
      ...organization.sitesWithoutLead.map(site => `  No lead: ${site.name} (${site.id})`),
      '',
    );
  }
}

export async function runUpdateOrganization(
  { db }: CommandContext,
  orgId: string,
  changes: OrganizationChanges,
): Promise<void> {
  printOrganization(await updateOrganization(db, orgId, changes));
}

export async function runInviteLead(context: CommandContext, values: LeadValues): Promise<void> {
  const { inviteId } = await inviteLead(context.db, values, context.clock.now());
  await deliverInvite(context, values.email, inviteId);
}
