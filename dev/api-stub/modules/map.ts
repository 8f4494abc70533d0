import type { mapRoutes } from '@frostcall/contract';
import type { SharedRecords, StubModule } from '../stub-module';

export function createMapStub(records: SharedRecords): StubModule<typeof mapRoutes> {
  return {
    records: {},
    handlers: {},
  };
}
