import { DEFAULT_EVENT_TYPES } from '@frostcall/contract';
import { buildNwsFeature } from '@frostcall/dev/fakes/weather/nws-features';
import { insertDraft, insertSentAlert } from '@frostcall/dev/seed/factories';
import { waitUntil } from '@frostcall/dev/testing/wait-until';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import { setUpServer } from '../../../test/setup-server';
import { alerts } from '../alerts/schema';
import { auditEvents } from '../audit/schema';
import { helpRequests } from '../check-ins/schema';

const server = await setUpServer();
const { db } = server.context;

const buffalo = { name: 'Harbor Yard', lat: 42.8864, lon: -78.8784 };
const denver = { name: 'Harbor Yard', lat: 39.7392, lon: -104.9903 };
const BUFFALO_CODES = ['NYZ010', 'NYC029'];
const DENVER_COUNTY_CODE = 'COC031';

afterEach(() => server.weather.forcedReplies.clear());

describe('creating a site', () => {
  test('looks up its zones and keeps the typed codes', async () => {
    const { lead } = await server.createOrganization();

    const site = await lead.createSite({ body: { ...buffalo, zoneCodes: ['paz001'] } });

    expect(site).toMatchObject({
      zoneCodes: ['PAZ001', ...BUFFALO_CODES],
      timeZone: 'America/New_York',
      isHub: false,
    });
  });

  test('gives it a rule for all winter events', async () => {
    const { lead } = await server.createOrganization();

    const site = await lead.createSite({ body: buffalo });

    expect(await lead.getWeatherRule({ params: site })).toMatchObject({
      eventTypes: DEFAULT_EVENT_TYPES,
      minSeverity: 'Minor',
      autoDraft: true,
    });
  });

  test('makes the creator its lead and disconnects their socket', async () => {
    const { lead } = await server.createOrganization();
    const { socket } = await lead.connectSocket();

    const site = await lead.createSite({ body: buffalo });

    expect((await lead.getAccount()).membership.siteIds).toContain(site.id);
    await waitUntil(() => socket.disconnected);
  });

  test('succeeds while the lookup is down', async () => {
    const { lead } = await server.createOrganization();
    server.weather.forcedReplies.set('points', { status: 503 });

    const site = await lead.createSite({ body: { ...buffalo, zoneCodes: ['PAZ001'] } });

    expect(site).toMatchObject({ zoneCodes: ['PAZ001'], timeZone: null });
  });

  test('refuses a point outside the coverage', async () => {
    const { lead } = await server.createOrganization();

    const creation = lead.createSite({ body: { ...buffalo, lon: 78.8784 } });

    await expect(creation).rejects.toMatchObject({ status: 400, code: 'outside_coverage' });
  });

  test.each(['cañon city depot', 'Canon  City Depot'])(
    'refuses the name "%s" beside "Cañon City Depot"',
    async name => {
      const { lead } = await server.createOrganization({ name: 'Cañon City Depot' });

      const creation = lead.createSite({ body: { ...buffalo, name } });

      await expect(creation).rejects.toMatchObject({ status: 409, code: 'duplicate_site_name' });
    },
  );

  test('twice at the same time creates one site', async () => {
    const { lead } = await server.createOrganization();

    const results = await Promise.allSettled([
      lead.createSite({ body: buffalo }),
      lead.createSite({ body: buffalo }),
    ]);

    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('editing a site', () => {
  async function createSite(zoneCodes: string[]) {
    const { lead } = await server.createOrganization();
    return { lead, site: await lead.createSite({ body: { ...buffalo, zoneCodes, isHub: true } }) };
  }

  test('keeps omitted zone codes and the omitted hub flag', async () => {
    const { lead, site } = await createSite(['PAZ001']);

    const renamedSite = await lead.updateSite({ params: site, body: { ...buffalo, name: 'Pier' } });

    expect(renamedSite).toEqual({ ...site, name: 'Pier' });
  });

  test('refuses the name of another site', async () => {
    const { lead, site } = await createSite([]);

    const update = lead.updateSite({ params: site, body: { ...buffalo, name: 'BUFFALO HUB' } });

    await expect(update).rejects.toMatchObject({ code: 'duplicate_site_name' });
  });

  test('replaces the looked-up codes on a move, and keeps the typed ones', async () => {
    const { lead, site } = await createSite(['NYC029']);

    const { zoneCodes, timeZone } = await lead.updateSite({
      params: site,
      body: { ...denver, zoneCodes: site.zoneCodes },
    });

    expect(zoneCodes).toEqual(['NYC029', expect.stringMatching(/^COZ/), DENVER_COUNTY_CODE]);
    expect(timeZone).toBe('America/Denver');
  });

  test("drops the old location's codes on a move while the lookup is down", async () => {
    const { lead, site } = await createSite(['PAZ001']);
    server.weather.forcedReplies.set('points', { status: 503 });

    const movedSite = await lead.updateSite({ params: site, body: denver });

    expect(movedSite).toMatchObject({ zoneCodes: ['PAZ001'], timeZone: null });
  });

  test("keeps the site's own zone when the typed codes are cleared", async () => {
    const { lead, site } = await createSite(['NYZ010', 'PAZ001']);

    const { zoneCodes } = await lead.updateSite({
      params: site,
      body: { ...buffalo, zoneCodes: [] },
    });

    expect(zoneCodes).toEqual(BUFFALO_CODES);
  });
});

describe('archiving a site', () => {
  async function createHelpRequest(status: 'open' | 'acknowledged' | 'resolved') {
    const records = await server.createOrganization();
    const alert = await insertSentAlert(server.context, records.site);
    await db.insert(helpRequests).values({
      alertId: alert.id,
      userId: records.employee.userId,
      status,
      hasRecipients: true,
      requestedAt: new Date(),
    });
    return { ...records, alert };
  }

  test('removes it from the list and keeps its sent alerts', async () => {
    const { lead, employee, site, alert } = await createHelpRequest('resolved');

    await lead.archiveSite({ params: site });

    expect((await employee.listSites()).items).toEqual([]);
    expect((await employee.listAlerts()).items).toMatchObject([{ id: alert.id }]);
  });

  test.each(['open', 'acknowledged'] as const)(
    'is refused while a help request is %s',
    async status => {
      const { lead, site } = await createHelpRequest(status);

      const archival = lead.archiveSite({ params: site });

      await expect(archival).rejects.toMatchObject({
        status: 409,
        code: 'unresolved_help_request',
      });
    },
  );

  test.each(['pending', 'held'] as const)('expires a %s draft', async status => {
    const { lead, site } = await server.createOrganization();
    const draft = await insertDraft(server.context, site, { status });
    const recording = await lead.connectSocket();

    await lead.archiveSite({ params: site });

    expect(await db.select().from(alerts).where(eq(alerts.id, draft.id))).toMatchObject([
      { status: 'expired', version: 2 },
    ]);
    expect(
      await db.select().from(auditEvents).where(eq(auditEvents.alertId, draft.id)),
    ).toMatchObject([{ type: 'expired', actorUserId: lead.userId }]);
    expect(await recording.waitForEvent('draft:updated')).toEqual({
      draftId: draft.id,
      siteId: site.id,
    });
    recording.socket.close();
  });

  test('frees its name', async () => {
    const { lead, site } = await server.createOrganization();
    await lead.archiveSite({ params: site });

    const newSite = await lead.createSite({ body: { ...buffalo, name: site.name } });

    expect((await lead.listSites()).items).toMatchObject([{ id: newSite.id }]);
  });
});

test('adding an event type to a rule drafts the event that is in progress', async () => {
  const { lead, site } = await server.createOrganization();
  server.weather.nwsFeatures.push(buildNwsFeature({ event: 'Dense Fog Advisory' }));
  await server.advanceClock(30_000);
  expect((await lead.listDrafts()).items).toEqual([]);

  await lead.updateWeatherRule({
    params: site,
    body: { eventTypes: ['Dense Fog Advisory'], minSeverity: 'Minor', autoDraft: true },
  });
  await server.waitForIdleJobs();

  expect((await lead.listDrafts()).items).toMatchObject([
    { sourceEvent: { event: 'Dense Fog Advisory' } },
  ]);
});

test("only a lead's list includes each site's rule", async () => {
  const { lead, employee } = await server.createOrganization();

  expect((await lead.listSites()).items[0]?.rule).toMatchObject({ minSeverity: 'Minor' });
  expect((await employee.listSites()).items[0]).not.toHaveProperty('rule');
});
