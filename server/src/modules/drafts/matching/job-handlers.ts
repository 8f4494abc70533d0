import type { Context } from '../../../context';
import type { JobHandler } from '../../../infrastructure/jobs/job';

export function createMatchingJobHandlers(context: Context): JobHandler[] {
  return [];
}
