import { severitySchema, weatherSourceSchema } from '@frostcall/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { MultiPolygon, Polygon } from 'geojson';
import { createTimestampColumn, toEnumConfig } from '../../infrastructure/db/columns';
import { sites } from '../sites/schema';

/** A row's text, times and area never change, so a sent alert can pin one. */
export const sourceEvents = pgTable(
  'source_events',
  {
    /** The feed's id. */
    id: text().primaryKey(),
    source: text(toEnumConfig(weatherSourceSchema)).notNull(),
    hazardKey: text().notNull(),
    /** `issue` announces or updates the hazard. The others are notices that end it in their area. */
    action: text({ enum: ['issue', 'cancel', 'upgrade', 'expire'] })
      .notNull()
      .default('issue'),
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
    /** False when `endsAt` is only the message's lifetime, which every reissue moves. */
    hasStatedEnd: boolean().notNull().default(true),
    /**
     * True while the NWS national list holds the message. False once that list has dropped it or an
     * IPAWS message has superseded it. Otherwise null.
     */
    isListed: boolean(),
  },
  table => [
    index().on(table.hazardKey),
    index().on(table.endsAt),
    index('source_events_listed')
      .on(table.id)
      .where(sql`is_listed`),
  ],
);
export type SourceEvent = typeof sourceEvents.$inferSelect;

/** Each site's latest `?point=` query. It applies only while the site is at `lat`, `lon`. */
export const pointQueries = pgTable('point_queries', {
  siteId: uuid()
    .primaryKey()
    .references(() => sites.id, { onDelete: 'cascade' }),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  sourceEventIds: text().array().notNull(),
  /** The lookup, which was down when the site was saved, has since refused the point. */
  isOutsideCoverage: boolean().notNull().default(false),
  attemptedAt: createTimestampColumn().notNull(),
});

export const feedStates = pgTable('feed_states', {
  source: text(toEnumConfig(weatherSourceSchema)).primaryKey(),
  firstAttemptAt: createTimestampColumn().notNull(),
  lastSuccessAt: createTimestampColumn(),
  consecutiveFailureCount: integer().notNull().default(0),
  /** Set while the poller backs off. */
  nextAttemptAt: createTimestampColumn(),
  /** Set once the leads have been emailed about the current outage. */
  outageNotifiedAt: createTimestampColumn(),
});
