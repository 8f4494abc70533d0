import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

function getDriverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isUniqueViolation(error: unknown): boolean {
  const driverError = getDriverError(error);
  return driverError instanceof pg.DatabaseError && driverError.code === '23505';
}

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57P|55000)/;
/** node-postgres gives its own connection errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /Connection terminated|not queryable|timeout exceeded when trying to connect|ECONNREFUSED|ECONNRESET|EPIPE/;

export function isDatabaseUnavailable(error: unknown): boolean {
  const driverError = getDriverError(error);
  if (driverError instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE.test(driverError.code ?? '');
  }
  return driverError instanceof Error && CONNECTION_ERROR_MESSAGE.test(driverError.message);
}
