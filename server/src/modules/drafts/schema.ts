import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../infrastructure/db/columns';
import { alerts } from '../alerts/schema';

/** One row per draft whose leads have been emailed that it is waiting. */
export const draftNotifications = pgTable('draft_notifications', {
  alertId: uuid()
    .primaryKey()
    .references(() => alerts.id, { onDelete: 'cascade' }),
  notifiedAt: createTimestampColumn().notNull(),
  remindedAt: createTimestampColumn(),
});
