import { bigserial, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../infrastructure/db/columns';
import { alerts } from '../alerts/schema';

/** Append-only, enforced by a trigger. Rows hold ids and enum values, never a name, address or note. */
export const auditEvents = pgTable(
  'audit_events',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    alertId: uuid()
      .notNull()
      .references(() => alerts.id),
    type: text({
      enum: [
        'drafted',
        'refreshed',
        'edited',
        'held',
        'released',
        'discarded',
        'expired',
        'approved',
        'sent',
        'delivered',
        'delivery_failed',
        'delivery_retried',
        'reminded',
        'responded',
        'help_requested',
        'help_acknowledged',
        'help_resolved',
      ],
    }).notNull(),
    /** Null for the server's own actions. No foreign key, so that the row outlives the account. */
    actorUserId: uuid(),
    details: jsonb().$type<Record<string, string | number>>(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.alertId, table.id)],
);
