import { lt, sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Database } from '../db/database';
import { workerHeartbeats } from './schema';

const HEARTBEAT_INTERVAL_MS = 3000;
const STALE_HEARTBEAT_COUNT = 6;

async function recordHeartbeat(db: Database, workerPoolIds: string[]): Promise<void> {
  await db
    .insert(workerHeartbeats)
    .values(workerPoolIds.map(workerPoolId => ({ workerPoolId })))
    .onConflictDoUpdate({ target: workerHeartbeats.workerPoolId, set: { updatedAt: sql`now()` } });
}

async function unlockStaleWorkers(db: Database): Promise<void> {
  const staleAfterMs = HEARTBEAT_INTERVAL_MS * STALE_HEARTBEAT_COUNT;
  await db.transaction(async transaction => {
    const staleRows = await transaction
      .delete(workerHeartbeats)
      .where(
        lt(
          workerHeartbeats.updatedAt,
          sql`now() - ${staleAfterMs}::int * interval '1 millisecond'`,
        ),
      )
      .returning();
    if (staleRows.length === 0) return;
    const staleIds = sql.param(staleRows.map(row => row.workerPoolId));
    await transaction.execute(
      sql`select graphile_worker.force_unlock_workers(${staleIds}::text[])`,
    );
  });
}

/**
 * Releases the jobs of crashed processes, which graphile-worker keeps locked for 4 hours.
 * Returns the function that stops the heartbeat.
 */
export async function startHeartbeat(
  db: Database,
  workerPoolIds: string[],
  logger: Logger,
): Promise<() => void> {
  let consecutiveSuccessCount = 0;

  async function runHeartbeat(): Promise<void> {
    try {
      await recordHeartbeat(db, workerPoolIds);
      consecutiveSuccessCount += 1;
      // After a database outage every process looks stale, so live ones get time to report first.
      if (consecutiveSuccessCount > STALE_HEARTBEAT_COUNT) await unlockStaleWorkers(db);
    } catch (error) {
      consecutiveSuccessCount = 0;
      logger.warn({ err: error }, 'Worker heartbeat failed');
    }
  }

  await runHeartbeat();
  const timer = setInterval(() => void runHeartbeat(), HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}
