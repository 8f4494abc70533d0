import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createCheckInScenario } from '../../../../test/check-in-scenario';
import { setUpServer } from '../../../../test/setup-server';

const server = await setUpServer();

test('need_help opens a request with the note', async () => {
  const { employee, checkIn, getHelpRequest } = await createCheckInScenario(server);

  const result = await checkIn('need_help', { note: 'Car is stuck' });

  expect(result.helpRequest).toEqual({ status: 'open', leadName: null, hasRecipients: true });
  expect(await getHelpRequest()).toMatchObject({ userId: employee.userId, note: 'Car is stuck' });
});

test('need_help opens a request even when a newer response is stored', async () => {
  const { checkIn, getTime, listPushes } = await createCheckInScenario(server);
  await checkIn('safe', { updatedAt: getTime(20) });

  const result = await checkIn('need_help', { updatedAt: getTime(10) });

  expect(result).toMatchObject({ response: 'safe', helpRequest: { status: 'open' } });
  expect(await listPushes('help_request')).toHaveLength(1);
});

test('a later got_it changes the check-in and leaves the request open', async () => {
  const { checkIn } = await createCheckInScenario(server);
  await checkIn('need_help');

  expect(await checkIn('got_it')).toMatchObject({
    response: 'got_it',
    helpRequest: { status: 'open' },
  });
});

test.each([
  { clock: 'correct', helpMinutes: 10, safeMinutes: 11, expected: 'resolved' },
  { clock: 'correct', helpMinutes: 10, safeMinutes: 9, expected: 'open' },
  { clock: 'fast', helpMinutes: 200, safeMinutes: 201, expected: 'resolved' },
  { clock: 'fast', helpMinutes: 200, safeMinutes: 199, expected: 'open' },
  { clock: 'slow', helpMinutes: -20, safeMinutes: -19, expected: 'resolved' },
  { clock: 'slow', helpMinutes: -20, safeMinutes: -21, expected: 'open' },
])(
  'with a $clock clock, help at $helpMinutes then safe at $safeMinutes is $expected',
  async ({ helpMinutes, safeMinutes, expected }) => {
    const { checkIn, getTime } = await createCheckInScenario(server);
    await checkIn('need_help', { updatedAt: getTime(helpMinutes) });

    const result = await checkIn('safe', { updatedAt: getTime(safeMinutes) });

    expect(result.helpRequest?.status).toBe(expected);
  },
);

test('safe resolves a request that was made while the clock was fast', async () => {
  const { checkIn, getTime } = await createCheckInScenario(server);
  await checkIn('need_help', { updatedAt: getTime(200) });

  expect((await checkIn('safe')).helpRequest?.status).toBe('resolved');
});

test('a repeat of need_help does not reopen a resolved request', async () => {
  const { checkIn, listPushes } = await createCheckInScenario(server);
  const requestId = randomUUID();
  await checkIn('need_help', { requestId });
  await checkIn('safe');

  const result = await checkIn('need_help', { requestId });

  expect(result).toMatchObject({ response: 'safe', helpRequest: { status: 'resolved' } });
  expect(await listPushes('help_request')).toHaveLength(1);
});

test('a repeat of safe does not resolve a newer request', async () => {
  const { checkIn } = await createCheckInScenario(server);
  const requestId = randomUUID();
  await checkIn('safe', { requestId });
  await checkIn('need_help');

  expect((await checkIn('safe', { requestId })).helpRequest?.status).toBe('open');
});

test('asking again reopens an acknowledged request and keeps its note', async () => {
  const { lead, checkIn, getHelpRequest } = await createCheckInScenario(server);
  await checkIn('need_help', { note: 'Car is stuck' });
  const { id } = await lead.acknowledgeHelpRequest({ params: await getHelpRequest() });

  await checkIn('need_help');

  expect((await lead.listHelpRequests()).items).toMatchObject([
    { id, status: 'open', leadName: null, note: 'Car is stuck' },
  ]);
});

test('asking after a resolution opens a new request', async () => {
  const { lead, checkIn, getHelpRequest } = await createCheckInScenario(server);
  await checkIn('need_help');
  const { id } = await lead.resolveHelpRequest({ params: await getHelpRequest() });

  const result = await checkIn('need_help');

  expect(result.helpRequest?.status).toBe('open');
  expect((await getHelpRequest()).id).not.toBe(id);
});

test('concurrent taps share one request and each notifies the leads', async () => {
  const { lead, checkIn, listPushes } = await createCheckInScenario(server);

  await Promise.all([1, 2, 3, 4].map(() => checkIn('need_help')));

  expect((await lead.listHelpRequests()).items).toHaveLength(1);
  expect(new Set((await listPushes('help_request')).map(push => push.payload.id)).size).toBe(4);
});

test('a superseded safe that arrives late changes neither the check-in nor the request', async () => {
  const { checkIn, getTime } = await createCheckInScenario(server);
  const requestId = randomUUID();
  await checkIn('need_help', { updatedAt: getTime(10), supersededRequestIds: [requestId] });
  await checkIn('got_it', { updatedAt: getTime(10) });

  const result = await checkIn('safe', { updatedAt: getTime(10), requestId });

  expect(result).toMatchObject({ response: 'got_it', helpRequest: { status: 'open' } });
});
