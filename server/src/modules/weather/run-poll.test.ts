import type { FeedReply } from '@frostcall/dev/fakes/weather/weather-feeds';
import { insertSentAlert, insertSourceEvent } from '@frostcall/dev/seed/factories';
import { inArray } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import {
  HOUR_MS,
  listDrafts,
  MINUTE_MS,
  setUpWeatherServer,
} from '../../../test/weather/weather-server';
import { createLogger } from '../../infrastructure/logger';
import { sourceEvents } from './schema';

const logLines: string[] = [];
const { server, getTime, publish, createSite } = await setUpWeatherServer({
  logger: createLogger('warn', { write: line => logLines.push(line) }),
  // Polls then run only when a test advances the clock.
  variables: { NWS_POLL_INTERVAL_SECONDS: '120' },
});
const { weather } = server;
const POLL_INTERVAL_MS = 2 * MINUTE_MS;

// Ends the previous test's backoff with a successful poll.
beforeEach(() => server.advanceClock(HOUR_MS));

/** Advances the clock by `intervalCount` poll intervals, and returns the number of alert requests in each. */
async function countRequestsPerInterval(intervalCount: number): Promise<number[]> {
  const requestCounts = [];
  for (let index = 0; index < intervalCount; index += 1) {
    weather.requestUrls.length = 0;
    await server.advanceClock(POLL_INTERVAL_MS);
    requestCounts.push(weather.requestUrls.filter(url => url.includes('/alerts/active')).length);
  }
  return requestCounts;
}

test('a poll is one request, however many sites there are', async () => {
  await Promise.all([createSite(), createSite(), createSite()]);

  expect(await countRequestsPerInterval(2)).toEqual([1, 1]);
});

test('an empty list is a successful poll', async () => {
  const { lead } = await createSite();

  await server.advanceClock(6 * MINUTE_MS);

  expect((await lead.getWeatherStatus()).feeds).toEqual([
    { source: 'nws', lastSuccessAt: expect.any(String), isStale: false },
  ]);
});

test.each<[string, FeedReply]>([
  ['a 503', { status: 503, body: '{"features":[]}' }],
  ['an HTML page', { status: 200, body: '<html>Maintenance</html>' }],
  ['JSON with no features array', { status: 200, body: '{"@graph":[]}' }],
  ['a list of only malformed features', { status: 200, body: '{"features":[{"id":"1"},null]}' }],
])('%s keeps the last result, and the feed is stale after 5 minutes', async (_name, reply) => {
  const { lead, buildFeature } = await createSite();
  await publish(buildFeature());
  weather.forcedReplies.set('alerts', reply);

  await server.advanceClock(5 * MINUTE_MS);

  expect(await listDrafts(lead)).toMatchObject([{ unlistedAt: null }]);
  expect((await lead.getWeatherStatus()).feeds).toMatchObject([{ isStale: true }]);
});

test('a failure within 5 minutes of the last answer is not stale', async () => {
  const { lead } = await createSite();
  weather.forcedReplies.set('alerts', { status: 503 });

  await server.advanceClock(3 * MINUTE_MS);

  expect((await lead.getWeatherStatus()).feeds).toMatchObject([{ isStale: false }]);
});

test('a malformed alert is logged and the rest are processed', async () => {
  const { lead, buildFeature } = await createSite();

  await publish({ id: 'urn:malformed', properties: { event: 7 } }, buildFeature());

  expect(await listDrafts(lead)).toHaveLength(1);
  expect(logLines).toContainEqual(expect.stringContaining('urn:malformed'));
});

test('repeated failures back off to every fourth interval', async () => {
  weather.forcedReplies.set('alerts', { status: 500 });

  expect(await countRequestsPerInterval(12)).toEqual([1, 1, 0, 1, 0, 0, 0, 1, 0, 0, 0, 1]);
});

test('a 429 waits for Retry-After', async () => {
  weather.forcedReplies.set('alerts', { status: 429, headers: { 'Retry-After': '590' } });

  expect(await countRequestsPerInterval(6)).toEqual([1, 0, 0, 0, 0, 1]);
});

test('leads are emailed once, after 15 minutes of an outage', async () => {
  const { lead, employee } = await createSite();
  weather.forcedReplies.set('alerts', { status: 503 });

  await server.advanceClock(13 * MINUTE_MS);
  expect(server.smtp.getEmailsTo(lead.email)).toEqual([]);
  await server.advanceClock(2 * MINUTE_MS);
  await server.advanceClock(HOUR_MS);

  expect(server.smtp.getEmailsTo(lead.email)).toMatchObject([
    { subject: "Frostcall can't reach the National Weather Service" },
  ]);
  expect(server.smtp.getEmailsTo(employee.email)).toEqual([]);
});

test('a second outage is emailed again', async () => {
  const { lead } = await createSite();

  for (const isDown of [true, false, true]) {
    if (isDown) weather.forcedReplies.set('alerts', { status: 503 });
    await server.advanceClock(15 * MINUTE_MS);
    weather.forcedReplies.clear();
  }

  expect(server.smtp.getEmailsTo(lead.email)).toHaveLength(2);
});

test('pruning deletes only old source events that no alert references', async () => {
  const { site } = await createSite();
  const insertEvent = async (dayCount: number) =>
    (await insertSourceEvent(server.context, { endsAt: getTime(-24 * dayCount) })).id;
  const [oldId, referencedId, recentId] = [
    await insertEvent(8),
    await insertEvent(8),
    await insertEvent(6),
  ];
  await insertSentAlert(server.context, site, { sourceEventId: referencedId });

  await server.advanceClock(HOUR_MS);

  const rows = await server.context.db
    .select()
    .from(sourceEvents)
    .where(inArray(sourceEvents.id, [oldId, referencedId, recentId]))
    .orderBy(sourceEvents.endsAt);
  expect(rows.map(row => row.id)).toEqual([referencedId, recentId]);
});
