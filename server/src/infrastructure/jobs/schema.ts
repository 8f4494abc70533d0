import { pgTable, text } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../db/columns';

export const workerHeartbeats = pgTable('worker_heartbeats', {
  workerPoolId: text().primaryKey(),
  updatedAt: createTimestampColumn().notNull().defaultNow(),
});
