import { expect, test } from 'vitest';
import { getAlertPhase } from './alerts';

const alert = {
  kind: 'initial',
  sentAt: '2027-01-11T06:00:00Z',
  replacedByAlertId: null,
  sourceEvent: {
    source: 'nws',
    event: 'Blizzard Warning',
    startsAt: '2027-01-11T12:00:00Z',
    endsAt: '2027-01-12T12:00:00Z',
  },
} as const;

test.each([
  ['2027-01-11T11:59:00Z', 'upcoming'],
  ['2027-01-11T12:00:00Z', 'active'],
  ['2027-01-12T12:00:00Z', 'ended'],
])('a weather alert at %s is %s', (time, expectedPhase) => {
  expect(getAlertPhase(alert, new Date(time))).toBe(expectedPhase);
});

test('an alert with a sent follow-up is replaced during its storm', () => {
  expect(
    getAlertPhase({ ...alert, replacedByAlertId: 'id' }, new Date('2027-01-11T13:00:00Z')),
  ).toBe('replaced');
});

test("a lead's own message ends a day after it was sent", () => {
  const message = { ...alert, kind: 'manual', sourceEvent: null } as const;

  expect(getAlertPhase(message, new Date('2027-01-12T05:59:00Z'))).toBe('active');
  expect(getAlertPhase(message, new Date('2027-01-12T06:00:00Z'))).toBe('ended');
});
