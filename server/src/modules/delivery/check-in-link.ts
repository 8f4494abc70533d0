import { addDays } from 'date-fns/addDays';
import type { Context } from '../../context';
import { signValue, verifySignedValue } from '../auth/tokens';

export const CHECK_IN_PATH = '/check-in';
export const CHECK_IN_LINK_LIFETIME_DAYS = 7;
const TOKEN_PURPOSE = 'check-in-link';

/** A link lets one member read and answer one alert, and nothing else. */
interface CheckInLink {
  alertId: string;
  membershipId: string;
}

type LinkContext = Pick<Context, 'config' | 'clock'>;

export function createCheckInUrl({ config, clock }: LinkContext, link: CheckInLink): string {
  const expiryTime = addDays(clock.now(), CHECK_IN_LINK_LIFETIME_DAYS).getTime();
  const claims = [link.alertId, link.membershipId, expiryTime].join('_');
  return `${config.PUBLIC_URL}${CHECK_IN_PATH}/${signValue(config.SESSION_SECRET, TOKEN_PURPOSE, claims)}`;
}

/** Undefined for a token that is malformed, altered or expired. */
export function verifyCheckInToken(
  { config, clock }: LinkContext,
  token: string,
): CheckInLink | undefined {
  const claims = verifySignedValue(config.SESSION_SECRET, TOKEN_PURPOSE, token);
  if (!claims) return undefined;
  const [alertId = '', membershipId = '', expiryTime] = claims.split('_');
  return Number(expiryTime) > clock.now().getTime() ? { alertId, membershipId } : undefined;
}
