import { ratedSeveritySchema } from '@frostcall/contract';
import { boolean, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createTimestampColumn,
  toEnumConfig,
} from '../../infrastructure/db/columns';
import { organizations } from '../organizations/schema';

export const sites = pgTable(
  'sites',
  {
    id: createIdColumn(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    /** The codes that the lead typed and the codes that the lookup found. Matching uses these. */
    zoneCodes: text().array().notNull(),
    /** The subset of `zoneCodes` that the lookup found. A move replaces them. */
    lookupZoneCodes: text().array().notNull().default([]),
    timeZone: text(),
    isHub: boolean().notNull().default(false),
    archivedAt: createTimestampColumn(),
  },
  table => [index().on(table.orgId), index().using('gin', table.zoneCodes)],
);

export const weatherRules = pgTable('weather_rules', {
  id: createIdColumn(),
  siteId: uuid()
    .notNull()
    .unique()
    .references(() => sites.id),
  eventTypes: text().array().notNull(),
  minSeverity: text(toEnumConfig(ratedSeveritySchema)).notNull(),
  autoDraft: boolean().notNull(),
});

export type SiteRow = typeof sites.$inferSelect;
