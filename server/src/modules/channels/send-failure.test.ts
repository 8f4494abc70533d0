import { expect, test } from 'vitest';
import { BlockedAddressError } from '../../infrastructure/webhook/webhook-client';
import { getRequestFailureCause, parseRetryAfter } from './send-failure';

test.each([
  ['30', 30_000],
  ['Mon, 11 Jan 2027 12:02:00 GMT', 120_000],
  ['Mon, 11 Jan 2027 11:00:00 GMT', 0],
  ['later', undefined],
  [undefined, undefined],
])('Retry-After %s is a delay of %s ms', (header, expectedDelayMs) => {
  expect(parseRetryAfter(header, new Date('2027-01-11T12:00:00Z'))).toBe(expectedDelayMs);
});

test('a blocked address is distinguished from a network error', () => {
  expect(getRequestFailureCause(new BlockedAddressError())).toBe('webhook_blocked');
  expect(getRequestFailureCause(new Error('ECONNREFUSED'))).toBe('unreachable');
});
