import type { healthRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import type { ServerModule } from '../module';

export function createHealthModule(context: Context): ServerModule<typeof healthRoutes> {
  return {
    handlers: {},
  };
}
