import type { WeatherSource, weatherRoutes } from '@frostcall/contract';
import type { StubModule } from '../stub-module';

interface WeatherRecords {
  /** `ageMs` is the time since the source last answered, or null if it never has. */
  weatherFeeds: { source: WeatherSource; ageMs: number | null; isStale: boolean }[];
  uncoveredSiteNames: string[];
}

export function createWeatherStub(): StubModule<typeof weatherRoutes, WeatherRecords> {
  const weatherFeeds: WeatherRecords['weatherFeeds'] = [
    { source: 'nws', ageMs: 18_000, isStale: false },
  ];
  const uncoveredSiteNames: string[] = [];
  return {
    records: { weatherFeeds, uncoveredSiteNames },
    handlers: {
      getWeatherStatus() {
        const now = new Date();
        return {
          checkedAt: now.toISOString(),
          uncoveredSiteNames,
          feeds: weatherFeeds.map(({ source, ageMs, isStale }) => ({
            source,
            isStale,
            lastSuccessAt: ageMs === null ? null : new Date(now.getTime() - ageMs).toISOString(),
          })),
        };
      },
    },
  };
}
