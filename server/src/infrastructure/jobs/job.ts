import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Executor } from '../db/database';

/**
 * Each pool has its own workers, so slow jobs in one never delay another:
 * `urgent` for sending alerts and help requests, `channel` for calls to chat and mail servers that a
 * lead waits for, and `background` for everything else.
 */
export type WorkerPoolName = 'urgent' | 'channel' | 'background';

/** A payload holds ids only, so that no job outlives an account with its personal data. */
export interface Job<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  workerPool: WorkerPoolName;
  /** Within a pool, lower numbers run first. Default 0. */
  priority?: number;
  /** A job that throws is retried with exponential backoff. Default 25. */
  maxAttempts?: number;
}

export interface JobHandler {
  name: string;
  workerPool: WorkerPoolName;
  run(payload: unknown): Promise<void>;
  /** Set on a recurring job: the time from the end of one run to the start of the next. */
  intervalMs?: number;
}

export interface EnqueueOptions {
  delayMs?: number;
  /** Replaces a waiting job with the same key, and keeps that job's scheduled time. */
  jobKey?: string;
  /** Jobs with the same queue name run one at a time across all processes. */
  queueName?: string;
}

/** Enqueues a job. Inside a transaction, the job exists only if the transaction commits. */
export async function enqueueJob<Payload>(
  executor: Executor,
  job: Pick<Job<Payload>, 'name' | 'priority' | 'maxAttempts'> & Partial<Job<Payload>>,
  payload: NoInfer<Payload>,
  { delayMs = 0, jobKey, queueName }: EnqueueOptions = {},
): Promise<void> {
  await executor.execute(sql`select graphile_worker.add_job(
    identifier => ${job.name},
    payload => ${JSON.stringify(payload)}::json,
    queue_name => ${queueName ?? null},
    run_at => now() + ${delayMs}::float8 * interval '1 millisecond',
    max_attempts => ${job.maxAttempts ?? 25},
    job_key => ${jobKey ?? null},
    priority => ${job.priority ?? 0},
    job_key_mode => 'preserve_run_at'
  )`);
}

/** Enqueues one job per payload in a single statement. */
export async function enqueueJobs<Payload>(
  executor: Executor,
  job: Job<Payload>,
  payloads: NoInfer<Payload>[],
): Promise<void> {
  if (payloads.length === 0) return;
  await executor.execute(sql`select count(*) from graphile_worker.add_jobs(array(
    select (${job.name}, payload, null, null, ${job.maxAttempts ?? 25}, null, ${job.priority ?? 0}, null)::graphile_worker.job_spec
    from json_array_elements(${JSON.stringify(payloads)}::json) as payload
  ))`);
}

export function createJobHandler<Payload>(
  job: Job<Payload>,
  run: (payload: Payload) => Promise<void>,
): JobHandler {
  return {
    name: job.name,
    workerPool: job.workerPool,
    run: payload => run(job.payloadSchema.parse(payload)),
  };
}

/** A job that runs at start and then every `intervalMs`, in one process at a time. */
export function createRecurringJobHandler(
  name: string,
  intervalMs: number,
  run: () => Promise<void>,
): JobHandler {
  return { name, workerPool: 'background', intervalMs, run };
}
