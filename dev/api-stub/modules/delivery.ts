import type { deliveryRoutes } from '@frostcall/contract';
import type { SharedRecords, StubModule } from '../stub-module';

export function createDeliveryStub(records: SharedRecords): StubModule<typeof deliveryRoutes> {
  return {
    records: {},
    handlers: {},
  };
}
