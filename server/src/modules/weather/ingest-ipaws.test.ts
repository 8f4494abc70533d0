import { randomUUID } from 'node:crypto';
import { buildCapAlert, type CapAlertValues } from '@frostcall/dev/fakes/weather/cap-alerts';
import type { SiteRow } from '@frostcall/dev/seed/factories';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import {
  HOUR_MS,
  listDrafts,
  MINUTE_MS,
  setUpWeatherServer,
} from '../../../test/weather/weather-server';
import { organizations } from '../organizations/schema';

const { server, getTime, approveDrafts, createSite } = await setUpWeatherServer({
  variables: { IPAWS_PIN: 'a&b' },
});
const { weather } = server;

// Ends the alerts of the previous test.
beforeEach(() => server.advanceClock(7 * HOUR_MS));

async function createEnabledSite(values: Partial<SiteRow> = {}) {
  const fixture = await createSite({ zoneCodes: ['NYZ010', 'NYC029'], ...values });
  await server.context.db
    .update(organizations)
    .set({ publicAlertsEnabled: true })
    .where(eq(organizations.id, fixture.organization.id));
  return fixture;
}

/** Makes `alerts` the feed's recent messages, and runs the next poll. */
async function publishCap(...alerts: (CapAlertValues | string)[]) {
  const documents = alerts.map(values =>
    typeof values === 'string' ? values : buildCapAlert({ sent: getTime(), ...values }),
  );
  weather.ipawsAlerts.splice(0, Infinity, ...documents);
  await server.advanceClock(2 * MINUTE_MS);
}

test('only an organization with public alerts enabled gets a draft', async () => {
  const enabled = await createEnabledSite();
  const disabled = await createSite({ zoneCodes: ['NYC029'] });

  await publishCap({});

  expect(await listDrafts(enabled.lead)).toMatchObject([
    {
      title: 'Travel ban in Erie County',
      matchReason: 'county',
      sourceEvent: { source: 'ipaws', event: 'Local Area Emergency' },
    },
  ]);
  expect(await listDrafts(disabled.lead)).toEqual([]);
});

test('the request names a UTC time and the PIN', async () => {
  await publishCap();

  expect(weather.requestUrls.findLast(url => url.startsWith('/ipaws'))).toMatch(
    /^\/ipaws\/public\/recent\/\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ\?pin=a%26b$/,
  );
});

test.each<[string, CapAlertValues]>([
  ['a polygon', { sameCodes: [], polygons: ['42.8,-79 43,-79 43,-78.7 42.8,-78.7 42.8,-79'] }],
  ['a circle', { sameCodes: [], circles: ['42.9,-78.9 5'] }],
  ['a statewide SAME code', { sameCodes: ['036000'] }],
])('%s matches the site', async (_name, values) => {
  const { lead } = await createEnabledSite();

  await publishCap(values);

  expect(await listDrafts(lead)).toHaveLength(1);
});

test('a malformed alert does not stop the others', async () => {
  const { lead } = await createEnabledSite();

  await publishCap('<alert><identifier>incomplete</identifier></alert>', {});

  expect(await listDrafts(lead)).toHaveLength(1);
});

test('a draft is unaffected when its message leaves the window', async () => {
  const { lead } = await createEnabledSite();
  await publishCap({});

  await publishCap();

  expect(await listDrafts(lead)).toMatchObject([{ unlistedAt: null }]);
});

test('a chain of updates refreshes one draft', async () => {
  const { lead } = await createEnabledSite();
  const [firstId, secondId] = [randomUUID(), randomUUID()];
  await publishCap({ id: firstId });

  await publishCap({ id: secondId, msgType: 'Update', referencedIds: [firstId] });
  await publishCap({ msgType: 'Update', referencedIds: [secondId], headline: 'Third' });

  expect(await listDrafts(lead)).toMatchObject([{ title: 'Third', version: 3, unlistedAt: null }]);
});

test('an update that no longer covers the site flags its draft', async () => {
  const { lead } = await createEnabledSite();
  const id = randomUUID();
  await publishCap({ id });

  await publishCap({ msgType: 'Update', referencedIds: [id], sameCodes: ['036063'] });

  expect(await listDrafts(lead)).toMatchObject([{ unlistedAt: expect.any(String) }]);
});

test('a Cancel with no info expires the draft of each alert that it references', async () => {
  const { lead } = await createEnabledSite();
  const referencedIds = [randomUUID(), randomUUID()];
  await publishCap(...referencedIds.map(id => ({ id })));
  expect(await listDrafts(lead)).toHaveLength(2);

  await publishCap({ msgType: 'Cancel', referencedIds });

  expect(await listDrafts(lead)).toEqual([]);
});

test('an alert and its Cancel in one response create no draft', async () => {
  const { lead } = await createEnabledSite();
  const id = randomUUID();

  await publishCap({ msgType: 'Cancel', referencedIds: [id], sent: getTime(0.01) }, { id });

  expect(await listDrafts(lead)).toEqual([]);
});

test('a Cancel of a sent alert drafts an all-clear', async () => {
  const { lead } = await createEnabledSite();
  const id = randomUUID();
  await publishCap({ id });
  await approveDrafts(lead);

  await publishCap({ msgType: 'Cancel', referencedIds: [id] });

  expect(await listDrafts(lead)).toMatchObject([
    { kind: 'all_clear', body: 'The Local Area Emergency has been cancelled.' },
  ]);
});

test('an outage concerns only organizations with public alerts enabled', async () => {
  const enabled = await createEnabledSite();
  const disabled = await createSite();
  weather.forcedReplies.set('ipaws', { status: 503 });

  await server.advanceClock(15 * MINUTE_MS);

  expect((await (await server.signIn(enabled.lead)).getWeatherStatus()).feeds).toMatchObject([
    { source: 'nws', isStale: false },
    { source: 'ipaws', isStale: true },
  ]);
  expect((await (await server.signIn(disabled.lead)).getWeatherStatus()).feeds).toMatchObject([
    { source: 'nws' },
  ]);
  expect(server.smtp.getEmailsTo(enabled.lead.email)).toHaveLength(1);
  expect(server.smtp.getEmailsTo(disabled.lead.email)).toEqual([]);
});
