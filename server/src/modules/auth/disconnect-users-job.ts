import { idSchema } from '@frostcall/contract';
import { z } from 'zod';
import type { Job } from '../../infrastructure/jobs/job';

/** Lets the provider's commands, which run no socket server, disconnect users' sockets. */
export const disconnectUsersJob: Job<{ userIds: string[] }> = {
  name: 'disconnect-users',
  payloadSchema: z.object({ userIds: z.array(idSchema) }),
  workerPool: 'urgent',
};
