import { expect, test } from 'vitest';
import { HOUR_MS, listDrafts, setUpWeatherServer } from '../../../../test/weather/weather-server';

const { server, publish, approveDrafts, createSite } = await setUpWeatherServer();

/** Each message expires 8 hours after it is sent. */
const AVALANCHE_WARNING = { event: 'Avalanche Warning', ends: null };

async function sendWarning() {
  const site = await createSite();
  await publish(site.buildFeature(AVALANCHE_WARNING));
  await approveDrafts(site.lead);
  return site;
}

test('a reissue that only moves expires creates nothing', async () => {
  const { lead, buildFeature } = await sendWarning();
  await server.advanceClock(3 * HOUR_MS);

  await publish(buildFeature(AVALANCHE_WARNING));

  expect(await listDrafts(await server.signIn(lead))).toEqual([]);
});

test('an update is drafted when the sent alert ends while a reissue is in force', async () => {
  const { lead, buildFeature } = await sendWarning();
  await server.advanceClock(3 * HOUR_MS);
  await publish(buildFeature(AVALANCHE_WARNING));

  await server.advanceClock(6 * HOUR_MS);

  expect(await listDrafts(await server.signIn(lead))).toMatchObject([
    { kind: 'update', updateReasons: ['later_end'] },
  ]);
});

test('nothing is drafted when the reissue has left the feed by then', async () => {
  const { lead, buildFeature } = await sendWarning();
  await server.advanceClock(3 * HOUR_MS);
  await publish(buildFeature(AVALANCHE_WARNING));
  await publish();

  await server.advanceClock(6 * HOUR_MS);

  expect(await listDrafts(await server.signIn(lead))).toEqual([]);
});
