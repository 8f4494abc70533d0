import type { weatherRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import type { ServerModule } from '../module';

export function createWeatherModule(context: Context): ServerModule<typeof weatherRoutes> {
  return {
    handlers: {},
  };
}
