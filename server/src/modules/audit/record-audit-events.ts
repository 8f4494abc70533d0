import type { Executor } from '../../infrastructure/db/database';
import { auditEvents } from './schema';

export type NewAuditEvent = typeof auditEvents.$inferInsert;

/** Call inside the transaction that makes the recorded change. */
export async function recordAuditEvents(
  executor: Executor,
  events: NewAuditEvent[],
): Promise<void> {
  if (events.length > 0) await executor.insert(auditEvents).values(events);
}
