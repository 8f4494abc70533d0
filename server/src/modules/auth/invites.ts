import { idSchema, INVITE_LIFETIME_DAYS } from '@frostcall/contract';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Config } from '../../config';
import type { Context } from '../../context';
import { isAnyOf } from '../../infrastructure/db/conditions';
import type { Executor } from '../../infrastructure/db/database';
import { enqueueJobs, type Job } from '../../infrastructure/jobs/job';
import { memberships } from '../memberships/schema';
import { organizations } from '../organizations/schema';
import { invites } from './schema';
import { signValue } from './tokens';

export const INVITE_TOKEN_PURPOSE = 'invite';

export const sendInviteJob: Job<{ inviteId: string }> = {
  name: 'send-invite',
  payloadSchema: z.object({ inviteId: idSchema }),
  workerPool: 'background',
  // An import enqueues thousands, and other background jobs must not wait behind them.
  priority: 100,
  maxAttempts: 10,
};

/** Replaces the memberships' invites, which revokes their earlier links. Returns the new ids. */
export async function replaceInvites(
  transaction: Executor,
  membershipIds: string[],
  invitedAt: Date,
): Promise<string[]> {
  await transaction
    .update(memberships)
    .set({ invitedAt })
    .where(isAnyOf(memberships.id, membershipIds));
  const { rows } = await transaction.execute<{ id: string }>(sql`
    insert into ${invites} (membership_id) select distinct unnest(${sql.param(membershipIds)}::uuid[])
    on conflict (membership_id) do update set id = excluded.id, emailed_at = null, accepted_at = null
    returning id`);
  return rows.map(row => row.id);
}

/** Replaces the memberships' invites and enqueues one email for each. */
export async function issueInvites(
  transaction: Executor,
  membershipIds: string[],
  invitedAt: Date,
): Promise<void> {
  const inviteIds = await replaceInvites(transaction, membershipIds, invitedAt);
  await enqueueJobs(
    transaction,
    sendInviteJob,
    inviteIds.map(inviteId => ({ inviteId })),
  );
}

export function buildInviteUrl(config: Config, inviteId: string): string {
  return `${config.PUBLIC_URL}/invite/${signValue(config.SESSION_SECRET, INVITE_TOKEN_PURPOSE, inviteId)}`;
}

/** Sends nothing when the invite was replaced, revoked or accepted in the meantime. */
export async function sendInviteEmail(
  { config, db, clock, mailer }: Pick<Context, 'config' | 'db' | 'clock' | 'mailer'>,
  inviteId: string,
): Promise<void> {
  const [invite] = await db
    .select({ email: memberships.email, role: memberships.role, orgName: organizations.name })
    .from(invites)
    .innerJoin(memberships, eq(memberships.id, invites.membershipId))
    .innerJoin(organizations, eq(organizations.id, memberships.orgId))
    .where(and(eq(invites.id, inviteId), eq(memberships.status, 'invited')));
  if (!invite) return;

  const introduction =
    invite.role === 'lead'
      ? "You're invited as a safety lead. You'll review winter weather alerts before they go out, and see who has checked in."
      : 'Your safety team uses Frostcall to send winter weather alerts for your work sites. You can check in with one tap.';
  await mailer.send({
    to: invite.email,
    messageKey: `invite-${inviteId}`,
    subject: `${invite.orgName} invited you to Frostcall`,
    heading: `Join ${invite.orgName} on Frostcall`,
    sections: [
      { text: introduction },
      { text: 'Open this email on your phone to choose your name and password.' },
    ],
    action: { label: 'Accept invite', url: buildInviteUrl(config, inviteId) },
    footnote: `This link works once and expires in ${INVITE_LIFETIME_DAYS} days. Don't forward it. If you weren't expecting it, you can ignore this email.`,
  });
  await db.update(invites).set({ emailedAt: clock.now() }).where(eq(invites.id, inviteId));
}
