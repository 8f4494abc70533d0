import type { membershipRoutes } from '@frostcall/contract';
import type { SharedRecords, StubModule } from '../stub-module';

export function createMembershipStub(records: SharedRecords): StubModule<typeof membershipRoutes> {
  return {
    records: {},
    handlers: {},
  };
}
