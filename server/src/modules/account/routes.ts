import type { accountRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import { listSolelyLedSites } from '../memberships/sole-lead';
import type { ServerModule } from '../module';
import { deleteAccount } from './delete-account';
import { getAccount } from './get-account';
import { updateAccount } from './update-account';

export function createAccountModule(context: Context): ServerModule<typeof accountRoutes> {
  return {
    handlers: {
      getAccount: ({ caller }) => getAccount(context.db, caller.membershipId),
      updateAccount: ({ caller, body }) => updateAccount(context, caller, body),
      listSolelyLedSites: async ({ caller }) => ({
        sites: await listSolelyLedSites(context.db, caller.membershipId),
      }),
      deleteAccount: ({ caller }) => deleteAccount(context, caller),
    },
  };
}
