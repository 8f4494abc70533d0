import type { channelRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import type { ServerModule } from '../module';

export function createChannelModule(context: Context): ServerModule<typeof channelRoutes> {
  return {
    handlers: {},
  };
}
