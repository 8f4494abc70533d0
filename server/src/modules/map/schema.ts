import type { AreaGeometry } from '@frostcall/contract';
import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../infrastructure/db/columns';

/** A cache of simplified NWS zone outlines. The geometries are null until a fetch succeeds. */
export const zoneOutlines = pgTable('zone_outlines', {
  zoneCode: text().primaryKey(),
  detailedGeometry: jsonb().$type<AreaGeometry>(),
  detailedPointCount: integer().notNull().default(0),
  coarseGeometry: jsonb().$type<AreaGeometry>(),
  /** Consecutive failed fetches. */
  failureCount: integer().notNull().default(0),
  nextFetchAt: createTimestampColumn().notNull(),
});
