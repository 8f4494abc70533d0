import { EventEmitter } from 'node:events';
import { run, type Runner, type WorkerEvents } from 'graphile-worker';
import type { Logger } from 'pino';
import type { Database } from '../db/database';
import { createPool } from '../db/pool';
import type { JobHandler, WorkerPoolName } from './job';
import { createTaskList } from './tasks';
import { createWorkerLogger } from './worker-logger';

const WORKER_COUNTS: Record<WorkerPoolName, number> = { urgent: 8, channel: 64, background: 8 };
const POLL_INTERVAL_MS = 500;
/** One LISTEN connection per worker pool, and as many again for fetching and completing jobs. */
const CONNECTION_COUNT = 6;

export interface WorkerOptions {
  databaseUrl: string;
  db: Database;
  logger: Logger;
  jobHandlers: JobHandler[];
}

/** One graphile-worker runner per worker pool, on shared database connections. */
export interface RunnerGroup {
  /** The ids under which the group locks jobs. */
  workerPoolIds: string[];
  hasLostConnection(): boolean;
  /** Waits for running jobs. */
  stop(): Promise<void>;
}

export async function startRunnerGroup({
  databaseUrl,
  db,
  logger,
  jobHandlers,
}: WorkerOptions): Promise<RunnerGroup> {
  const pgPool = createPool(databaseUrl, CONNECTION_COUNT, logger);
  const events = new EventEmitter() as WorkerEvents;
  const workerPoolIds: string[] = [];
  const runners: Runner[] = [];
  let hasLostConnection = false;
  const markConnectionLost = (): void => void (hasLostConnection = true);
  pgPool.on('connect', client => client.on('error', markConnectionLost));
  events.on('pool:fatalError', markConnectionLost);
  events.on('pool:create', ({ workerPool }) => workerPoolIds.push(workerPool.id));

  async function stop(): Promise<void> {
    await Promise.allSettled(runners.map(runner => runner.stop()));
    await pgPool.end();
  }

  try {
    for (const [workerPoolName, concurrency] of Object.entries(WORKER_COUNTS)) {
      const handlers = jobHandlers.filter(handler => handler.workerPool === workerPoolName);
      const runner = await run({
        pgPool,
        events,
        concurrency,
        taskList: createTaskList(db, logger, handlers),
        parsedCronItems: [],
        pollInterval: POLL_INTERVAL_MS,
        noHandleSignals: true,
        logger: createWorkerLogger(logger),
        preset: {
          worker: {
            // One query fetches jobs for the whole pool, instead of one query per idle worker.
            localQueue: { size: concurrency },
            // Without batching, a failure to record a job's result is an unhandled rejection.
            completeJobBatchDelay: 0,
            failJobBatchDelay: 0,
          },
        },
      });
      runner.promise.catch(markConnectionLost);
      runners.push(runner);
    }
  } catch (error) {
    await stop();
    throw error;
  }
  return { workerPoolIds, hasLostConnection: () => hasLostConnection, stop };
}
