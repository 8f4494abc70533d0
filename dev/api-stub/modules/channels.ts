import type { channelRoutes } from '@frostcall/contract';
import type { SharedRecords, StubModule } from '../stub-module';

export function createChannelStub(records: SharedRecords): StubModule<typeof channelRoutes> {
  return {
    records: {},
    handlers: {},
  };
}
