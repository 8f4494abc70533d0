import Fastify from 'fastify';
import { registerZoneOutlineRoutes } from './zone-outlines';

export interface WeatherFeeds {
  nwsUrl: string;
  ipawsUrl: string;
  /** The GeoJSON features that `/alerts/active` returns. */
  nwsFeatures: object[];
  close(): Promise<void>;
}

export async function startWeatherFeeds(): Promise<WeatherFeeds> {
  const nwsFeatures: object[] = [];
  const app = Fastify({ forceCloseConnections: true });
  app.get('/nws/alerts/active', () => ({ type: 'FeatureCollection', features: nwsFeatures }));
  registerZoneOutlineRoutes(app);

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { nwsUrl: `${url}/nws`, ipawsUrl: `${url}/ipaws`, nwsFeatures, close: () => app.close() };
}
