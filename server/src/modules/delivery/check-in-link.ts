import { timingSafeEqual } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import type { Context } from '../../context';
import { deriveToken } from '../auth/tokens';

export const CHECK_IN_PATH = '/check-in';
export const CHECK_IN_LINK_LIFETIME_DAYS = 7;

/** A link lets one member read and answer one alert, and nothing else. */
export interface CheckInLink {
  alertId: string;
  membershipId: string;
}

type LinkContext = Pick<Context, 'config' | 'clock'>;

function signToken({ config }: LinkContext, link: CheckInLink, expiryTime: number): string {
  const claims = `${link.alertId}_${link.membershipId}_${expiryTime}`;
  return `${claims}_${deriveToken(config.SESSION_SECRET, 'check-in-link', claims)}`;
}

export function createCheckInUrl(context: LinkContext, link: CheckInLink): string {
  const expiryTime = addDays(context.clock.now(), CHECK_IN_LINK_LIFETIME_DAYS).getTime();
  return `${context.config.PUBLIC_URL}${CHECK_IN_PATH}/${signToken(context, link, expiryTime)}`;
}

/** Undefined for a token that is malformed, altered or expired. */
export function verifyCheckInToken(context: LinkContext, token: string): CheckInLink | undefined {
  const [alertId = '', membershipId = '', expiryText] = token.split('_');
  const link = { alertId, membershipId };
  const expiryTime = Number(expiryText);
  const actual = Buffer.from(token);
  const expected = Buffer.from(signToken(context, link, expiryTime));
  const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
  return isAuthentic && expiryTime > context.clock.now().getTime() ? link : undefined;
}
