import { issueCategorySchema } from '@frostcall/contract';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn, toEnumConfig } from '../../infrastructure/db/columns';
import { users } from '../account/schema';
import { organizations } from '../organizations/schema';

export const issueReports = pgTable(
  'issue_reports',
  {
    /** Chosen by the device, so it is unique per user only. */
    id: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    category: text(toEnumConfig(issueCategorySchema)).notNull(),
    description: text().notNull(),
    appVersion: text().notNull(),
    /** The device's time of the submission, no later than the server's clock. */
    createdAt: createTimestampColumn().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.id] }), index().on(table.createdAt)],
);
