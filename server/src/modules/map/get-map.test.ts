import type { AreaGeometry } from '@frostcall/contract';
import {
  insertDraft,
  insertSentAlert,
  insertSite,
  insertSourceEvent,
  type SiteRow,
  type SourceEventRow,
} from '@frostcall/dev/seed/factories';
import { addHours } from 'date-fns/addHours';
import { expect, test } from 'vitest';
import { buildCoastline, buildSquare } from '../../../test/geometry';
import { setUpServer } from '../../../test/setup-server';
import type { AlertRow } from '../alerts/schema';
import { FETCH_INTERVAL_MS } from './fetch-zone-outlines';
import { MAX_AREA_COUNT, RESPONSE_POINT_LIMIT } from './list-areas';
import { zoneOutlines } from './schema';
import { COARSE_POINT_LIMIT, countPoints } from './simplify-area';

const server = await setUpServer();
const { context } = server;
const areaPolygon = { type: 'Polygon' as const, coordinates: [buildSquare(-79, 42, 1)] };

async function sendStorm(
  site: SiteRow,
  eventValues: Partial<SourceEventRow>,
  alertValues: Partial<AlertRow> = {},
) {
  const sourceEvent = await insertSourceEvent(context, eventValues);
  return insertSentAlert(context, site, { sourceEventId: sourceEvent.id, ...alertValues });
}

test("an alert with a polygon shows that polygon instead of its zones' outlines", async () => {
  const { employee, site } = await server.createOrganization();
  await sendStorm(site, { zoneCodes: ['NYC029'] }, { status: 'pending', sentAt: null });
  const alert = await sendStorm(site, { areaPolygon, zoneCodes: ['NYC029'] });
  await server.advanceClock(FETCH_INTERVAL_MS);

  const { areas } = await employee.getMap();

  expect(areas).toEqual([
    {
      id: alert.sourceEventId,
      sourceEventIds: [alert.sourceEventId],
      geometry: { type: 'MultiPolygon', coordinates: [areaPolygon.coordinates] },
    },
  ]);
});

test("an alert with no polygon shows its zones' outlines", async () => {
  const { employee, site } = await server.createOrganization();
  await sendStorm(site, { zoneCodes: ['NYZ010', 'NYC037'] });
  await server.advanceClock(FETCH_INTERVAL_MS);

  const { areas } = await employee.getMap();

  expect(areas.map(area => area.id)).toEqual(['NYZ010', 'NYC037']);
});

test('a zone that two alerts share is sent once', async () => {
  const { employee, site } = await server.createOrganization();
  const alerts = [
    await sendStorm(site, { zoneCodes: ['NYZ010'] }),
    await sendStorm(site, { zoneCodes: ['NYZ010'] }),
  ];
  await server.advanceClock(FETCH_INTERVAL_MS);

  const { areas } = await employee.getMap();

  expect(areas).toHaveLength(1);
  expect(new Set(areas[0]!.sourceEventIds)).toEqual(
    new Set(alerts.map(alert => alert.sourceEventId)),
  );
});

test.each(['pending', 'held', 'discarded', 'expired'] as const)(
  'an alert with status %s is on no map',
  async status => {
    const { employee, lead, site } = await server.createOrganization();
    const sourceEvent = await insertSourceEvent(context, { areaPolygon });
    await insertDraft(context, site, { sourceEventId: sourceEvent.id, status });

    expect(await employee.getMap()).toEqual({ alerts: [], areas: [] });
    expect(await lead.getMap()).toEqual({ alerts: [], areas: [] });
  },
);

test("another site's alert is absent", async () => {
  const { employee, organization } = await server.createOrganization();
  await sendStorm(await insertSite(context, organization.id, { name: 'Erie' }), { areaPolygon });

  expect(await employee.getMap()).toEqual({ alerts: [], areas: [] });
});

test('ended, replaced and all-clear alerts are absent', async () => {
  const { employee, site } = await server.createOrganization();
  await sendStorm(site, { areaPolygon, endsAt: context.clock.now() });
  const allClear = await sendStorm(site, { areaPolygon }, { kind: 'all_clear' });
  await sendStorm(site, { areaPolygon }, { replacedByAlertId: allClear.id });

  expect(await employee.getMap()).toEqual({ alerts: [], areas: [] });
});

test('an upcoming alert is listed', async () => {
  const { employee, site } = await server.createOrganization();
  const alert = await sendStorm(site, { startsAt: addHours(context.clock.now(), 6) });

  expect((await employee.getMap()).alerts).toMatchObject([{ id: alert.id }]);
});

test("a lead's own message is listed for 24 hours, with no area", async () => {
  const { employee, site } = await server.createOrganization();
  const now = context.clock.now();
  const recentAlert = await insertSentAlert(context, site, { sentAt: addHours(now, -23) });
  await insertSentAlert(context, site, { sentAt: addHours(now, -25) });

  expect(await employee.getMap()).toMatchObject({ alerts: [{ id: recentAlert.id }], areas: [] });
});

test("a later message of the hazard does not change a sent alert's area", async () => {
  const { employee, site } = await server.createOrganization();
  await sendStorm(site, { hazardKey: 'pinned', zoneCodes: ['NYZ010'] });
  await insertSourceEvent(context, { hazardKey: 'pinned', zoneCodes: ['NYZ003'] });
  await server.advanceClock(FETCH_INTERVAL_MS);

  expect((await employee.getMap()).areas).toMatchObject([{ id: 'NYZ010' }]);
});

test("an alert over 600 zones stays within the limits and keeps the site's own zone", async () => {
  const { employee, site } = await server.createOrganization({ zoneCodes: ['TXZ599'] });
  const zoneCodes = Array.from({ length: 600 }, (_, i) => `TXZ${String(i).padStart(3, '0')}`);
  const buildGeometry = (pointCount: number): AreaGeometry => ({
    type: 'MultiPolygon',
    coordinates: [[buildCoastline(pointCount)]],
  });
  await context.db.insert(zoneOutlines).values(
    zoneCodes.map(zoneCode => ({
      zoneCode,
      detailedGeometry: buildGeometry(200),
      detailedPointCount: 200,
      coarseGeometry: buildGeometry(COARSE_POINT_LIMIT),
      nextFetchAt: addHours(context.clock.now(), 24),
    })),
  );
  await sendStorm(site, { zoneCodes });

  const { areas } = await employee.getMap();

  const coordinates = areas.flatMap(area => area.geometry.coordinates);
  expect(areas).toHaveLength(MAX_AREA_COUNT);
  expect(countPoints({ coordinates })).toBeLessThanOrEqual(RESPONSE_POINT_LIMIT);
  expect(areas.map(area => area.id)).toContain('TXZ599');
});

test("the map carries no alert's body", async () => {
  const { employee, site } = await server.createOrganization();
  await sendStorm(site, {});

  const [alert] = (await employee.getMap()).alerts;

  expect(alert).toHaveProperty('title');
  expect(alert).not.toHaveProperty('body');
});

test('the alert feed carries no geometry', async () => {
  const { employee, site } = await server.createOrganization();
  await sendStorm(site, { areaPolygon });

  const page = await employee.listAlerts();

  expect(page.items).toHaveLength(1);
  expect(JSON.stringify(page)).not.toMatch(/coordinates|polygon/i);
});
