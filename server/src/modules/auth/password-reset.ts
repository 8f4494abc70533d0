import {
  ApiError,
  idSchema,
  PASSWORD_RESET_LIFETIME_MINUTES,
  type PasswordReset,
} from '@frostcall/contract';
import { hash } from '@node-rs/argon2';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { getOnlyRow } from '../../infrastructure/db/rows';
import { enqueueJob, type Job } from '../../infrastructure/jobs/job';
import { users } from '../account/schema';
import { memberships } from '../memberships/schema';
import { organizations } from '../organizations/schema';
import { findMemberWithAccess } from './log-in';
import { passwordResets } from './schema';
import { hasAccess, revokeMembershipSessions } from './sessions';
import { deleteAccountCounters, incrementCounter } from './throttle';
import { signValue, verifySignedValue } from './tokens';

const RESET_TOKEN_PURPOSE = 'password-reset';
export const MAX_RESET_REQUEST_COUNT = 3;

export const sendPasswordResetJob: Job<{ resetId: string }> = {
  name: 'send-password-reset',
  payloadSchema: z.object({ resetId: idSchema }),
  workerPool: 'channel',
  maxAttempts: 8,
};

interface OpenReset {
  userId: string;
  membershipId: string;
  email: string;
}

/** Answers alike whether or not `email` belongs to a member. */
export async function requestPasswordReset(context: Context, email: string): Promise<void> {
  const requestCount = await incrementCounter(context, { name: 'account-resets', subject: email });
  if (requestCount > MAX_RESET_REQUEST_COUNT) {
    throw new ApiError('rate_limited', 'Too many password reset requests for email');
  }
  const member = await findMemberWithAccess(context.db, email);
  if (!member) return;

  const expiresAt = addMinutes(context.clock.now(), PASSWORD_RESET_LIFETIME_MINUTES);
  await context.db.transaction(async transaction => {
    const reset = getOnlyRow(
      await transaction
        .insert(passwordResets)
        .values({ userId: member.userId, expiresAt })
        .returning(),
    );
    await enqueueJob(transaction, sendPasswordResetJob, { resetId: reset.id });
  });
}

async function findOpenReset(
  { db, clock }: Context,
  resetId: string,
): Promise<OpenReset | undefined> {
  const [reset] = await db
    .select({ userId: users.id, membershipId: memberships.id, email: users.email })
    .from(passwordResets)
    .innerJoin(users, eq(users.id, passwordResets.userId))
    .innerJoin(memberships, eq(memberships.userId, users.id))
    .innerJoin(organizations, eq(organizations.id, memberships.orgId))
    .where(
      and(eq(passwordResets.id, resetId), gt(passwordResets.expiresAt, clock.now()), hasAccess),
    );
  return reset;
}

export async function sendPasswordResetEmail(context: Context, resetId: string): Promise<void> {
  const reset = await findOpenReset(context, resetId);
  if (!reset) return;
  const { PUBLIC_URL, SESSION_SECRET } = context.config;
  const token = signValue(SESSION_SECRET, RESET_TOKEN_PURPOSE, resetId);
  await context.mailer.send({
    to: reset.email,
    messageKey: `password-reset-${resetId}`,
    subject: 'Reset your Frostcall password',
    heading: 'Reset your password',
    sections: [{ text: 'Choosing a new password signs you out on your other devices.' }],
    action: { label: 'Choose a new password', url: `${PUBLIC_URL}/reset-password/${token}` },
    footnote: `This link works once and expires in ${PASSWORD_RESET_LIFETIME_MINUTES} minutes. If you didn't ask for it, ignore this email and your password stays the same.`,
  });
}

function createInvalidResetError(): ApiError {
  return new ApiError('reset_link_invalid', 'token is unknown, expired or already used');
}

export async function getOpenReset(context: Context, token: string): Promise<OpenReset> {
  const resetId = verifySignedValue(context.config.SESSION_SECRET, RESET_TOKEN_PURPOSE, token);
  const reset = resetId && (await findOpenReset(context, resetId));
  if (!reset) throw createInvalidResetError();
  return reset;
}

/** Revokes the user's sessions and every reset link. Returns the user's membership id. */
export async function resetPassword(
  context: Context,
  { token, password }: PasswordReset,
): Promise<string> {
  const { userId, membershipId, email } = await getOpenReset(context, token);
  const passwordHash = await hash(password);
  await context.db.transaction(async transaction => {
    const deletedRows = await transaction
      .delete(passwordResets)
      .where(eq(passwordResets.userId, userId))
      .returning();
    // A concurrent request used the link first.
    if (deletedRows.length === 0) throw createInvalidResetError();
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await revokeMembershipSessions(transaction, [membershipId]);
    await deleteAccountCounters(transaction, context.config.SESSION_SECRET, email);
  });
  context.realtime.disconnectUsers([userId]);
  return membershipId;
}
