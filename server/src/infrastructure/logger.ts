import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Reduces an error to fields that hold no user data. A Drizzle error's message lists the query
 * parameters, and a PostgreSQL error's `detail` lists the row.
 */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query };
  }
  if (!(error instanceof Error)) return { message: String(error) };
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, message: error.message, code, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
