import {
  alertKindSchema,
  alertStatusSchema,
  deliveryTypeSchema,
  matchReasonSchema,
  severitySchema,
  updateReasonSchema,
} from '@frostcall/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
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
import { organizations } from '../organizations/schema';
import { sites } from '../sites/schema';
import { sourceEvents } from '../weather/schema';

export const alerts = pgTable(
  'alerts',
  {
    id: createIdColumn(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    siteId: uuid()
      .notNull()
      .references(() => sites.id),
    /** Follows the hazard while the alert is a draft. Approval pins it. */
    sourceEventId: text().references(() => sourceEvents.id),
    hazardKey: text(),
    kind: text(toEnumConfig(alertKindSchema)).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    severity: text(toEnumConfig(severitySchema)).notNull(),
    status: text(toEnumConfig(alertStatusSchema)).notNull().default('pending'),
    channels: text(toEnumConfig(deliveryTypeSchema)).array().notNull(),
    version: integer().notNull().default(1),
    isEdited: boolean().notNull().default(false),
    matchReason: text(toEnumConfig(matchReasonSchema)),
    updateReasons: text(toEnumConfig(updateReasonSchema)).array().notNull().default([]),
    replacedEvent: text(),
    /** The source event that a lead's edit was based on, once a newer one has refreshed the draft. */
    editedSourceEventId: text().references(() => sourceEvents.id),
    unlistedAt: createTimestampColumn(),
    /** The sent alert that this one replaces when it is sent. */
    previousAlertId: uuid(),
    replacedByAlertId: uuid(),
    createdAt: createTimestampColumn().notNull(),
    editedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    approvedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    approvedAt: createTimestampColumn(),
    sentAt: createTimestampColumn(),
  },
  table => [
    check(
      'alerts_approval_required',
      sql`status not in ('approved', 'sent') or approved_at is not null`,
    ),
    check('alerts_sent_at_matches_status', sql`(status = 'sent') = (sent_at is not null)`),
    uniqueIndex().on(table.sourceEventId, table.siteId),
    index()
      .on(table.editedSourceEventId)
      .where(sql`edited_source_event_id is not null`),
    uniqueIndex('alerts_one_draft_per_hazard')
      .on(table.siteId, table.hazardKey)
      .where(sql`status in ('pending', 'held')`),
    index().on(table.hazardKey, table.siteId),
    index('alerts_site_feed')
      .on(table.siteId, table.sentAt, table.id)
      .where(sql`status = 'sent'`),
    index('alerts_organization_feed')
      .on(table.orgId, table.sentAt, table.id)
      .where(sql`status = 'sent'`),
  ],
);
export type AlertRow = typeof alerts.$inferSelect;
