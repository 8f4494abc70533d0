import { checkInResponseSchema, helpRequestStatusSchema } from '@frostcall/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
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
    /** The time of the latest `need_help`, clamped like `checkIns.updatedAt`. */
    requestedAt: createTimestampColumn().notNull(),
    /** The same time as the device reported it, in epoch milliseconds. */
    deviceTimeMs: bigint({ mode: 'number' }).notNull().default(0),
    /** The number of `need_help` taps. Each one starts its own series of notifications. */
    tapCount: integer().notNull().default(1),
    /** The lead who acknowledged or resolved it. */
    handledBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    handledAt: createTimestampColumn(),
  },
  table => [
    uniqueIndex('help_requests_one_unresolved_per_member')
      .on(table.alertId, table.userId)
      .where(sql`status <> 'resolved'`),
    index().on(table.alertId),
    index().on(table.userId),
  ],
);
export type HelpRequestRow = typeof helpRequests.$inferSelect;

export const checkIns = pgTable(
  'check_ins',
  {
    alertId: uuid()
      .notNull()
      .references(() => alerts.id),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The tap that this row holds. */
    requestId: uuid(),
    response: text(toEnumConfig(checkInResponseSchema)).notNull(),
    note: text(),
    /** The device's time of the tap, clamped between the alert's `sentAt` and the server's clock. */
    updatedAt: createTimestampColumn().notNull(),
    /** Taps that a device replaced with a newer one before they were confirmed, newest first. */
    supersededRequestIds: uuid().array().notNull().default([]),
    /** The member's most recent help request for the alert. */
    helpRequestId: uuid().references(() => helpRequests.id, { onDelete: 'set null' }),
  },
  table => [
    primaryKey({ columns: [table.alertId, table.userId] }),
    index().on(table.userId),
    index()
      .on(table.helpRequestId)
      .where(sql`help_request_id is not null`),
  ],
);

/** The most recent reminder of each alert. */
export const reminders = pgTable('reminders', {
  alertId: uuid()
    .primaryKey()
    .references(() => alerts.id),
  remindedAt: createTimestampColumn().notNull(),
});
