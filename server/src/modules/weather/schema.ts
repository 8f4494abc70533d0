import { severitySchema, weatherSourceSchema } from '@frostcall/contract';
import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { MultiPolygon, Polygon } from 'geojson';
import { createTimestampColumn, toEnumConfig } from '../../infrastructure/db/columns';

/** A row's text, times and area never change, so a sent alert can pin one. */
export const sourceEvents = pgTable(
  'source_events',
  {
    /** The feed's id. */
    id: text().primaryKey(),
    source: text(toEnumConfig(weatherSourceSchema)).notNull(),
    hazardKey: text().notNull(),
    event: text().notNull(),
    severity: text(toEnumConfig(severitySchema)).notNull(),
    senderName: text(),
    headline: text(),
    description: text(),
    instruction: text(),
    areaPolygon: jsonb().$type<Polygon | MultiPolygon>(),
    zoneCodes: text().array().notNull(),
    issuedAt: createTimestampColumn().notNull(),
    effective: createTimestampColumn().notNull(),
    expires: createTimestampColumn().notNull(),
    /** `onset`, or `effective` when the source gives none. */
    startsAt: createTimestampColumn().notNull(),
    /** `ends`, or `expires` when the source gives none. */
    endsAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.hazardKey), index().on(table.endsAt)],
);
