import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../infrastructure/db/columns';
import { memberships } from '../memberships/schema';

/** One row per signed-in device. Tokens are stored as keyed hashes. */
export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    sessionTokenHash: text().notNull().unique(),
    refreshTokenHash: text().notNull().unique(),
    /** Accepted until the new session token is first used, so a refresh with a lost reply can be repeated. */
    previousRefreshTokenHash: text().unique(),
    /** Both tokens' lifetimes count from here. */
    refreshedAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.membershipId)],
);
