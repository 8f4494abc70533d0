import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A keyed hash of `value`. Each `purpose` yields an unrelated result. */
export function deriveToken(secret: string, purpose: string, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}

/** The form in which a token is stored. */
export function hashToken(secret: string, token: string): string {
  return deriveToken(secret, 'storage', token);
}

const UUID_LENGTH = 36;

/**
 * The token of an emailed link: a row's id followed by its signature. A job can rebuild it from the
 * id alone, so neither the database nor the job queue holds a usable link.
 */
export function signId(secret: string, purpose: string, id: string): string {
  return id + deriveToken(secret, purpose, id);
}

/** Returns the id in a token from `signId`, or null when the signature does not match. */
export function verifySignedId(secret: string, purpose: string, token: string): string | null {
  const id = token.slice(0, UUID_LENGTH);
  const actual = Buffer.from(token);
  const expected = Buffer.from(signId(secret, purpose, id));
  return actual.length === expected.length && timingSafeEqual(actual, expected) ? id : null;
}
