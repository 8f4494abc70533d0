import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createKeyedThrottle } from './throttle';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a burst runs its first and its last action', () => {
  const throttle = createKeyedThrottle(500);
  const calls: number[] = [];

  for (const index of [1, 2, 3]) throttle('key', () => calls.push(index));
  vi.advanceTimersByTime(2000);

  expect(calls).toEqual([1, 3]);
});

test('one key does not delay another', () => {
  const throttle = createKeyedThrottle(500);
  const calls: string[] = [];

  for (const key of ['first', 'second']) throttle(key, () => calls.push(key));

  expect(calls).toEqual(['first', 'second']);
});
