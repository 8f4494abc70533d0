import { z } from 'zod';
import type { RouteTable } from './route';
import { weatherSourceSchema } from './weather';

const healthSchema = z.object({
  /** `degraded` when a weather feed is stale or due jobs are not being started. */
  status: z.enum(['ok', 'degraded']),
  /** An unreachable database is a 503 instead. */
  database: z.literal('ok'),
  queue: z.object({ dueJobCount: z.int(), oldestDueJobAgeSeconds: z.int() }),
  feeds: z.array(z.object({ source: weatherSourceSchema, lastPollAgeSeconds: z.int().nullable() })),
});
export type Health = z.infer<typeof healthSchema>;

export const healthRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Report the database, the job queue and the age of the last successful weather poll',
    response: healthSchema,
  },
} satisfies RouteTable;
