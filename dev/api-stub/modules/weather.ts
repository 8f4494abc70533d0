import type { weatherRoutes } from '@frostcall/contract';
import type { SharedRecords, StubModule } from '../stub-module';

export function createWeatherStub(records: SharedRecords): StubModule<typeof weatherRoutes> {
  return {
    records: {},
    handlers: {},
  };
}
