import type { membershipRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import type { ServerModule } from '../module';

export function createMembershipModule(context: Context): ServerModule<typeof membershipRoutes> {
  return {
    handlers: {},
  };
}
