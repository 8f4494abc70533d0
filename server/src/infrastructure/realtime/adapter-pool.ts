import type pg from 'pg';

/**
 * Adapts `pool` for the Socket.IO adapter, which calls `connect` for its LISTEN connection only.
 * The adapter never releases that connection after losing it, and misses every message until it
 * listens again, at which point `onListenRestored` is called.
 */
export function createAdapterPool(pool: pg.Pool, onListenRestored: () => void): pg.Pool {
  let hasListened = false;

  async function connectListener(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    client.once('end', () => client.release(true));
    // `drain` follows the LISTEN statement, which the adapter sends next.
    if (hasListened) client.once('drain', onListenRestored);
    hasListened = true;
    return client;
  }

  return { connect: connectListener, query: pool.query.bind(pool) } as pg.Pool;
}
