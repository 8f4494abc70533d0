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

/** The length of a SHA-256 digest in base64url. */
const SIGNATURE_LENGTH = 43;

/**
 * The token of an emailed link: `value`, such as a row's id, followed by its signature. A job can
 * rebuild it from `value`, so neither the database nor the job queue holds a usable link.
 */
export function signValue(secret: string, purpose: string, value: string): string {
  return value + deriveToken(secret, purpose, value);
}

/** Returns the value in a token from `signValue`, or null when the signature does not match. */
export function verifySignedValue(secret: string, purpose: string, token: string): string | null {
  const value = token.slice(0, -SIGNATURE_LENGTH);
  const actual = Buffer.from(token);
  const expected = Buffer.from(signValue(secret, purpose, value));
  return actual.length === expected.length && timingSafeEqual(actual, expected) ? value : null;
}
