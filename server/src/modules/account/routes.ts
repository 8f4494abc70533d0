import type { accountRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import type { ServerModule } from '../module';
import { getAccount } from './get-account';
import { updateAccount } from './update-account';

export function createAccountModule(context: Context): ServerModule<typeof accountRoutes> {
  return {
    handlers: {
      getAccount: ({ caller }) => getAccount(context.db, caller.membershipId),
      updateAccount: ({ caller, body }) => updateAccount(context, caller, body),
    },
  };
}
