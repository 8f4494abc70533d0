import { createHmac, randomBytes } from 'node:crypto';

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
