import { randomUUID } from 'node:crypto';
import type { CheckInResponse } from '@frostcall/contract';
import type { Member } from '@frostcall/dev/seed/factories';
import { expect, test, vi } from 'vitest';
import { createCheckInScenario } from '../../../test/check-in-scenario';
import { setUpServer } from '../../../test/setup-server';
import { recordCheckIn } from './record-check-in';

const server = await setUpServer();

test('a member has no check-in before responding', async () => {
  const { employee, alert } = await createCheckInScenario(server);

  expect(await employee.getCheckIn({ params: alert })).toBeNull();
});

test('a check-in is stored with the time of the tap', async () => {
  const { employee, alert, checkIn, getTime } = await createCheckInScenario(server);

  const result = await checkIn('got_it', { updatedAt: getTime(5) });

  expect(result).toMatchObject({ id: `${alert.id}_${employee.userId}`, updatedAt: getTime(5) });
  expect(await employee.getCheckIn({ params: alert })).toEqual(result);
});

test.each([
  { name: 'a newer response replaces the stored one', minutes: 11, expected: 'safe' },
  { name: 'a tie goes to the later arrival', minutes: 10, expected: 'safe' },
  { name: 'an older response does not replace the stored one', minutes: 9, expected: 'got_it' },
])('$name', async ({ minutes, expected }) => {
  const { checkIn, getTime } = await createCheckInScenario(server);
  await checkIn('got_it', { updatedAt: getTime(10) });

  const result = await checkIn('safe', { updatedAt: getTime(minutes) });

  expect(result.response).toBe(expected);
});

test('a time before the alert is clamped to the time it was sent', async () => {
  const { checkIn, getTime } = await createCheckInScenario(server);

  const result = await checkIn('need_help', { updatedAt: '0000-01-01T00:00:00Z' });

  expect(result.updatedAt).toBe(getTime(0));
});

test('a time in the future does not block later responses', async () => {
  const { checkIn } = await createCheckInScenario(server);
  await checkIn('got_it', { updatedAt: '9999-12-31T23:59:59-12:00' });

  expect((await checkIn('safe')).response).toBe('safe');
});

test('a repeat from a fast clock does not replace a later tap', async () => {
  const { checkIn, getTime } = await createCheckInScenario(server);
  const firstTap = { requestId: randomUUID(), updatedAt: getTime(120) };
  await checkIn('got_it', firstTap);
  const latest = await checkIn('safe', { updatedAt: getTime(121) });

  expect(await checkIn('got_it', firstTap)).toEqual(latest);
});

test.each(['safe', 'need_help'] as const)(
  'concurrent repeats of %s are logged once',
  async response => {
    const { lead, alert, checkIn } = await createCheckInScenario(server);
    const requestId = randomUUID();

    const results = await Promise.all([1, 2, 3, 4, 5].map(() => checkIn(response, { requestId })));

    expect(new Set(results.map(result => result.updatedAt)).size).toBe(1);
    const log = await lead.listAuditEvents({ params: alert, query: { category: 'response' } });
    expect(log.items).toHaveLength(1);
  },
);

test("one member's requestId does not suppress another member's tap", async () => {
  const { lead, checkIn } = await createCheckInScenario(server);
  const requestId = randomUUID();
  await checkIn('got_it', { requestId });

  expect((await checkIn('safe', { member: lead, requestId })).response).toBe('safe');
});

test('a note over 280 characters is refused', async () => {
  const { checkIn } = await createCheckInScenario(server);

  await expect(checkIn('need_help', { note: 'x'.repeat(281) })).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining('body.note'),
  });
});

test("a check-in emits checkin:updated to the site's leads", async () => {
  const { lead, alert, checkIn } = await createCheckInScenario(server);
  const recording = await lead.connectSocket();

  await checkIn('safe');

  expect(await recording.waitForEvent('checkin:updated')).toEqual({ alertId: alert.id });
});

/** Calls the operation directly, so that all taps start in one event loop iteration. */
function recordSimultaneousTaps(
  alert: { id: string; orgId: string },
  taps: [Member, CheckInResponse][],
) {
  return Promise.allSettled(
    taps.map(([member, response]) =>
      recordCheckIn(server.context, { ...member, orgId: alert.orgId }, alert.id, {
        requestId: randomUUID(),
        response,
        updatedAt: server.context.clock.now().toISOString(),
      }),
    ),
  );
}

test('simultaneous check-ins share one statement and get their own results', async () => {
  const { lead, employee, alert } = await createCheckInScenario(server);
  const querySpy = vi.spyOn(server.context.db.$client, 'query');

  const results = await recordSimultaneousTaps(alert, [
    [employee, 'safe'],
    [lead, 'got_it'],
  ]);

  const alertQueries = querySpy.mock.calls.filter(call => JSON.stringify(call).includes(alert.id));
  querySpy.mockRestore();
  expect(alertQueries).toHaveLength(1);
  expect(results).toMatchObject([
    { value: await employee.getCheckIn({ params: alert }) },
    { value: await lead.getCheckIn({ params: alert }) },
  ]);
});

test("the later of one member's simultaneous taps is stored", async () => {
  const { employee, alert } = await createCheckInScenario(server);

  await recordSimultaneousTaps(alert, [
    [employee, 'got_it'],
    [employee, 'safe'],
  ]);

  expect((await employee.getCheckIn({ params: alert }))?.response).toBe('safe');
});

test('a simultaneous tap from another site or a deleted account fails alone', async () => {
  const { employee, lead, alert } = await createCheckInScenario(server);

  const results = await recordSimultaneousTaps(alert, [
    [employee, 'safe'],
    [{ ...lead, siteIds: [randomUUID()] }, 'safe'],
    [{ ...employee, userId: randomUUID() }, 'safe'],
  ]);

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { reason: { code: 'not_found' } },
    { reason: { code: 'not_found' } },
  ]);
});
