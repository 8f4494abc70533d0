import { bigserial, customType, pgTable } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../db/columns';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** The Socket.IO adapter stores messages here that exceed the NOTIFY limit of 8,000 bytes. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: createTimestampColumn().defaultNow(),
  payload: bytea(),
});
