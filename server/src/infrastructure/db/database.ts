import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { runMigrations } from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';
import { migrationsDirectory } from '../../paths';
import { StartupError } from '../../startup-error';
import { createWorkerLogger } from '../jobs/worker-logger';
import { createPool } from './pool';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or a transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

const POOL_SIZE = 10;

const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

function createDatabase(pool: pg.Pool): Database {
  const db = drizzle(pool, DRIZZLE_CONFIG);
  // Given a pool, Drizzle never releases a connection whose BEGIN failed, so we check it out ourselves.
  db.transaction = async (runTransaction, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, DRIZZLE_CONFIG).transaction(runTransaction, config);
    } finally {
      client.release();
    }
  };
  return db;
}

/** Connects to `databaseUrl` and applies pending migrations. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = createPool(databaseUrl, POOL_SIZE, logger);
  const db = createDatabase(pool);
  const lockClient = await pool.connect().catch((error: Error & { code?: string }) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Check DATABASE_URL.`,
    );
  });
  try {
    // Processes that start together migrate one at a time.
    await lockClient.query("select pg_advisory_lock(hashtext('frostcall_migrations'))");
    await migrate(db, { migrationsFolder: migrationsDirectory });
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
  } finally {
    // Destroying the connection releases the lock.
    lockClient.release(true);
  }
  return db;
}
