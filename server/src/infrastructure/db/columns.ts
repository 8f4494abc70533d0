import { timestamp, uuid } from 'drizzle-orm/pg-core';
import type { z } from 'zod';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from these builders. */

export const createIdColumn = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision matches `Date`, so a value survives a round trip through a cursor. */
export const createTimestampColumn = () => timestamp({ withTimezone: true, precision: 3 });

/** The values of a contract enum, in the shape that Drizzle's `text()` takes. */
export function toEnumConfig<Values extends Record<string, string>>(schema: z.ZodEnum<Values>) {
  return { enum: schema.options as [Values[keyof Values], ...Values[keyof Values][]] };
}
