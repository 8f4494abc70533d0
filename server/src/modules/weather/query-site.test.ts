import { buildNwsFeature } from '@frostcall/dev/fakes/weather/nws-features';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { listDrafts, MINUTE_MS, setUpWeatherServer } from '../../../test/weather/weather-server';
import { sites } from '../sites/schema';
import { enqueueSiteRefresh, lookUpSiteLocation } from './site-location';

const { server, getTime, publish, createSite } = await setUpWeatherServer();
const { context, weather } = server;

const BUFFALO = { lat: 42.88641234, lon: -78.8784 };
const LONDON = { lat: 51.5074, lon: -0.1278 };

async function refreshSite(siteId: string) {
  await enqueueSiteRefresh(context.db, siteId);
  await server.waitForIdleJobs();
}

/** Has only the fields that the product needs: no status, VTEC or area. */
function buildMinimalFeature(id: string, event: string) {
  const times = { effective: getTime().toISOString(), expires: getTime(6).toISOString() };
  return {
    id,
    geometry: null,
    properties: { event, severity: 'Severe', headline: `${event} until 6 PM`, ...times },
  };
}

describe('the lookup', () => {
  test('gives the zone, county and time zone of a point rounded to four decimals', async () => {
    expect(await lookUpSiteLocation(context, BUFFALO)).toEqual({
      zoneCodes: ['NYZ010', 'NYC029'],
      timeZone: 'America/New_York',
    });
    expect(weather.requestUrls).toContain('/nws/points/42.8864,-78.8784');
  });

  test('refuses a point outside coverage', async () => {
    await expect(lookUpSiteLocation(context, LONDON)).rejects.toMatchObject({
      code: 'outside_coverage',
    });
  });

  test.each([
    { status: 503, body: '' },
    { status: 404, body: '<html>Not Found</html>' },
    { status: 200, body: '{}' },
  ])('is down when it answers %j', async reply => {
    weather.forcedReplies.set('points', reply);

    expect(await lookUpSiteLocation(context, BUFFALO)).toBeNull();
  });

  test('is retried until it succeeds, and keeps the typed codes', async () => {
    weather.forcedReplies.set('points', { status: 503 });
    const { site } = await createSite({ zoneCodes: ['NYZ085', 'NYC029'], timeZone: null });
    await refreshSite(site.id);
    weather.forcedReplies.clear();

    await server.advanceClock(MINUTE_MS);

    expect(await context.db.select().from(sites).where(eq(sites.id, site.id))).toMatchObject([
      {
        zoneCodes: ['NYZ085', 'NYC029', 'NYZ010'],
        lookupZoneCodes: ['NYZ010'],
        timeZone: 'America/New_York',
      },
    ]);
  });

  test("reports to the site's leads a point that a retry finds outside coverage", async () => {
    const { lead, site } = await createSite({ ...LONDON, name: 'London Depot', timeZone: null });
    const { lead: otherLead } = await createSite();

    await refreshSite(site.id);

    expect((await lead.getWeatherStatus()).uncoveredSiteNames).toEqual(['London Depot']);
    expect((await otherLead.getWeatherStatus()).uncoveredSiteNames).toEqual([]);
  });
});

describe('a site refresh', () => {
  test('matches a stored alert, even when the point query fails', async () => {
    await publish(buildNwsFeature({ zoneCodes: ['MEZ001'] }));
    const { lead, site } = await createSite({ zoneCodes: ['MEZ001'] });
    weather.forcedReplies.set('alerts', { status: 503 });

    await refreshSite(site.id);

    expect(await listDrafts(lead)).toHaveLength(1);
  });

  test('ignores a stored alert that the feed has dropped', async () => {
    await publish(buildNwsFeature({ zoneCodes: ['MEZ002'] }));
    await publish();
    const { lead, site } = await createSite({ zoneCodes: ['MEZ002'] });

    await refreshSite(site.id);

    expect(await listDrafts(lead)).toEqual([]);
  });

  test('drafts an alert once when the point query and the national poll both return it', async () => {
    const { lead, site } = await createSite({ zoneCodes: ['NYZ010'] });
    const feature = buildNwsFeature();
    weather.nwsFeatures.push(feature);

    await refreshSite(site.id);
    expect(await listDrafts(lead)).toHaveLength(1);
    await publish(feature);

    expect(await listDrafts(lead)).toMatchObject([{ version: 1, unlistedAt: null }]);
  });

  test('flags the draft of a site that has moved out of the area', async () => {
    const { lead, site, buildFeature } = await createSite();
    await publish(buildFeature());
    await context.db
      .update(sites)
      .set({ zoneCodes: ['FLZ015'] })
      .where(eq(sites.id, site.id));

    await refreshSite(site.id);

    expect(await listDrafts(lead)).toMatchObject([{ unlistedAt: expect.any(String) }]);
  });
});

describe('the recurring point query', () => {
  test('drafts the alerts at a site with no zone codes', async () => {
    const { lead } = await createSite({ zoneCodes: [] });
    weather.nwsFeatures.push(buildNwsFeature(), buildNwsFeature({ zoneCodes: ['OHZ001'] }));

    await server.advanceClock(MINUTE_MS);

    expect(await listDrafts(lead)).toMatchObject([{ matchReason: 'point_query' }]);
  });

  test('locates an alert that names no area', async () => {
    const { lead } = await createSite();
    await publish(buildMinimalFeature('urn:oid:2.49.0.1.840.0.x', 'Winter Storm Warning'));

    await server.advanceClock(MINUTE_MS);

    expect(await listDrafts(lead)).toMatchObject([
      { sourceEventId: 'urn:oid:2.49.0.1.840.0.x', body: 'Winter Storm Warning until 6 PM' },
    ]);
  });
});
