import type { checkInRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import type { ServerModule } from '../module';
import { recordCheckIn } from './record-check-in';

export function createCheckInModule(context: Context): ServerModule<typeof checkInRoutes> {
  return {
    handlers: {
      putCheckIn: ({ caller, params, body }) => recordCheckIn(context, caller, params.id, body),
    },
  };
}
