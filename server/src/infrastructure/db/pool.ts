import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Creates a pool that survives the loss of idle and checked-out connections. */
export function createPool(
  databaseUrl: string,
  maxConnectionCount: number,
  logger: Logger,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event without a listener ends the process. The client's listener logs it.
  pool.on('error', () => undefined);
  pool.on('connect', client => {
    client.on('error', error => logger.warn({ err: error }, 'Database connection lost'));
  });
  return pool;
}
