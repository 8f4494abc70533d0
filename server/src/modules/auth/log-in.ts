import { ApiError, type Credentials, type LoginResult } from '@frostcall/contract';
import { verify } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { getAccount } from '../account/get-account';
import { users } from '../account/schema';
import { memberships } from '../memberships/schema';
import { organizations } from '../organizations/schema';
import type { Caller } from './caller';
import { createLoginResult, hasAccess } from './sessions';
import { deleteAccountCounters, incrementCounter, readCounter, type Counter } from './throttle';

export const MAX_ACCOUNT_FAILURE_COUNT = 10;
export const MAX_ADDRESS_FAILURE_COUNT = 100;
/** A whole depot shares one IP address, so its limit lowers each account's instead of blocking it. */
export const MAX_ACCOUNT_FAILURE_COUNT_AT_THROTTLED_ADDRESS = 2;

interface MemberCredentials {
  userId: string;
  membershipId: string;
  passwordHash: string;
}

export async function findMemberWithAccess(
  executor: Executor,
  email: string,
): Promise<MemberCredentials | undefined> {
  const [member] = await executor
    .select({ userId: users.id, membershipId: memberships.id, passwordHash: users.passwordHash })
    .from(users)
    .innerJoin(memberships, eq(memberships.userId, users.id))
    .innerJoin(organizations, eq(organizations.id, memberships.orgId))
    .where(and(eq(users.email, email), hasAccess));
  return member;
}

function createThrottleError(): ApiError {
  return new ApiError('rate_limited', 'Too many failed attempts for this email or IP address');
}

/** Returns the membership id that the credentials prove. Only failures count toward a limit. */
async function checkCredentials(
  context: Context,
  { email, password }: Credentials,
  ipAddress: string,
): Promise<string> {
  const accountFailures: Counter = { name: 'account-failures', subject: email };
  const addressFailures: Counter = { name: 'address-failures', subject: ipAddress };
  const isAddressThrottled =
    (await readCounter(context, addressFailures)) >= MAX_ADDRESS_FAILURE_COUNT;
  const maxFailureCount = isAddressThrottled
    ? MAX_ACCOUNT_FAILURE_COUNT_AT_THROTTLED_ADDRESS
    : MAX_ACCOUNT_FAILURE_COUNT;
  if ((await readCounter(context, accountFailures)) >= maxFailureCount) throw createThrottleError();

  const member = await findMemberWithAccess(context.db, email);
  if (member && (await verify(member.passwordHash, password))) {
    // Concurrent guesses all pass the first check, and may have failed during `verify`.
    const failureCount = await readCounter(context, accountFailures);
    if (failureCount >= maxFailureCount) throw createThrottleError();
    if (failureCount > 0) {
      await deleteAccountCounters(context.db, context.config.SESSION_SECRET, email);
    }
    return member.membershipId;
  }

  const failureCount = await incrementCounter(context, accountFailures);
  await incrementCounter(context, addressFailures);
  if (isAddressThrottled || failureCount > maxFailureCount) throw createThrottleError();
  throw member
    ? new ApiError('invalid_credentials', 'password does not match')
    : new ApiError('not_set_up', 'email has no active membership in a subscribed organization');
}

export async function logIn(
  context: Context,
  credentials: Credentials,
  ipAddress: string,
): Promise<LoginResult> {
  return createLoginResult(context, await checkCredentials(context, credentials, ipAddress));
}

export async function verifyPassword(
  context: Context,
  caller: Caller,
  password: string,
  ipAddress: string,
): Promise<void> {
  const { user } = await getAccount(context.db, caller.membershipId);
  await checkCredentials(context, { email: user.email, password }, ipAddress);
}
