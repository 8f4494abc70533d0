import { z } from 'zod';
import { LIMITS } from './limits';

/** Lower case, as PostgreSQL returns it, so that ids can be compared as strings. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime({ offset: true });

/** Trimmed text. NUL is rejected because PostgreSQL cannot store it. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(text => !text.includes('\0'), 'Must not contain a NUL character');
}

export const nameSchema = createTextSchema(LIMITS.nameLength).min(1);
export const emailSchema = z.string().trim().toLowerCase().max(LIMITS.emailLength).check(z.email());
