import { randomBytes } from 'node:crypto';
import { StartupError } from '@frostcall/server/startup-error';
import pg from 'pg';

/** The PostgreSQL server on which development, tests and benchmarks create their own databases. */
export const serverDatabaseUrl =
  process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/postgres';

export async function runServerQuery(
  text: string,
  values: unknown[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: serverDatabaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: Error & { code?: string }) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Start a server and set DATABASE_URL to a user who may create databases.`,
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const { rowCount } = await runServerQuery('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) await runServerQuery(`create database ${pg.escapeIdentifier(name)}`);
  const url = new URL(serverDatabaseUrl);
  url.pathname = name;
  return url.href;
}

export async function dropDatabase(name: string): Promise<void> {
  await runServerQuery(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `frostcall_test_${randomBytes(6).toString('hex')}`;
  return { name, url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}
