import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../infrastructure/db/columns';

export const organizations = pgTable('organizations', {
  id: createIdColumn(),
  name: text().notNull(),
  subscriptionActive: boolean().notNull().default(true),
  publicAlertsEnabled: boolean().notNull().default(false),
  createdAt: createTimestampColumn().notNull().defaultNow(),
});
export type OrganizationRow = typeof organizations.$inferSelect;
