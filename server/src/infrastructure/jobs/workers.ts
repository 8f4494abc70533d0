import { EventEmitter } from 'node:events';
import { run, type Runner, type Task, type WorkerEvents } from 'graphile-worker';
import type { Logger } from 'pino';
import type { Database } from '../db/database';
import { createPool } from '../db/pool';
import { startHeartbeat } from './heartbeat';
import { enqueueJob, type JobHandler, type WorkerPoolName } from './job';
import { createWorkerLogger } from './worker-logger';

const WORKER_COUNTS: Record<WorkerPoolName, number> = { urgent: 8, channel: 64, background: 8 };
const POLL_INTERVAL_MS = 500;
const RECURRING_JOB_PRIORITY = -100;
/** One LISTEN connection per worker pool, and as many again for fetching and completing jobs. */
const CONNECTION_COUNT = 6;

interface WorkerOptions {
  databaseUrl: string;
  db: Database;
  logger: Logger;
  jobHandlers: JobHandler[];
}

function scheduleRecurringJob(db: Database, name: string, delayMs: number): Promise<void> {
  const job = { name, priority: RECURRING_JOB_PRIORITY };
  return enqueueJob(db, job, {}, { delayMs, jobKey: name, queueName: name });
}

function createTask({ db, logger }: WorkerOptions, handler: JobHandler): Task {
  return async (payload, { job }) => {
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

export async function startJobWorkers(options: WorkerOptions): Promise<{ stop(): Promise<void> }> {
  const { databaseUrl, db, logger, jobHandlers } = options;
  const pgPool = createPool(databaseUrl, CONNECTION_COUNT, logger);
  const workerPoolIds: string[] = [];
  const runners: Runner[] = [];

  for (const [workerPoolName, concurrency] of Object.entries(WORKER_COUNTS)) {
    const handlers = jobHandlers.filter(handler => handler.workerPool === workerPoolName);
    const events = new EventEmitter() as WorkerEvents;
    events.on('pool:create', ({ workerPool }) => workerPoolIds.push(workerPool.id));
    runners.push(
      await run({
        pgPool,
        events,
        concurrency,
        taskList: Object.fromEntries(
          handlers.map(handler => [handler.name, createTask(options, handler)]),
        ),
        parsedCronItems: [],
        pollInterval: POLL_INTERVAL_MS,
        noHandleSignals: true,
        logger: createWorkerLogger(logger),
        // One query fetches jobs for the whole pool, instead of one query per idle worker.
        preset: { worker: { localQueue: { size: concurrency } } },
      }),
    );
  }

  const stopHeartbeat = await startHeartbeat(db, workerPoolIds, logger);
  for (const { name, intervalMs } of jobHandlers) {
    if (intervalMs) await scheduleRecurringJob(db, name, 0);
  }

  return {
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
      stopHeartbeat();
      await pgPool.end();
    },
  };
}
