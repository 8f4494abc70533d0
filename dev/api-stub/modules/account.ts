import type { accountRoutes } from '@frostcall/contract';
import type { SharedRecords, StubModule } from '../stub-module';

export function createAccountStub(records: SharedRecords): StubModule<typeof accountRoutes> {
  return {
    records: {},
    handlers: {
      getAccount: () => records.account,
      updateAccount({ body }) {
        records.account = { ...records.account, user: { ...records.account.user, ...body } };
        return records.account;
      },
      listSolelyLedSites: () => ({ sites: [] }),
      deleteAccount: () => undefined,
    },
  };
}
