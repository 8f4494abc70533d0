import { eq } from 'drizzle-orm';
import type { Polygon } from 'geojson';
import { expect, test } from 'vitest';
import { listDrafts, setUpWeatherServer } from '../../../../test/weather/weather-server';
import { auditEvents } from '../../audit/schema';
import { channels } from '../../channels/schema';
import { organizations } from '../../organizations/schema';
import { sites } from '../../sites/schema';
import { matchSites } from './match-sites';

const { server, getTime, publish, createSite } = await setUpWeatherServer();
const { db } = server.context;

function buildSquare(lat: number, lon: number): Polygon {
  const ring = [
    [lon - 0.1, lat - 0.1],
    [lon + 0.1, lat - 0.1],
    [lon + 0.1, lat + 0.1],
    [lon - 0.1, lat + 0.1],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

test("the scheduled poll drafts a warning for the site's forecast zone", async () => {
  const { lead, site, buildFeature } = await createSite();
  server.weather.nwsFeatures.push(buildFeature());

  await server.advanceClock(30_000);

  expect(await listDrafts(lead)).toMatchObject([
    {
      siteId: site.id,
      status: 'pending',
      kind: 'initial',
      title: 'Winter Storm Warning',
      severity: 'Severe',
      matchReason: 'forecast_zone',
    },
  ]);
});

test('a warning for another zone creates no draft', async () => {
  const { lead, buildFeature } = await createSite();

  await publish(buildFeature({ zoneCodes: ['OHZ001'] }));

  expect(await listDrafts(lead)).toEqual([]);
});

test('a site inside an unclosed polygon matches without a zone code', async () => {
  const { lead, buildFeature } = await createSite({ lat: 40, lon: -100 });

  await publish(buildFeature({ zoneCodes: [], geometry: buildSquare(40, -100) }));

  expect(await listDrafts(lead)).toMatchObject([{ matchReason: 'polygon' }]);
});

test('a site in the county but outside the polygon is matched with that reason', async () => {
  const { lead, buildFeature } = await createSite({ zoneCodes: ['COC107'] });

  await publish(
    buildFeature({
      event: 'Snow Squall Warning',
      zoneCodes: ['COC107'],
      geometry: buildSquare(40, -107),
    }),
  );

  expect(await listDrafts(lead)).toMatchObject([{ matchReason: 'county_outside_polygon' }]);
});

test.each([
  ['an event outside the rule', { eventTypes: ['Blizzard Warning'] }],
  ['a severity below the minimum', { minSeverity: 'Extreme' as const }],
  ['autoDraft off', { autoDraft: false }],
])('%s creates no draft', async (_name, rule) => {
  const { lead, buildFeature, setRule } = await createSite();
  await setRule(rule);

  await publish(buildFeature());

  expect(await listDrafts(lead)).toEqual([]);
});

test('severity Unknown passes any minimum', async () => {
  const { lead, buildFeature, setRule } = await createSite();
  await setRule({ minSeverity: 'Extreme' });

  await publish(buildFeature({ event: 'Avalanche Warning', ends: null }));

  expect(await listDrafts(lead)).toMatchObject([{ severity: 'Unknown' }]);
});

test('a retired Wind Chill name matches the cold product that succeeded it', async () => {
  const { lead, buildFeature } = await createSite();

  await publish(buildFeature({ event: 'Wind Chill Advisory' }));

  expect(await listDrafts(lead)).toMatchObject([{ title: 'Wind Chill Advisory' }]);
});

test('a test message with a real event name creates no draft', async () => {
  const { lead, buildFeature } = await createSite();

  await publish(buildFeature({ status: 'Test' }));

  expect(await listDrafts(lead)).toEqual([]);
});

test('a warning that has already ended creates no draft', async () => {
  const { lead, buildFeature } = await createSite();

  await publish(buildFeature({ sent: getTime(-5), ends: getTime(-1) }));

  expect(await listDrafts(lead)).toEqual([]);
});

test('an archived site gets no draft', async () => {
  const { lead, site, buildFeature } = await createSite({ archivedAt: getTime() });

  await publish(buildFeature());
  await db.update(sites).set({ archivedAt: null }).where(eq(sites.id, site.id));

  expect(await listDrafts(lead)).toEqual([]);
});

test('an inactive subscription gets no draft', async () => {
  const { lead, organization, buildFeature } = await createSite();
  const setSubscription = (subscriptionActive: boolean) =>
    db
      .update(organizations)
      .set({ subscriptionActive })
      .where(eq(organizations.id, organization.id));
  await setSubscription(false);

  await publish(buildFeature());
  await setSubscription(true);

  expect(await listDrafts(lead)).toEqual([]);
});

test('a repeated feed id leaves the draft untouched', async () => {
  const { lead, buildFeature } = await createSite();
  const feature = buildFeature();

  await publish(feature, feature);
  await publish(feature);

  expect(await listDrafts(lead)).toMatchObject([{ version: 1 }]);
});

test('concurrent matching of one site creates one draft', async () => {
  const { lead, site, buildFeature, setRule } = await createSite();
  await setRule({ autoDraft: false });
  await publish(buildFeature());
  await setRule({ autoDraft: true });

  await Promise.all([1, 2, 3].map(() => matchSites(server.context, [site.id])));

  expect(await listDrafts(lead)).toMatchObject([{ version: 1 }]);
});

test('two hazards with the same event name get a draft each', async () => {
  const { lead, buildFeature } = await createSite();

  await publish(buildFeature(), buildFeature({ eventNumber: 9001 }));

  expect(await listDrafts(lead)).toHaveLength(2);
});

test('a draft starts with every delivery type that its site has', async () => {
  const { lead, site, buildFeature } = await createSite();
  await db.insert(channels).values({
    orgId: site.orgId,
    siteId: site.id,
    type: 'email',
    target: 'dispatch@lakeside.example',
  });

  await publish(buildFeature());

  expect(await listDrafts(lead)).toMatchObject([{ channels: ['push', 'email'] }]);
});

test('drafting, refreshing and expiry are audited', async () => {
  const { lead, buildFeature } = await createSite();
  await publish(buildFeature());
  const [draft] = await listDrafts(lead);

  await publish(buildFeature({ action: 'CON' }));
  await publish(buildFeature({ action: 'CAN' }));

  const rows = await db
    .select()
    .from(auditEvents)
    .where(eq(auditEvents.alertId, draft!.id))
    .orderBy(auditEvents.id);
  expect(rows.map(row => row.type)).toEqual(['drafted', 'refreshed', 'expired']);
});

test('draft events reach the lead and not the employee', async () => {
  const { lead, employee, site, buildFeature } = await createSite();
  const leadSocket = await lead.connectSocket();
  const employeeSocket = await employee.connectSocket();

  await publish(buildFeature());
  await publish(buildFeature({ action: 'CON' }));
  // A socket receives events in order, so this one arrives after any draft event.
  server.context.realtime.emitToUsers([employee.userId], 'resync');
  await employeeSocket.waitForEvent('resync');

  expect(await leadSocket.waitForEvent('draft:new')).toMatchObject({ siteId: site.id });
  expect(await leadSocket.waitForEvent('draft:updated')).toMatchObject({ siteId: site.id });
  expect(employeeSocket.events.filter(event => event.name.startsWith('draft:'))).toEqual([]);
  expect(server.pushes).toEqual([]);
});
