import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../infrastructure/db/columns';
import { users } from '../account/schema';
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

/** A membership's current invite. The link's token is the signed `id`. */
export const invites = pgTable('invites', {
  id: createIdColumn(),
  membershipId: uuid()
    .notNull()
    .unique()
    .references(() => memberships.id, { onDelete: 'cascade' }),
  /** When the mail server accepted the email. */
  emailedAt: createTimestampColumn(),
  acceptedAt: createTimestampColumn(),
});

/** The link's token is the signed `id`. */
export const passwordResets = pgTable(
  'password_resets',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.userId)],
);

/** Fixed-window counters. `key` is a keyed hash, so no row holds an email or IP address. */
export const throttleCounters = pgTable('throttle_counters', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});
