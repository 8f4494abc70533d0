import {
  ApiError,
  findTargetProblem,
  joinAddresses,
  LIMITS,
  splitAddresses,
  type ChannelInput,
  type TargetProblem,
} from '@frostcall/contract';
import { hasNonPublicHost } from '../../infrastructure/webhook/public-address';
import type { ChannelRow } from './schema';

const PROBLEM_MESSAGES: Record<TargetProblem['code'], string> = {
  invalid_url: 'expected an https URL',
  no_address: 'expected at least 1 email address',
  invalid_address: 'expected only valid email addresses',
  too_many_addresses: `expected at most ${LIMITS.emailChannelAddressCount} email addresses`,
};

const MAX_VISIBLE_HOST_LABEL_COUNT = 3;
const VISIBLE_SUFFIX_LENGTH = 4;
/** In a shorter secret, the visible suffix would be too large a share. */
const MIN_SECRET_LENGTH = 16;

/** Validates a target and returns it in its stored form. Errors never repeat the input. */
export function parseTarget({ type, target }: ChannelInput): string {
  const text = Array.isArray(target) ? joinAddresses(target) : target.trim();
  const problem = findTargetProblem(type, text);
  if (problem) {
    throw new ApiError('invalid_request', `body.target: ${PROBLEM_MESSAGES[problem.code]}`);
  }
  if (type === 'email') return joinAddresses(splitAddresses(text));
  if (hasNonPublicHost(text)) {
    throw new ApiError('webhook_not_public', 'body.target: the host is not a public address');
  }
  return text;
}

/** The target as responses carry it: enough of a webhook URL to recognize it, and no more. */
export function maskTarget({ type, target }: Pick<ChannelRow, 'type' | 'target'>): string {
  if (type === 'email') return target;
  const { hostname, pathname, search } = new URL(target);
  const labels = hostname.split('.');
  const host =
    labels.length > MAX_VISIBLE_HOST_LABEL_COUNT ? `…${labels.slice(-2).join('.')}` : hostname;
  const secret = pathname + search;
  return secret.length < MIN_SECRET_LENGTH
    ? `${host}/…`
    : `${host}/…/${secret.slice(-VISIBLE_SUFFIX_LENGTH)}`;
}
