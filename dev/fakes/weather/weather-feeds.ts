import { geometrySchema, toAreaPolygon } from '@frostcall/server/modules/weather/parsing/geometry';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import { buildCapFeed } from './cap-alerts';
import { lookUpPoint, type PointLocation } from './point-lookup';
import { registerZoneOutlineRoutes } from './zone-outlines';

export type FeedEndpoint = 'alerts' | 'points' | 'ipaws';
export type FeedReply =
  { status: number; body?: string; headers?: Record<string, string> } | 'stall';

export interface WeatherFeeds {
  nwsUrl: string;
  ipawsUrl: string;
  /** The GeoJSON features that `/alerts/active` returns. */
  nwsFeatures: object[];
  /** The CAP `alert` elements that the IPAWS feed returns. */
  ipawsAlerts: string[];
  /** An endpoint with an entry gives that reply to every request, until the entry is deleted. */
  forcedReplies: Map<FeedEndpoint, FeedReply>;
  /** The path and query of the latest requests, oldest first. */
  requestUrls: string[];
  close(): Promise<void>;
}

type FeedState = Omit<WeatherFeeds, 'nwsUrl' | 'ipawsUrl' | 'close'>;

const MAX_RECORDED_REQUEST_COUNT = 10_000;
const ENDPOINT_PREFIXES: [FeedEndpoint, string][] = [
  ['alerts', '/nws/alerts/'],
  ['points', '/nws/points/'],
  ['ipaws', '/ipaws/'],
];

function parsePoint(text: string): [lat: number, lon: number] {
  const [lat = NaN, lon = NaN] = text.split(',').map(Number);
  return [lat, lon];
}

function sendProblem(reply: FastifyReply, status: number, type: string): FastifyReply {
  return reply
    .status(status)
    .type('application/problem+json')
    .send({ type: `https://api.weather.gov/problems/${type}`, status });
}

/** A feature with no area covers every point. */
function coversPoint(feature: object, position: number[], location: PointLocation): boolean {
  const { geometry, properties } = feature as {
    geometry?: unknown;
    properties?: { geocode?: { UGC?: string[] } };
  };
  const area = toAreaPolygon(geometrySchema.safeParse(geometry).data ?? []);
  if (area) return booleanPointInPolygon(position, area);
  const zoneCodes = properties?.geocode?.UGC;
  return (
    zoneCodes?.some(code => code === location.forecastZone || code === location.county) ?? true
  );
}

function registerNwsRoutes(app: FastifyInstance, { nwsFeatures }: FeedState): void {
  app.get<{ Querystring: { point?: string } }>('/nws/alerts/active', (request, reply) => {
    if (!request.query.point) return { type: 'FeatureCollection', features: nwsFeatures };
    const [lat, lon] = parsePoint(request.query.point);
    const location = lookUpPoint(lat, lon);
    if (!location) return sendProblem(reply, 400, 'InvalidParameter');
    const features = nwsFeatures.filter(feature => coversPoint(feature, [lon, lat], location));
    return { type: 'FeatureCollection', features };
  });

  app.get<{ Params: { point: string } }>('/nws/points/:point', (request, reply) => {
    const location = lookUpPoint(...parsePoint(request.params.point));
    if (!location) return sendProblem(reply, 404, 'InvalidPoint');
    return {
      properties: {
        forecastZone: `https://api.weather.gov/zones/forecast/${location.forecastZone}`,
        county: `https://api.weather.gov/zones/county/${location.county}`,
        timeZone: location.timeZone,
      },
    };
  });
}

export async function startWeatherFeeds(): Promise<WeatherFeeds> {
  const state: FeedState = {
    nwsFeatures: [],
    ipawsAlerts: [],
    forcedReplies: new Map(),
    requestUrls: [],
  };
  const app = Fastify({ forceCloseConnections: true });

  app.addHook('onRequest', ({ url }, reply, done) => {
    if (state.requestUrls.push(url) > MAX_RECORDED_REQUEST_COUNT) state.requestUrls.shift();
    const [endpoint] = ENDPOINT_PREFIXES.find(([, prefix]) => url.startsWith(prefix)) ?? [];
    const forcedReply = endpoint && state.forcedReplies.get(endpoint);
    if (!forcedReply) return done();
    if (forcedReply === 'stall') return;
    const { status, headers = {}, body = '' } = forcedReply;
    void reply.status(status).headers(headers).send(body);
  });
  registerNwsRoutes(app, state);
  registerZoneOutlineRoutes(app);
  app.get('/ipaws/public/recent/:since', (_request, reply) =>
    reply.type('application/xml').send(buildCapFeed(state.ipawsAlerts)),
  );

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { ...state, nwsUrl: `${url}/nws`, ipawsUrl: `${url}/ipaws`, close: () => app.close() };
}
