import { expect, test } from 'vitest';
import { setUpServer } from '../../../test/setup-server';

const server = await setUpServer();

test('a server that polls its feeds is ok', async () => {
  server.weather.forcedReplies.clear();
  await server.advanceClock(20 * 60_000);

  expect(await server.anonymous.getHealth()).toMatchObject({ status: 'ok', database: 'ok' });
});

test('a feed that has failed for 6 minutes makes the server degraded', async () => {
  await server.waitForIdleJobs();
  server.weather.forcedReplies.set('alerts', { status: 503 });
  await server.advanceClock(6 * 60_000);

  const { status, feeds } = await server.anonymous.getHealth();

  expect(status).toBe('degraded');
  expect(feeds[0]?.lastPollAgeSeconds).toBeGreaterThanOrEqual(360);
});
