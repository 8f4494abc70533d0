import { channelTypeSchema, deliveryStatusSchema, failureCauseSchema } from '@frostcall/contract';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createTimestampColumn,
  toEnumConfig,
} from '../../infrastructure/db/columns';
import { users } from '../account/schema';
import { alerts } from '../alerts/schema';
import { channels } from '../channels/schema';

export const deliveries = pgTable(
  'deliveries',
  {
    id: createIdColumn(),
    alertId: uuid()
      .notNull()
      .references(() => alerts.id),
    channelId: uuid().references(() => channels.id, { onDelete: 'set null' }),
    channelType: text(toEnumConfig(channelTypeSchema)).notNull(),
    status: text(toEnumConfig(deliveryStatusSchema)).notNull().default('pending'),
    /** Finished attempts. It keeps counting after a lead's retry. */
    attemptCount: integer().notNull().default(0),
    failureCause: text(toEnumConfig(failureCauseSchema)),
    /** The addresses of an email channel that later attempts skip. */
    deliveredAddresses: text().array().notNull().default([]),
    failedAddresses: text().array().notNull().default([]),
    updatedAt: createTimestampColumn().notNull(),
  },
  table => [
    uniqueIndex().on(table.alertId, table.channelId),
    index().on(table.channelId),
    index('deliveries_failed')
      .on(table.updatedAt)
      .where(sql`status = 'failed'`),
  ],
);
export type DeliveryRow = typeof deliveries.$inferSelect;

export const receipts = pgTable(
  'receipts',
  {
    alertId: uuid()
      .notNull()
      .references(() => alerts.id),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** When a device confirmed that it showed the alert. */
    receivedAt: createTimestampColumn(),
    /** When the mail server first accepted a fallback or reminder email. */
    emailedAt: createTimestampColumn(),
    /** The latest reminder that was emailed, so that a job that runs again skips the member. */
    emailedReminderId: uuid(),
  },
  table => [primaryKey({ columns: [table.alertId, table.userId] }), index().on(table.userId)],
);
