import type { MapArea, mapRoutes } from '@frostcall/contract';
import type { SharedRecords, StubModule } from '../stub-module';

export function createMapStub(
  records: SharedRecords,
): StubModule<typeof mapRoutes, { mapAreas: MapArea[] }> {
  const mapAreas: MapArea[] = [];
  return {
    records: { mapAreas },
    handlers: {
      getMap: () => ({ alerts: [...records.alerts.values()], areas: mapAreas }),
    },
  };
}
