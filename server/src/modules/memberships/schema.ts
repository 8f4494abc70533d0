import { membershipStatusSchema, roleSchema } from '@frostcall/contract';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createTimestampColumn,
  toEnumConfig,
} from '../../infrastructure/db/columns';
import { users } from '../account/schema';
import { organizations } from '../organizations/schema';

export const memberships = pgTable(
  'memberships',
  {
    id: createIdColumn(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    /** Null until the invite is accepted, so an invite never touches an existing account. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** Lower case. */
    email: text().notNull(),
    role: text(toEnumConfig(roleSchema)).notNull(),
    /** Includes archived sites, whose sent alerts stay readable. */
    siteIds: uuid().array().notNull(),
    status: text(toEnumConfig(membershipStatusSchema)).notNull(),
    invitedAt: createTimestampColumn().notNull().defaultNow(),
  },
  table => [
    uniqueIndex().on(table.orgId, table.email),
    uniqueIndex('memberships_one_active_per_user')
      .on(table.userId)
      .where(sql`status = 'active'`),
    index().on(table.userId),
    index().on(table.email),
    index().using('gin', table.siteIds),
  ],
);
export type MembershipRow = typeof memberships.$inferSelect;
