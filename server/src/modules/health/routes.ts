import type { Health, healthRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import type { ServerModule } from '../module';
import { getHealth } from './get-health';

export function createHealthModule(context: Context): ServerModule<typeof healthRoutes> {
  // Phones use this route to test their connection, so concurrent requests share one check.
  let pendingHealth: Promise<Health> | undefined;
  return {
    handlers: {
      getHealth: () =>
        (pendingHealth ??= getHealth(context).finally(() => (pendingHealth = undefined))),
    },
  };
}
