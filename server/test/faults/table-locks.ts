import { waitUntil } from '@frostcall/dev/testing/wait-until';
import { onTestFinished } from 'vitest';
import type { Database } from '../../src/infrastructure/db/database';

/** Blocks every write to `tableName` until the returned function is called. */
export async function lockTable(db: Database, tableName: string) {
  const client = await db.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query(`begin; lock table ${tableName} in share mode`);
  return () => client.query('rollback');
}

export function waitForBlockedQuery(db: Database) {
  return waitUntil(async () => {
    const { rowCount } = await db.$client.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock' and wait_event = 'relation'",
    );
    return rowCount;
  });
}
