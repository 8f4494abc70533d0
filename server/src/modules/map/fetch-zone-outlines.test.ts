import { insertDraft, insertSentAlert, insertSourceEvent } from '@frostcall/dev/seed/factories';
import Fastify from 'fastify';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { buildCoastline, buildSquare } from '../../../test/geometry';
import { setUpServer } from '../../../test/setup-server';
import { alerts } from '../alerts/schema';
import {
  FETCH_INTERVAL_MS,
  fetchZoneOutlines,
  FIRST_RETRY_DELAY_MS,
  MAX_ZONES_PER_RUN,
  OUTLINE_LIFETIME_MS,
} from './fetch-zone-outlines';
import { zoneOutlines } from './schema';

// The tests call `fetchZoneOutlines` with a context whose clock and NWS are their own. Their source
// events have not ended by that clock and have by the server's, so its recurring job ignores them.
const START_TIME = Date.parse('2020-01-01T00:00:00Z');
const squareGeometry = { type: 'Polygon', coordinates: [buildSquare(-79, 42, 1)] };

/** A geometry or an error status by zone code. Other zones answer with `squareGeometry`. */
let responses: Record<string, object | number | null> = {};
let requestPaths: string[] = [];

const nws = Fastify();
nws.get<{ Params: { code: string } }>('/zones/:type/:code', ({ url, params }, reply) => {
  requestPaths.push(url);
  const response = params.code in responses ? responses[params.code] : squareGeometry;
  return typeof response === 'number' ? reply.status(response).send({}) : { geometry: response };
});
const nwsUrl = await nws.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => nws.close());

const server = await setUpServer();
const { db } = server.context;

function createContext(elapsedMs = 0) {
  return {
    ...server.context,
    config: { ...server.context.config, NWS_BASE_URL: nwsUrl },
    clock: { now: () => new Date(START_TIME + elapsedMs) },
  };
}

const runJob = (elapsedMs = 0) => fetchZoneOutlines(createContext(elapsedMs));

async function insertStorm(zoneCodes: string[], insertAlert = insertSentAlert) {
  const organization = await server.createOrganization();
  const endsAt = new Date(START_TIME + 2 * OUTLINE_LIFETIME_MS);
  const sourceEvent = await insertSourceEvent(createContext(), { zoneCodes, endsAt });
  await insertAlert(createContext(), organization.site, { sourceEventId: sourceEvent.id });
  return organization;
}

async function listStoredZoneCodes() {
  const rows = await db.select().from(zoneOutlines);
  return rows.filter(row => row.detailedGeometry).map(row => row.zoneCode);
}

beforeEach(async () => {
  responses = {};
  requestPaths = [];
  await db.update(alerts).set({ status: 'discarded', sentAt: null });
  await db.delete(zoneOutlines);
});

test('forecast zones and counties are fetched from their own paths, once', async () => {
  await insertStorm(['NYC029', 'NYZ010']);
  await insertStorm(['NYZ010']);

  await runJob();
  await runJob(FETCH_INTERVAL_MS);

  expect(requestPaths).toEqual(['/zones/county/NYC029', '/zones/forecast/NYZ010']);
});

test('a source event with no alert and a malformed zone code cause no request', async () => {
  await insertSourceEvent(createContext(), { zoneCodes: ['NYZ010'] });
  await insertStorm(['../alerts', '036029']);

  await runJob();

  expect(requestPaths).toEqual([]);
});

test("a run is bounded and fetches a sent alert's zones before a draft's", async () => {
  const draftZoneCodes = Array.from({ length: 40 }, (_, index) => `AKZ${100 + index}`);
  await insertStorm(draftZoneCodes, insertDraft);
  await insertStorm(['WYZ001']);

  await runJob();

  expect(requestPaths).toHaveLength(MAX_ZONES_PER_RUN);
  expect(requestPaths[0]).toBe('/zones/forecast/WYZ001');
});

test('an unknown zone does not delay the others', async () => {
  responses = { NYZ001: 404 };
  await insertStorm(['NYZ001', 'NYZ002']);

  await runJob();

  expect(await listStoredZoneCodes()).toEqual(['NYZ002']);
});

test.each([429, 503, null])(
  'the response %s ends the run, and the next skips that zone',
  async response => {
    responses = { NYZ001: response };
    await insertStorm(['NYZ001', 'NYZ002']);

    await runJob();
    expect(requestPaths).toEqual(['/zones/forecast/NYZ001']);

    await runJob(FETCH_INTERVAL_MS);
    expect(requestPaths).toEqual(['/zones/forecast/NYZ001', '/zones/forecast/NYZ002']);
  },
);

test('the retry delay doubles after each failure', async () => {
  responses = { NYZ001: 500 };
  await insertStorm(['NYZ001']);

  const requestCounts = [];
  for (const delayCount of [0, 1, 2, 3, 6, 7]) {
    await runJob(delayCount * FIRST_RETRY_DELAY_MS);
    requestCounts.push(requestPaths.length);
  }

  expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4]);
});

test('a failed refresh keeps the stored outline', async () => {
  await insertStorm(['NYZ001']);
  await runJob();
  responses = { NYZ001: 500 };

  await runJob(OUTLINE_LIFETIME_MS);

  expect(requestPaths).toHaveLength(2);
  expect(await listStoredZoneCodes()).toEqual(['NYZ001']);
});

test('a collection that also holds a line is stored', async () => {
  const line = { type: 'LineString', coordinates: buildSquare(-70, 40, 1) };
  responses = { NYZ001: { type: 'GeometryCollection', geometries: [line, squareGeometry] } };
  await insertStorm(['NYZ001']);

  await runJob();

  expect(await db.select().from(zoneOutlines)).toMatchObject([
    { detailedGeometry: { coordinates: [squareGeometry.coordinates] } },
  ]);
});

test("an outline that arrives after the alert was sent is announced to the site's members", async () => {
  const { employee } = await insertStorm(['NYZ010']);
  const { socket, events } = await employee.connectSocket();

  await runJob();

  await expect.poll(() => events.map(event => event.name)).toEqual(['map:updated']);
  socket.close();
});

test('a zone of 90,000 points reaches the phone in under 50 KB', async () => {
  responses = { AKZ317: { type: 'Polygon', coordinates: [buildCoastline(90_000)] } };
  const { employee, site } = await insertStorm(['AKZ317'], insertDraft);
  await runJob();
  const sourceEvent = await insertSourceEvent(server.context, { zoneCodes: ['AKZ317'] });
  await insertSentAlert(server.context, site, { sourceEventId: sourceEvent.id });

  const map = await employee.getMap();

  expect(map.areas).toMatchObject([{ id: 'AKZ317' }]);
  expect(JSON.stringify(map).length).toBeLessThan(50_000);
});
