import { channelTypeSchema, failureCauseSchema } from '@frostcall/contract';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createTimestampColumn,
  toEnumConfig,
} from '../../infrastructure/db/columns';
import { organizations } from '../organizations/schema';
import { sites } from '../sites/schema';

export const channels = pgTable(
  'channels',
  {
    id: createIdColumn(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    siteId: uuid()
      .notNull()
      .references(() => sites.id),
    type: text(toEnumConfig(channelTypeSchema)).notNull(),
    /** A webhook URL, which is a secret, or lower-case email addresses joined with ", ". */
    target: text().notNull(),
    lastTestAt: createTimestampColumn(),
    lastTestResult: text({ enum: ['ok', 'failed'] }),
    lastTestFailureCause: text(toEnumConfig(failureCauseSchema)),
    lastTestFailedAddresses: text().array().notNull().default([]),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  table => [index().on(table.siteId)],
);
export type ChannelRow = typeof channels.$inferSelect;
