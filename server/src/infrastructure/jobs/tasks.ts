import type { TaskList } from 'graphile-worker';
import type { Logger } from 'pino';
import type { Database } from '../db/database';
import { enqueueJob, type JobHandler } from './job';

const RECURRING_JOB_PRIORITY = -100;

export function scheduleRecurringJob(db: Database, name: string, delayMs: number): Promise<void> {
  const job = { name, priority: RECURRING_JOB_PRIORITY };
  return enqueueJob(db, job, {}, { delayMs, jobKey: name, queueName: name });
}

export function createTaskList(db: Database, logger: Logger, handlers: JobHandler[]): TaskList {
  const taskList: TaskList = {};
  for (const handler of handlers) {
    taskList[handler.name] = async (payload, { job }) => {
      try {
        await handler.run(payload);
      } catch (error) {
        logger.error({ err: error, jobName: handler.name, attempt: job.attempts }, 'Job failed');
        // graphile-worker stores the thrown message, and the original can hold personal data.
        // eslint-disable-next-line preserve-caught-error
        if (!handler.intervalMs) throw new Error(`Job ${handler.name} failed; see the server log`);
      }
      if (handler.intervalMs) await scheduleRecurringJob(db, handler.name, handler.intervalMs);
    };
  }
  return taskList;
}
