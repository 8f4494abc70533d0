import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../infrastructure/db/columns';
import { users } from '../account/schema';
import { alerts } from '../alerts/schema';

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
    /** When the mail server accepted the fallback email. */
    emailedAt: createTimestampColumn(),
  },
  table => [primaryKey({ columns: [table.alertId, table.userId] }), index().on(table.userId)],
);
