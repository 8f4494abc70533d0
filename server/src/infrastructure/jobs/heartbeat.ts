import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { workerHeartbeats } from './schema';

export async function recordHeartbeat(db: Database, workerPoolIds: string[]): Promise<void> {
  await db
    .insert(workerHeartbeats)
    .values(workerPoolIds.map(workerPoolId => ({ workerPoolId })))
    .onConflictDoUpdate({ target: workerHeartbeats.workerPoolId, set: { updatedAt: sql`now()` } });
}

/** Releases the jobs of worker pools with no heartbeat in `staleAfterMs`. graphile-worker would wait 4 hours. */
export async function unlockStaleWorkers(db: Database, staleAfterMs: number): Promise<void> {
  const staleTime = sql`now() - ${staleAfterMs}::int * interval '1 millisecond'`;
  await db.execute(sql`delete from ${workerHeartbeats} where updated_at < ${staleTime}`);
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${staleTime} and locked_by not in (select worker_pool_id from ${workerHeartbeats})`);
}
