import { idSchema } from '@frostcall/contract';
import { z } from 'zod';
import type { Job } from '../../infrastructure/jobs/job';

// The drafts module handles these jobs.

/** Enqueued for source events that were stored, or that left or rejoined the feed's list. */
export const matchSourceEventsJob: Job<{ sourceEventIds: string[] }> = {
  name: 'match-source-events',
  payloadSchema: z.object({ sourceEventIds: z.array(z.string()) }),
  workerPool: 'background',
  priority: -50,
};

/** Enqueued for a site whose location, rule or point query result changed. */
export const matchSiteJob: Job<{ siteId: string }> = {
  name: 'match-site',
  payloadSchema: z.object({ siteId: idSchema }),
  workerPool: 'background',
  priority: -10,
};
