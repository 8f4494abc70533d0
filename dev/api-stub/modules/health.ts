import type { healthRoutes } from '@frostcall/contract';
import type { StubModule } from '../stub-module';

export function createHealthStub(): StubModule<typeof healthRoutes> {
  return {
    records: {},
    handlers: {
      getHealth: () => ({
        status: 'ok',
        database: 'ok',
        queue: { dueJobCount: 0, oldestDueJobAgeSeconds: 0 },
        feeds: [],
      }),
    },
  };
}
