import type { healthRoutes } from '@frostcall/contract';
import type { SharedRecords, StubModule } from '../stub-module';

export function createHealthStub(records: SharedRecords): StubModule<typeof healthRoutes> {
  return {
    records: {},
    handlers: {},
  };
}
