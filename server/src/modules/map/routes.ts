import type { mapRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import { createRecurringJobHandler } from '../../infrastructure/jobs/job';
import type { ServerModule } from '../module';
import { FETCH_INTERVAL_MS, fetchZoneOutlines } from './fetch-zone-outlines';
import { getMap } from './get-map';

export function createMapModule(context: Context): ServerModule<typeof mapRoutes> {
  return {
    handlers: {
      getMap: ({ caller }) => getMap(context, caller),
    },
    jobHandlers: [
      createRecurringJobHandler('fetch-zone-outlines', FETCH_INTERVAL_MS, () =>
        fetchZoneOutlines(context),
      ),
    ],
  };
}
