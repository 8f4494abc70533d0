import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../infrastructure/db/columns';

export const users = pgTable('users', {
  id: createIdColumn(),
  /** Lower case. */
  email: text().notNull().unique(),
  displayName: text().notNull(),
  phone: text(),
  passwordHash: text().notNull(),
  biometricEnabled: boolean().notNull().default(false),
  notificationsEnabled: boolean().notNull().default(true),
  pushToken: text(),
  createdAt: createTimestampColumn().notNull().defaultNow(),
});
