import { checkInResponseSchema, helpRequestStatusSchema } from '@frostcall/contract';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createTimestampColumn,
  toEnumConfig,
} from '../../infrastructure/db/columns';
import { users } from '../account/schema';
import { alerts } from '../alerts/schema';

export const helpRequests = pgTable(
  'help_requests',
  {
    id: createIdColumn(),
    alertId: uuid()
      .notNull()
      .references(() => alerts.id),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    note: text(),
    status: text(toEnumConfig(helpRequestStatusSchema)).notNull().default('open'),
    hasRecipients: boolean().notNull(),
    requestedAt: createTimestampColumn().notNull(),
    /** The lead who acknowledged or resolved it. */
    handledBy: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  table => [index().on(table.alertId, table.userId), index().on(table.userId)],
);

export const checkIns = pgTable(
  'check_ins',
  {
    alertId: uuid()
      .notNull()
      .references(() => alerts.id),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    response: text(toEnumConfig(checkInResponseSchema)).notNull(),
    note: text(),
    /** The device's time of the tap, clamped between the alert's `sentAt` and the server's clock. */
    updatedAt: createTimestampColumn().notNull(),
    /** The member's most recent help request for the alert. */
    helpRequestId: uuid().references(() => helpRequests.id, { onDelete: 'set null' }),
  },
  table => [primaryKey({ columns: [table.alertId, table.userId] }), index().on(table.userId)],
);
