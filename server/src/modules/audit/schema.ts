import { auditEventTypeSchema } from '@frostcall/contract';
import { bigserial, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn, toEnumConfig } from '../../infrastructure/db/columns';
import { alerts } from '../alerts/schema';

/** Append-only, enforced by a trigger. Rows hold ids and enum values, never a name, address or note. */
export const auditEvents = pgTable(
  'audit_events',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    alertId: uuid()
      .notNull()
      .references(() => alerts.id),
    type: text(toEnumConfig(auditEventTypeSchema)).notNull(),
    /** Null for the server's own actions. No foreign key, so that the row outlives the account. */
    actorUserId: uuid(),
    /** The member whose help request the actor handled. */
    subjectUserId: uuid(),
    /** Identifies the tap of a `responded` event. Its unique index is what detects a repeat. */
    requestId: uuid(),
    /** The keys of `auditDetailsSchema` appear in the log and its export. */
    details: jsonb().$type<Record<string, string | number>>(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    index().on(table.alertId, table.id),
    uniqueIndex().on(table.alertId, table.actorUserId, table.requestId),
  ],
);
