import type { mapRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import type { ServerModule } from '../module';

export function createMapModule(context: Context): ServerModule<typeof mapRoutes> {
  return {
    handlers: {},
  };
}
